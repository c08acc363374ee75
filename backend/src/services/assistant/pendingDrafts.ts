import { convertPayload, type Draft, type DraftPayload } from "@wrenhouse/domain";
import { draftTable } from "../../models/drafts";
import type { EditIntent, SpokenChanges, SpokenKind } from "../../reading/speech/intents";
import { buildChangedFields } from "../../reading/speech/proposals/buildChangedFields";
import { createTextScorer, findBestMatches } from "../../reading/speech/questions/searchTerms";
import { discardDraft } from "../drafts/decideDraft";
import { proposeDrafts, reviseDraft } from "../drafts/proposeDrafts";
import { findLinkedEntry } from "./entries/findEntries";
import type { Entry } from "./entries/listEntries";
import { KIND_NOUNS } from "./proposeItems";
import type { Outcome, Turn } from "./turn";

export type SpokenDraft = Draft & { kind: SpokenKind };

/** Each kind keeps its title in a different field of the payload. */
export function getDraftTitle({ payload: { title, name, note, text } }: SpokenDraft): string {
  return [title, name, note, text].find((value) => typeof value === "string") ?? "";
}

export function listLatestDrafts(
  { caller: { database, family }, state }: Turn,
  status: Draft["status"],
): SpokenDraft[] {
  return (state.draftIds ?? [])
    .flatMap((id) => draftTable.find(database, family.id, id) ?? [])
    .filter((draft): draft is SpokenDraft => draft.status === status && draft.kind in KIND_NOUNS);
}

/** Finds the record that `draft` would change or, once confirmed, has saved. */
export function findDraftEntry(
  turn: Turn,
  { kind, recordId, targetId, payload }: SpokenDraft,
): Entry | undefined {
  const id = recordId ?? targetId;
  const originalDay = typeof payload.originalDay === "string" ? payload.originalDay : null;
  return id === null ? undefined : findLinkedEntry(turn, { kind, id, originalDay });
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

/** Applies `changes` to the last of `drafts` that has such a field. */
export function amendLastDraft(turn: Turn, drafts: SpokenDraft[], changes: SpokenChanges): Outcome {
  for (const draft of drafts.toReversed()) {
    const amended = amendDraft(turn, draft, changes);
    if (!amended) continue;
    return {
      reply: amended.valid ? "I've updated the draft." : "I've updated the draft, but it isn't complete yet.",
      drafts: [amended],
      state: { draftIds: turn.state.draftIds?.map((id) => (id === draft.id ? amended.id : id)) },
      isChargeable: amended.valid,
    };
  }
  return { reply: "I couldn't change that. Tap Edit on the card instead." };
}

export function discardDrafts({ caller }: Turn, drafts: SpokenDraft[]): Outcome {
  return {
    reply: `OK, I've discarded ${drafts.length === 1 ? "that draft" : "those drafts"}.`,
    drafts: drafts.map(({ id }) => discardDraft(caller, id)),
  };
}

/** Applies "move the dentist to 4" to a dentist draft that is still pending. Returns undefined if there is none. */
export function editNamedDraft(turn: Turn, intent: EditIntent): Outcome | undefined {
  const { terms, when } = intent.target;
  // With a day, as in "cancel Monday's dentist", the speaker tells a saved record from the draft.
  if (terms.length === 0 || when.day) return undefined;
  const scoreText = createTextScorer(terms);
  const drafts = findBestMatches(
    listLatestDrafts(turn, "pending").filter(({ action }) => action === "create"),
    (draft) => scoreText(getDraftTitle(draft)),
  ).slice(-1);
  if (drafts.length === 0) return undefined;
  return intent.type === "change"
    ? amendLastDraft(turn, drafts, intent.changes)
    : discardDrafts(turn, drafts);
}
