import { memberCollection, type HandOver } from "@wrenhouse/domain";
import { useSession } from "./useSession";
import { useSyncEngine } from "./useSyncEngine";

/** Each action needs the server. PINs never enter the outbox, which is stored on the device. */
export function useChildMode() {
  const engine = useSyncEngine();
  const { openSession } = useSession();

  async function switchSession(path: string, body: object): Promise<void> {
    // What is still in the outbox after this waits until its author has the phone again.
    await engine.synchronize();
    // The request revokes this engine's token, and a running engine would sign out on the next 401.
    engine.stop();
    try {
      const { token } = await engine.connection.post<{ token: string }>(path, body);
      await openSession(token);
    } catch (error) {
      engine.start();
      throw error;
    }
    await engine.cache.discard();
  }

  return {
    enterChildMode: (handOver: HandOver) => switchSession("/child-mode/enter", handOver),
    leaveChildMode: (pin: string) => switchSession("/child-mode/leave", { pin }),

    setPin: async (memberId: string, pin: string): Promise<void> => {
      await engine.connection.request({ method: "PUT", path: `/members/${memberId}/pin`, body: { pin } });
      await engine.pull([memberCollection]);
    },

    removePin: async (memberId: string): Promise<void> => {
      await engine.connection.request({ method: "DELETE", path: `/members/${memberId}/pin` });
      await engine.pull([memberCollection]);
    },
  };
}
