import { captureCollection, draftCollection, type CaptureIntent } from "@wrenhouse/domain";
import type { Upload } from "../uploads/upload";
import { useReaderWarmUp } from "./useReaderWarmUp";
import { useUploadPhoto, useUploads } from "./useUploads";

const CAPTURE_PATH = "/ai/photo";

/** Returns the photos that wait to be read. An upload's id becomes the id of its capture. */
export function useQueuedCaptures(): Upload[] {
  return useUploads(CAPTURE_PATH);
}

/** Returns a function that queues a photo for reading, and resolves to the id that its capture will have. */
export function useCapturePhoto(): (photoUri: string, intent: CaptureIntent) => Promise<string> {
  useReaderWarmUp("photo");
  const uploadPhoto = useUploadPhoto();
  const collectionNames = [captureCollection.name, draftCollection.name];
  return (photoUri, intent) =>
    uploadPhoto({ path: CAPTURE_PATH, fields: { intent }, collectionNames }, photoUri);
}
