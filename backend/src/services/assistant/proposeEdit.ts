import type { DraftPayload } from "@wrenhouse/domain";
import { choosesBoth } from "../../reading/speech/edits/readChoice";
import type { Edit, EditIntent } from "../../reading/speech/intents";
import { buildChangedFields } from "../../reading/speech/proposals/buildChangedFields";
import type { UtteranceReading } from "../../reading/speech/readUtterance";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { labelEntry } from "./entries/describeEntries";
import { filterEntries, findEntries, findLinkedEntry } from "./entries/findEntries";
import type { Entry } from "./entries/listEntries";
import { editNamedDraft } from "./pendingDrafts";
import { proposeItems } from "./proposeItems";
import type { Outcome, Turn } from "./turn";

const MAX_CHOICE_COUNT = 4;

function buildEditPayload({ context }: Turn, { link, fields }: Entry, edit: Edit): DraftPayload | undefined {
  const isWholeSeries = edit.type === "cancel" ? edit.isWholeSeries : edit.changes.when.repeat !== undefined;
  // "Following" leaves the series' past as it was.
  const occurrence = link.originalDay
    ? { originalDay: link.originalDay, scope: isWholeSeries ? "following" : "this" }
    : {};
  if (edit.type === "cancel") return occurrence;
  const changedFields =
    link.kind === "recipe" ? {} : buildChangedFields(link.kind, fields, edit.changes, context);
  // A meal slot's id is derived from its day and meal, so those cannot change.
  const isPossible = Object.keys(changedFields).length > 0 && !changedFields.date && !changedFields.meal;
  return isPossible ? { ...changedFields, ...occurrence } : undefined;
}

/** Proposes a draft that changes or cancels `entry` once it is confirmed. */
export function proposeEntryEdit(turn: Turn, entry: Entry, edit: Edit): Outcome {
  const { link, readOnlyReason } = entry;
  const payload = readOnlyReason ? undefined : buildEditPayload(turn, entry, edit);
  if (!payload) {
    return {
      reply: readOnlyReason ?? "I can't make that change. Open it to edit it.",
      links: [link],
    };
  }
  const drafts = proposeDrafts(turn.caller, { origin: "voice", batchId: turn.conversationId }, [
    { kind: link.kind, action: edit.type, targetId: link.id, payload, rawText: turn.transcript },
  ]);
  const scope = payload.scope === "this" ? ", for that day only" : "";
  return {
    reply: `Here's the ${edit.type === "cancel" ? "one to remove" : "change"}${scope}. Nothing changes until it's confirmed.`,
    drafts,
    state: { draftIds: drafts.map(({ id }) => id) },
    isChargeable: drafts.some(({ valid }) => valid),
  };
}

export function proposeEdit(turn: Turn, intent: EditIntent): Outcome {
  const draftOutcome = editNamedDraft(turn, intent);
  if (draftOutcome) return draftOutcome;
  const { target } = intent;
  const kinds = target.kind ? [target.kind] : (["event", "task", "reminder", "shopping"] as const);
  const entries = findEntries(turn, target, target.terms.length > 0 ? kinds : kinds.slice(0, 1));
  const [entry, ...otherEntries] = entries;
  if (!entry && intent.fallbackItems) {
    const outcome = proposeItems(turn, intent.fallbackItems);
    return {
      ...outcome,
      reply: `I couldn't find that in your plans, so I took it as something new. ${outcome.reply}`,
    };
  }
  if (!entry) return { reply: "I couldn't find that, so nothing has changed." };
  if (otherEntries.length === 0) return proposeEntryEdit(turn, entry, intent);

  const candidates = entries.slice(0, MAX_CHOICE_COUNT);
  return {
    reply: `I found ${entries.length}. Which one do you mean?`,
    choices: candidates.map((candidate) => labelEntry(turn, candidate)),
    state: { pendingEdit: { intent, candidates: candidates.map(({ link }) => link) } },
  };
}

function findChosenEntry(turn: Turn, candidates: Entry[], { choice }: UtteranceReading): Entry | undefined {
  const tappedEntry = candidates.find((candidate) => labelEntry(turn, candidate) === turn.transcript);
  if (tappedEntry || choice === undefined) return tappedEntry;
  if (typeof choice === "number") return candidates.at(choice);
  const ownedEntries = candidates.filter(({ memberIds }) =>
    choice.memberIds.every((id) => memberIds.includes(id)),
  );
  const matches = filterEntries(turn, ownedEntries, choice);
  return matches.length === 1 ? matches[0] : undefined;
}

function proposeBothEdits(turn: Turn, entries: Entry[], edit: Edit): Outcome {
  const outcomes = entries.map((entry) => proposeEntryEdit(turn, entry, edit));
  const drafts = outcomes.flatMap((outcome) => outcome.drafts ?? []);
  return {
    reply:
      drafts.length === entries.length
        ? "Here are both. Nothing changes until they're confirmed."
        : [...new Set(outcomes.map(({ reply }) => reply))].join(" "),
    drafts,
    links: outcomes.flatMap(({ links = [] }) => links),
    state: { draftIds: drafts.map(({ id }) => id) },
    isChargeable: outcomes.some(({ isChargeable }) => isChargeable),
  };
}

/** Completes the edit that asked "which one?", if the transcript selects one of its candidates, or both of two. */
export function resumePendingEdit(turn: Turn, reading: UtteranceReading): Outcome | undefined {
  const { pendingEdit } = turn.state;
  if (!pendingEdit) return undefined;
  const candidates = pendingEdit.candidates.flatMap((link) => findLinkedEntry(turn, link) ?? []);
  if (candidates.length === 2 && choosesBoth(turn.transcript))
    return proposeBothEdits(turn, candidates, pendingEdit.intent);
  const entry = findChosenEntry(turn, candidates, reading);
  return entry && proposeEntryEdit(turn, entry, pendingEdit.intent);
}
