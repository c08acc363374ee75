import { compareByCreation, draftCollection, findDraftTarget } from "@wrenhouse/domain";
import type { Draft, DraftConfirmation } from "@wrenhouse/domain";
import { useMemo } from "react";
import { showUndoToast } from "../components/toasts";
import { buildUpdateEffect } from "../offline/outboxEntry";
import { useRecords } from "./useRecords";
import { useSyncEngine } from "./useSyncEngine";

export function usePendingDrafts(): Draft[] {
  const drafts = useRecords(draftCollection);
  return useMemo(
    () => drafts.filter((draft) => draft.status === "pending").sort(compareByCreation),
    [drafts],
  );
}

export function useDraftActions() {
  const engine = useSyncEngine();
  return {
    /** Needs the server. Resolves once the new record is in the cache. */
    confirmDraft: async (draft: Draft, confirmation: DraftConfirmation = {}): Promise<void> => {
      const { kind } = await engine.connection.post<Draft>(`/drafts/${draft.id}/confirm`, confirmation);
      const target = findDraftTarget(kind);
      await engine.pull(target ? [draftCollection, target] : [draftCollection]);
    },

    discardDraft: async (draft: Draft): Promise<void> => {
      const undoDiscard = await engine.writer.enqueueUndoableCommand({
        method: "POST",
        path: `/drafts/${draft.id}/discard`,
        label: "Discard a draft",
        effects: [buildUpdateEffect(draftCollection, draft.id, { status: "discarded" })],
      });
      showUndoToast("Draft discarded", undoDiscard);
    },
  };
}
