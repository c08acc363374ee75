import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { showErrorToast } from "../components/toasts";
import { useDevice } from "../hooks/useDevice";
import { useSyncEngine } from "../hooks/useSyncEngine";
import { UploadQueueContext } from "../hooks/useUploads";
import { UploadQueue } from "./uploadQueue";

export function UploadQueueProvider({ children }: { children: ReactNode }) {
  const { openUploadFiles, createId, deleteCachedDownloads } = useDevice();
  const engine = useSyncEngine();
  const [queue] = useState(
    () => new UploadQueue(engine, openUploadFiles(engine.identity.memberId), createId),
  );

  useEffect(() => {
    queue.start().catch(showErrorToast);
    // This unmounts when the member's session ends, and their cached pictures must not outlive it.
    return () => void Promise.allSettled([queue.stop(), Image.clearDiskCache(), Image.clearMemoryCache()]);
  }, [queue]);
  useEffect(() => deleteCachedDownloads, [deleteCachedDownloads]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
