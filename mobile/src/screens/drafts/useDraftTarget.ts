import { draftCollection, findDraftTarget, type Draft, type DraftPayload } from "@wrenhouse/domain";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useRecord } from "../../hooks/useRecords";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import type { SummaryContext } from "./presenters/draftPresenter";
import { DRAFT_PRESENTERS } from "./presenters";

export function useSummaryContext(): SummaryContext {
  return { ...useHousehold(), today: useToday(), views: useSyncEngine().views };
}

/** Returns the record that a change or a cancellation refers to, if it still exists. */
export function useDraftTarget(draft: Draft): DraftPayload | undefined {
  const context = useSummaryContext();
  const record = useRecord(findDraftTarget(draft.kind) ?? draftCollection, draft.targetId);
  const resolveTarget = DRAFT_PRESENTERS[draft.kind]?.resolveTarget;
  if (!record) return undefined;
  return resolveTarget ? resolveTarget({ ...record }, draft, context) : { ...record };
}
