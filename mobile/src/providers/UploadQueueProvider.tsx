import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { hasSessionEnded } from "../auth/storedSession";
import { showErrorToast } from "../toasts";
import type { Device } from "../device";
import { useDevice } from "../hooks/useDevice";
import { useSyncEngine } from "../hooks/useSyncEngine";
import { UploadQueueContext } from "../hooks/useUploads";
import { UploadQueue } from "../uploads/uploadQueue";

/** A member's cached images and downloads must not outlive their session. Until then the album needs them offline. */
async function clearCachesIfSignedOut(device: Device, memberId: string): Promise<void> {
  if (!(await hasSessionEnded(device.secretStorage, memberId))) return;
  await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
  device.deleteCachedDownloads();
}

export function UploadQueueProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const engine = useSyncEngine();
  const { memberId } = engine.identity;
  const [queue] = useState(() => new UploadQueue(engine, device.openUploadFiles(memberId), device.createId));

  useEffect(() => {
    queue.start().catch(showErrorToast);
    return () => void Promise.allSettled([queue.stop(), clearCachesIfSignedOut(device, memberId)]);
  }, [queue, device, memberId]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
