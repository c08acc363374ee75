import { NEEDS_CONNECTION } from "@wrenhouse/client";
import { useIsOnline } from "../../hooks/useSyncEngine";
import type { Upload } from "../../uploads/upload";

/** Returns a few words on where a queued photo stands. */
export function useUploadStatus({ failureMessage, progress }: Upload): string {
  const isOnline = useIsOnline();
  if (failureMessage !== null) return "Couldn't read this photo";
  if (!isOnline) return NEEDS_CONNECTION;
  if (progress === null) return "Waiting to send…";
  return progress < 1 ? `Sending… ${Math.round(progress * 100)}%` : "Reading…";
}
