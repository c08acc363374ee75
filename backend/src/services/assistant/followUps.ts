import { convertPayload, type Draft, type DraftPayload } from "@wrenhouse/domain";
import { draftTable } from "../../models/drafts";
import type { SpokenChanges, SpokenKind } from "../../reading/speech/intents";
import { buildChangedFields } from "../../reading/speech/proposals/buildChangedFields";
import { discardDraft } from "../drafts/decideDraft";
import { proposeDrafts, reviseDraft } from "../drafts/proposeDrafts";
import { answerQuestion } from "./answers/answerQuestion";
import { findLinkedEntry } from "./entries/findEntries";
import type { Entry } from "./entries/listEntries";
import { proposeEntryEdit } from "./proposeEdit";
import { KIND_NOUNS } from "./proposeItems";
import type { Outcome, Turn } from "./turn";

type SpokenDraft = Draft & { kind: SpokenKind };

function listLatestDrafts(
  { caller: { database, family }, state }: Turn,
  status: Draft["status"],
): SpokenDraft[] {
  return (state.draftIds ?? [])
    .flatMap((id) => draftTable.find(database, family.id, id) ?? [])
    .filter((draft): draft is SpokenDraft => draft.status === status && draft.kind in KIND_NOUNS);
}

/** Finds the record that `draft` would change or, once confirmed, has saved. */
function findDraftEntry(turn: Turn, { kind, recordId, targetId, payload }: SpokenDraft): Entry | undefined {
  const id = recordId ?? targetId;
  const originalDay = typeof payload.originalDay === "string" ? payload.originalDay : null;
  return id === null ? undefined : findLinkedEntry(turn, { kind, id, originalDay });
}

/** Finds the saved record that "it" means: the one just asked about, or just confirmed. */
function findSubject(turn: Turn): Entry | undefined {
  if (turn.state.subject) return findLinkedEntry(turn, turn.state.subject);
  const draft = listLatestDrafts(turn, "confirmed").at(-1);
  return draft && findDraftEntry(turn, draft);
}

function amendDraft(turn: Turn, draft: SpokenDraft, changes: SpokenChanges): Draft | undefined {
  const { caller, context } = turn;
  const { kind = draft.kind } = changes;
  if (kind !== draft.kind && draft.action === "create") {
    const converted = convertPayload(draft.payload);
    const payload = { ...converted, ...buildChangedFields(kind, converted, changes, context) };
    discardDraft(caller, draft.id);
    return proposeDrafts(caller, { origin: "voice", batchId: draft.batchId }, [
      { kind, payload, rawText: draft.rawText },
    ])[0];
  }
  const current: DraftPayload = { ...findDraftEntry(turn, draft)?.fields, ...draft.payload };
  const changedFields = buildChangedFields(draft.kind, current, changes, context);
  if (draft.action === "cancel" || Object.keys(changedFields).length === 0) return undefined;
  return reviseDraft(caller, draft, { ...draft.payload, ...changedFields });
}

/** Applies "make that 4" to the last pending draft that has such a field, or else to the last saved record. */
export function amendLatest(turn: Turn, changes: SpokenChanges): Outcome {
  const { draftIds = [], question } = turn.state;
  const pendingDrafts = listLatestDrafts(turn, "pending");
  for (const draft of pendingDrafts.toReversed()) {
    const amended = amendDraft(turn, draft, changes);
    if (!amended) continue;
    return {
      reply: amended.valid ? "I've updated the draft." : "I've updated the draft, but it isn't complete yet.",
      drafts: [amended],
      state: { draftIds: draftIds.map((id) => (id === draft.id ? amended.id : id)) },
      isChargeable: amended.valid,
    };
  }
  if (pendingDrafts.length > 0) return { reply: "I couldn't change that. Tap Edit on the card instead." };

  // "And Sunday?" after a question asks it again.
  if (question && !/\b(?:it|that|this)\b/i.test(turn.transcript)) {
    return answerQuestion(turn, {
      ...question,
      when: changes.when,
      memberIds: changes.memberIds ?? [],
      isFollowUp: true,
    });
  }
  const subject = findSubject(turn);
  if (!subject) return { reply: "What should I change? Say its name, such as “move the dentist to Friday”." };
  return proposeEntryEdit(turn, subject, { type: "change", changes });
}

export function withdrawLatest(turn: Turn, isExplicit: boolean): Outcome {
  const drafts = listLatestDrafts(turn, "pending").map(({ id }) => discardDraft(turn.caller, id));
  if (drafts.length > 0) {
    return {
      reply: `OK, I've discarded ${drafts.length === 1 ? "that draft" : "those drafts"}.`,
      drafts,
      state: {},
    };
  }
  if (!isExplicit) return { reply: "OK." };
  const subject = findSubject(turn);
  if (!subject) return { reply: "What should I cancel? Say its name, such as “cancel piano”." };
  return proposeEntryEdit(turn, subject, { type: "cancel", isWholeSeries: false });
}
