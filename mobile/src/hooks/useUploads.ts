import { createContext, useMemo } from "react";
import { useStore } from "zustand";
import type { Upload, UploadRequest } from "../uploads/upload";
import type { UploadQueue } from "../uploads/uploadQueue";
import { useDevice } from "./useDevice";
import { useRequiredContext } from "./useRequiredContext";

export const UploadQueueContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadQueueContext, "UploadQueueContext");
}

/** Returns the queued uploads to `path`, or to any path, oldest first. */
export function useUploads(path?: string): Upload[] {
  const uploads = useStore(useUploadQueue().store, (state) => state.uploads);
  return useMemo(
    () => uploads.filter((upload) => path === undefined || upload.path === path),
    [uploads, path],
  );
}

/** Returns a function that compresses a picked photo, queues it, and resolves to the upload's id. */
export function useUploadPhoto(): (request: UploadRequest, photoUri: string) => Promise<string> {
  const { photos, deletePickedCopy } = useDevice();
  const queue = useUploadQueue();
  return async (request, photoUri) => {
    const uploadId = await queue.enqueueUpload(request, await photos.compressPhoto(photoUri));
    deletePickedCopy(photoUri);
    return uploadId;
  };
}
