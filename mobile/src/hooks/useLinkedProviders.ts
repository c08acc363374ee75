import { useQuery } from "@tanstack/react-query";
import type { IdentityProviderId, IdentityProviderSummary } from "@wrenhouse/domain";
import { useIsOnline, useSyncEngine } from "./useSyncEngine";

const PROVIDERS_PATH = "/me/providers";

export function useLinkedProviders() {
  const { connection } = useSyncEngine();
  const query = useQuery({
    queryKey: [PROVIDERS_PATH],
    queryFn: () => connection.get<{ providers: IdentityProviderSummary[] }>(PROVIDERS_PATH),
    enabled: useIsOnline(),
    gcTime: 0,
  });

  async function unlinkProvider(id: IdentityProviderId): Promise<void> {
    await connection.request({ method: "DELETE", path: `${PROVIDERS_PATH}/${id}` });
    await query.refetch();
  }

  return { providers: query.data?.providers ?? [], unlinkProvider };
}
