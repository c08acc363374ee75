import {
  canConfirmDraft,
  compareByCreation,
  draftCollection,
  findDraftTarget,
  isMealIdea,
} from "@wrenhouse/domain";
import type { Draft, DraftConfirmation } from "@wrenhouse/domain";
import { useMemo } from "react";
import { showUndoToast } from "../toasts";
import { buildUpdateEffect } from "../offline/outboxEntry";
import { useHousehold } from "./useHousehold";
import { useRecords } from "./useRecords";
import { useSyncEngine } from "./useSyncEngine";

export function usePendingDrafts(): Draft[] {
  const drafts = useRecords(draftCollection);
  return useMemo(
    () => drafts.filter((draft) => draft.status === "pending").sort(compareByCreation),
    [drafts],
  );
}

/** Returns the drafts that wait for this member's decision. Meal ideas are offers, and need none. */
export function useDraftsToDecide(): Draft[] {
  const { currentMember } = useHousehold();
  return usePendingDrafts().filter(
    (draft) => canConfirmDraft(currentMember, draft.kind) && !isMealIdea(draft),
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

function isNewDraft({ status, valid, action, duplicateOfId }: Draft): boolean {
  return status === "pending" && valid && action === "create" && duplicateOfId === null;
}

/** Confirms several of `drafts` at once. Duplicates, changes and cancellations are left to be decided one by one. */
export function useBulkConfirmation(drafts: Draft[]) {
  const { currentMember } = useHousehold();
  const { confirmDraft } = useDraftActions();
  const newDrafts = drafts.filter((draft) => isNewDraft(draft) && canConfirmDraft(currentMember, draft.kind));
  return {
    newDraftCount: newDrafts.length,
    confirmNewDrafts: () => Promise.all(newDrafts.map((draft) => confirmDraft(draft))),
  };
}
