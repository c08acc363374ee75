import { describeError, hasStatus } from "@wrenhouse/client";
import { toast } from "sonner-native";
import { UNDO_WINDOW_MS } from "./offline/recordWriter";

/** The toast leaves this long before the held command is sent, so that a last-moment Undo still works. */
const UNDO_MARGIN_MS = 500;

export function showToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(error: unknown): void {
  // The upgrade sheet explains a 402.
  if (!hasStatus(error, 402)) toast.error(describeError(error));
}

export function dismissAllToasts(): void {
  toast.dismiss();
}

export function showUndoToast(message: string, undo: () => Promise<boolean>): void {
  async function handleUndo() {
    toast.dismiss(toastId);
    if (!(await undo())) toast.error("It's too late to undo that.");
  }
  const toastId = toast.success(message, {
    duration: UNDO_WINDOW_MS - UNDO_MARGIN_MS,
    action: { label: "Undo", onClick: () => void handleUndo().catch(showErrorToast) },
  });
}
