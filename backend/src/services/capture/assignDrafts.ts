import { isAssignableDraft, memberCollection, type DraftMembers } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { draftTable } from "../../models/drafts";
import { reviseDraft } from "../drafts/proposeDrafts";
import { resolveReferences } from "../records/references";

/** Sets who the pending drafts of a batch are for. A task has one assignee, so it takes the last of `memberIds`. */
export function assignDrafts(caller: Caller, request: DraftMembers): void {
  const { database, family } = caller;
  const { batchId, memberIds } = resolveReferences(
    caller,
    [{ field: "memberIds", target: memberCollection }],
    request,
  );
  database.transaction(() => {
    for (const draft of draftTable
      .listReferencing(database, family.id, "batchId", batchId)
      .filter(isAssignableDraft)) {
      const members = draft.kind === "task" ? { assigneeId: memberIds.at(-1) ?? null } : { memberIds };
      reviseDraft(caller, draft, { ...draft.payload, ...members });
    }
  });
}
