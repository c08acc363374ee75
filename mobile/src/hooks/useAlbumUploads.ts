import { photoCollection } from "@wrenhouse/domain";
import { useState } from "react";
import type { Upload, UploadRequest } from "../uploads/upload";
import { useDevice } from "./useDevice";
import { useUploadPhoto, useUploads } from "./useUploads";

const MAX_SELECTION_COUNT = 50;
const ALBUM_REQUEST: UploadRequest = { path: "/photos", fields: {}, collectionNames: [photoCollection.name] };

export function useAlbumUploads(): Upload[] {
  return useUploads(ALBUM_REQUEST.path);
}

/** `addPhotos` opens the picker and queues the selection. `skippedCount` counts those that the device failed to queue. */
export function useAddPhotos() {
  const { photos } = useDevice();
  const uploadPhoto = useUploadPhoto();
  const [skippedCount, setSkippedCount] = useState(0);

  async function addPhotos(): Promise<void> {
    setSkippedCount(0);
    // One at a time, because compressing a photo holds its full bitmap in memory.
    for (const photoUri of await photos.pickPhotos(MAX_SELECTION_COUNT)) {
      await uploadPhoto(ALBUM_REQUEST, photoUri).catch(() => setSkippedCount((count) => count + 1));
    }
  }

  return { addPhotos, skippedCount };
}
