import { draftCollection, findDraftTarget, type Draft, type DraftPayload } from "@wrenhouse/domain";
import { useRecord } from "../../hooks/useRecords";

/** Returns the record that a change or a cancellation refers to, if it still exists. */
export function useDraftTarget(draft: Draft): DraftPayload | undefined {
  const target = useRecord(findDraftTarget(draft.kind) ?? draftCollection, draft.targetId);
  return target && { ...target };
}
