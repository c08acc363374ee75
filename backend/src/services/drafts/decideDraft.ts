import { DAY_MS, DRAFT_LIFETIME_DAYS, toInstant } from "@wrenhouse/domain";
import type { Draft, DraftConfirmation, DraftPayload } from "@wrenhouse/domain";
import type { AppContext, Caller } from "../../context";
import { ConflictError, ValidationError } from "../../errors";
import { listDraftsCreatedBefore } from "../../models/drafts";
import type { CollectionRules } from "../records/collectionRules";
import { assertCanWrite, createRecord, deleteRecord, editRecord } from "../records/recordCommands";
import { getRecord } from "../records/recordQueries";
import { removeRecord, updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { draftRules, getTargetRules } from "./draftRules";

function getExpiryCutoff({ clock }: AppContext): string {
  return toInstant(clock.now() - DRAFT_LIFETIME_DAYS * DAY_MS);
}

function assertPending(caller: Caller, draft: Draft): void {
  if (draft.status !== "pending")
    throw new ConflictError("draft_decided", `This draft was already ${draft.status}.`);
  if (draft.createdAt < getExpiryCutoff(caller))
    throw new ConflictError("draft_expired", "This draft has expired.");
}

/** Calls the same commands as the manual forms, so that a draft can do nothing that its confirmer cannot. */
export function applyDraftToCollection(
  caller: Caller,
  rules: CollectionRules,
  draft: Draft,
  payload: DraftPayload,
): string {
  if (draft.targetId === null)
    return createRecord(caller, rules, { ...payload, id: undefined }, draft.origin).id;
  if (draft.action === "cancel") deleteRecord(caller, rules, draft.targetId);
  else editRecord(caller, rules, draft.targetId, payload);
  return draft.targetId;
}

/** Confirming again returns the draft unchanged, so that a retry or a second parent makes no second record. */
export function confirmDraft(caller: Caller, id: string, confirmation: DraftConfirmation): Draft {
  return caller.database.transaction(() => {
    const draft = getRecord(caller, draftRules, id);
    if (draft.status === "confirmed") return draft;
    assertPending(caller, draft);

    const kind = confirmation.kind ?? draft.kind;
    if (kind !== draft.kind && draft.targetId !== null) {
      throw new ValidationError({ kind: "Only a draft of something new can be saved as another kind" });
    }
    const payload = { ...(kind === draft.kind && draft.payload), ...confirmation.payload };
    const rules = getTargetRules(caller, kind);
    assertCanWrite(caller, rules.collection);
    const recordId =
      rules.applyDraft?.(caller, draft, payload) ?? applyDraftToCollection(caller, rules, draft, payload);
    return updateRecord(caller, draftRules, draft, {
      status: "confirmed",
      valid: true,
      kind,
      payload,
      recordId,
      imagePath: null,
    });
  });
}

export function discardDraft(caller: Caller, id: string): Draft {
  const draft = getRecord(caller, draftRules, id);
  if (draft.status === "discarded") return draft;
  if (draft.status === "confirmed")
    throw new ConflictError("draft_decided", "This draft was already confirmed.");
  return updateRecord(caller, draftRules, draft, { status: "discarded", imagePath: null });
}

/** Decided drafts go too: their source text is of no use once the record exists. */
export function removeExpiredDrafts(context: AppContext): void {
  context.database.transaction(() => {
    for (const draft of listDraftsCreatedBefore(context.database, getExpiryCutoff(context))) {
      removeRecord(createFamilyScope(context, draft.familyId), draftRules, draft);
    }
  });
}
