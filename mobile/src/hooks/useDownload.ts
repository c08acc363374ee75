import { DownloadError } from "@wrenhouse/client";
import { useEffect, useRef } from "react";
import { useDevice } from "./useDevice";
import { useSyncEngine } from "./useSyncEngine";

interface DownloadRequest {
  path: string;
  fileName: string;
  mimeType: string;
  onProgress?: (receivedByteCount: number) => void;
}

/** Fetches a file as this member, and lets the user save or share it. Unmounting cancels the download. */
export function useDownload() {
  const { saveDownload, serverUrl } = useDevice();
  const { identity, connection } = useSyncEngine();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadFile({ path, onProgress = () => {}, ...file }: DownloadRequest): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const headers = { authorization: `Bearer ${identity.token}` };
    try {
      await saveDownload({ ...file, url: serverUrl + path, headers, signal, onProgress });
    } catch (error) {
      if (signal.aborted) return;
      // If the cause is a lost connection or an ended session, this request reports it as any other does.
      if (error instanceof DownloadError) await connection.get("/me");
      throw error;
    }
  }

  return { downloadFile, cancelDownload: () => controllerRef.current?.abort() };
}
