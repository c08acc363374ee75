import type { SpokenChanges } from "../../reading/speech/intents";
import type { UtteranceReading } from "../../reading/speech/readUtterance";
import { answerQuestion } from "./answers/answerQuestion";
import { findLinkedEntry } from "./entries/findEntries";
import type { Entry } from "./entries/listEntries";
import {
  amendLastDraft,
  discardDrafts,
  findDraftEntry,
  getDraftTitle,
  listLatestDrafts,
  type SpokenDraft,
} from "./pendingDrafts";
import { proposeEntryEdit } from "./proposeEdit";
import type { Outcome, Turn } from "./turn";

/** Finds the saved record that "it" means: the one just asked about, or just confirmed. */
function findSubject(turn: Turn): Entry | undefined {
  if (turn.state.subject) return findLinkedEntry(turn, turn.state.subject);
  const draft = listLatestDrafts(turn, "confirmed").at(-1);
  return draft && findDraftEntry(turn, draft);
}

/** Applies "make that 4" to the last pending draft that has such a field, or else to the last saved record. */
export function amendLatest(turn: Turn, changes: SpokenChanges): Outcome {
  const { question } = turn.state;
  const pendingDrafts = listLatestDrafts(turn, "pending");
  if (pendingDrafts.length > 0) return amendLastDraft(turn, pendingDrafts, changes);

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

/** Finds the last pending draft whose title "not milk, bread" corrects. */
export function findTitleCorrection(
  turn: Turn,
  { correctedTitles }: UtteranceReading,
): { draft: SpokenDraft; changes: SpokenChanges } | undefined {
  for (const draft of listLatestDrafts(turn, "pending").toReversed()) {
    const title = correctedTitles.get(getDraftTitle(draft));
    if (title) return { draft, changes: { when: {}, title } };
  }
  return undefined;
}

export function withdrawLatest(turn: Turn, isExplicit: boolean): Outcome {
  const pendingDrafts = listLatestDrafts(turn, "pending");
  if (pendingDrafts.length > 0) return { ...discardDrafts(turn, pendingDrafts), state: {} };
  if (!isExplicit) return { reply: "OK." };
  const subject = findSubject(turn);
  if (!subject) return { reply: "What should I cancel? Say its name, such as “cancel piano”." };
  return proposeEntryEdit(turn, subject, { type: "cancel", isWholeSeries: false });
}
