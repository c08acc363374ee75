import { useDevice } from "./useDevice";
import { useSyncEngine } from "./useSyncEngine";

/** Returns a function that fetches `path` as this member, and lets the user save or share it. */
export function useDownload(): (path: string, fileName: string, mimeType: string) => Promise<void> {
  const { saveDownload, serverUrl } = useDevice();
  const { token } = useSyncEngine().identity;
  return (path, fileName, mimeType) =>
    saveDownload({
      url: serverUrl + path,
      headers: { authorization: `Bearer ${token}` },
      fileName,
      mimeType,
    });
}
