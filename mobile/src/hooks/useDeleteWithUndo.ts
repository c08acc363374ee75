import type { Collection } from "@wrenhouse/domain";
import { showUndoToast } from "../toasts";
import { useSyncEngine } from "./useSyncEngine";

export function useDeleteWithUndo(): (
  collection: Collection,
  id: string,
  toastMessage: string,
) => Promise<void> {
  const { writer } = useSyncEngine();
  return async (collection, id, toastMessage) =>
    showUndoToast(toastMessage, await writer.deleteRecord(collection, id));
}
