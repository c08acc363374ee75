import { ConnectionError, ResponseError, type ServerConnection } from "@wrenhouse/client";
import { IMAGE_FIELD_NAME } from "@wrenhouse/domain";

/** Counted from the latest progress, so that a slow but moving upload is never cut off. */
const STALL_TIMEOUT_MS = 30_000;
const RETRYABLE_STATUSES = [401, 408, 429];

export interface UploadRequest {
  path: string;
  /** Text fields to send with the image. The queue adds `id`, which is the same on every attempt. */
  fields: Record<string, string>;
  /** The collections that the upload changes. It leaves the queue once they have been pulled. */
  collectionNames: string[];
}

export interface StoredUpload extends UploadRequest {
  id: string;
  sequence: number;
  /** Why the last attempt failed. Such an upload waits for the user to retry or discard it. */
  failureMessage: string | null;
}

export interface Upload extends StoredUpload {
  previewUri: string;
  /** The fraction that has been sent, or null while the upload is not being sent. */
  progress: number | null;
}

export function isRetryable(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof ResponseError && RETRYABLE_STATUSES.includes(error.status))
  );
}

export async function postUpload(
  connection: ServerConnection,
  { id, path, fields }: StoredUpload,
  imagePart: Blob,
  onProgress: (fraction: number) => void,
  controller: AbortController,
): Promise<void> {
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...fields, id })) body.append(name, value);
  body.append(IMAGE_FIELD_NAME, imagePart);

  const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  function onUploadProgress(fraction: number) {
    clearTimeout(stallTimer);
    stallTimer = startStallTimer();
    onProgress(fraction);
  }

  try {
    await connection.request({
      method: "POST",
      path,
      body,
      timeoutMs: 0,
      signal: controller.signal,
      onUploadProgress,
    });
  } finally {
    clearTimeout(stallTimer);
  }
}
