import { useEffect } from "react";
import { useSyncEngine } from "./useSyncEngine";

/** Asks the server to load a reader on mount, so that it is ready by the time the user has spoken or taken the photo. */
export function useReaderWarmUp(reader: "voice" | "photo"): void {
  const { connection } = useSyncEngine();
  useEffect(() => {
    // Without the warm-up, the request that follows is only slower.
    connection.post(`/ai/${reader}/warm-up`).catch(() => undefined);
  }, [connection, reader]);
}
