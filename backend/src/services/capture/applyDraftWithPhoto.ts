import type { Draft, DraftPayload } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { captureTable } from "../../models/captures";
import { applyDraftToCollection } from "../drafts/decideDraft";
import type { CollectionRules } from "../records/collectionRules";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";

/** Like `applyDraftToCollection`, and a draft that was read from a photo gives the record that photo. */
export function applyDraftWithPhoto(
  caller: Caller,
  rules: CollectionRules,
  draft: Draft,
  payload: DraftPayload,
): string {
  const recordId = applyDraftToCollection(caller, rules, draft, payload);
  const capture = draft.batchId && captureTable.find(caller.database, caller.family.id, draft.batchId);
  if (capture && rules.imageField) {
    const record = getRecord(caller, rules, recordId);
    updateRecord(caller, rules, record, { [rules.imageField]: capture.imagePath });
  }
  return recordId;
}
