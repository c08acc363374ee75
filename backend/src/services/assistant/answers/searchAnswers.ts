import { findPossibleMemberIds } from "../../../reading/names";
import type { Question } from "../../../reading/speech/intents";
import { createTextScorer, findBestMatches } from "../../../reading/speech/questions/searchTerms";
import { describeEntry, labelEntry } from "../entries/describeEntries";
import { findEntries } from "../entries/findEntries";
import type { Entry, EntryKind } from "../entries/listEntries";
import type { Outcome, Turn } from "../turn";
import { buildListAnswer } from "./listAnswers";

const MAX_QUOTED_NOTE_COUNT = 2;
const MAX_QUOTE_LENGTH = 280;

/** Where to look, in order, when the question does not name a kind. */
export function listSearchedKinds({ kind, aspect }: Question): EntryKind[] {
  if (aspect === "points") return ["task"];
  if (kind === "meal") return ["meal", "event"];
  if (kind === "task") return ["task", "reminder", "event", "memory"];
  if (kind) return [kind];
  if (aspect === undefined) return ["memory", "event", "task", "reminder", "shopping"];
  return aspect === "who" ? ["task", "memory", "event"] : ["event", "task", "reminder", "meal", "memory"];
}

/** Quotes a short note whole, and of a long one the sentences that fit the question. */
function quoteNote({ link: { label: text } }: Entry, question: Question): string {
  const scoreText = createTextScorer(question.terms.map((term) => ({ ...term, isRequired: false })));
  const excerpt =
    text.length > MAX_QUOTE_LENGTH
      ? findBestMatches(text.split(/\n+|(?<=\w{3}[.!?])\s+/), scoreText).join(" … ")
      : "";
  const quote = excerpt || text;
  return `“${quote.slice(0, MAX_QUOTE_LENGTH)}${quote.length > MAX_QUOTE_LENGTH ? "…" : ""}”`;
}

function answerFromNotes(notes: Entry[], question: Question): Outcome {
  const quotedNotes = notes.slice(0, MAX_QUOTED_NOTE_COUNT);
  const heading = notes.length === 1 ? "Your note says: " : `${notes.length} notes fit. The latest say:\n`;
  return {
    reply: heading + quotedNotes.map((note) => quoteNote(note, question)).join("\n"),
    links: quotedNotes.map(({ link }) => link),
  };
}

/** "What's my shoe size?" must not be answered with Sam's, but "where did I put the inhaler?" may be. */
function isAnotherMembersNote({ context, transcript }: Turn, { link }: Entry, question: Question): boolean {
  if (link.kind !== "memory" || !/\b(?:my|am i|i wear)\b/i.test(transcript) || question.memberIds.length > 0)
    return false;
  const namedIds = findPossibleMemberIds(link.label, context.members);
  return namedIds.length > 0 && !namedIds.includes(context.speakerId);
}

export function answerFromEntries(turn: Turn, question: Question, found: Entry[]): Outcome | undefined {
  const bestEntries = found.filter((entry) => !isAnotherMembersNote(turn, entry, question));
  const [firstEntry] = bestEntries;
  if (!firstEntry) return undefined;
  const entries = bestEntries.filter(({ link }) => link.kind === firstEntry.link.kind);
  if (firstEntry.link.kind === "memory") return answerFromNotes(entries, question);
  if (entries.length === 1 || question.aspect === "next")
    return { reply: describeEntry(turn, firstEntry), links: [firstEntry.link] };
  return buildListAnswer(
    `I found ${entries.length}`,
    entries,
    (entry) => labelEntry(turn, entry) + (entry.location ? `, at ${entry.location}` : ""),
  );
}

/** Answers a question that names something. Returns undefined if no record fits. */
export function answerBySearch(turn: Turn, question: Question): Outcome | undefined {
  return answerFromEntries(turn, question, findEntries(turn, question, listSearchedKinds(question)));
}
