import { ServerConnection } from "@wrenhouse/client";
import { useDevice } from "./useDevice";
import { useSession } from "./useSession";

/** With `linkToken`, the code also links that pending provider identity to the address's account. */
export function useEmailSignIn(linkToken: string | undefined) {
  const { transport, clock } = useDevice();
  const { openSession } = useSession();
  const connection = new ServerConnection({ transport, clock });
  const basePath = linkToken ? "/auth/provider/code" : "/auth/code";

  return {
    requestCode: (email: string) => connection.post(`${basePath}/request`, { email, linkToken }),
    verifyCode: async (verification: { email: string; code: string }) => {
      const body = { ...verification, linkToken };
      const { token } = await connection.post<{ token: string }>(`${basePath}/verify`, body);
      await openSession(token);
    },
  };
}
