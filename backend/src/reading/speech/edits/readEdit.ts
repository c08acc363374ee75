import { cleanTitle, containsWord, pattern, toAlternation } from "../../text";
import { RENEWABLE_NOUNS, SPOKEN_EVENT_NOUN } from "../../vocabulary";
import {
  annotateTranscript,
  DATE,
  getPoints,
  hasDeadline,
  MEMBER,
  restoreText,
  type Clause,
} from "../clause";
import type { SpeechIntent, SpokenChanges } from "../intents";
import { classifyClause } from "../items/classifyClause";
import { REMINDER_CUE, NOTE_CUE } from "../items/cues";
import { readItems } from "../items/readItems";
import { readReference } from "../questions/readReference";
import { AMENDMENT_OPENING, CANCEL_FORMS, EDIT_VERB, MOVE_FORMS, RENAME_FORM } from "./editForms";
import { hasChanges, readChanges } from "./readChanges";

const PRONOUN = toAlternation("it, that, this, them, those, that one, this one, the last one");
const FIELD_NAME = toAlternation("time, day, date, name, title, place, location");
/** A target that means whatever the conversation last mentioned: "it", "the time", or no words at all. */
const LATEST_REFERENCE = pattern`^(?:${PRONOUN}|the ${FIELD_NAME})?(?: back| up)?$`;
const CONTRACT_NOUNS = new Set([...RENEWABLE_NOUNS, "account", "order", "service", "trial"]);
const NAMES_DETAIL = pattern`${DATE}|${MEMBER}`;

function readCancellation(clause: Clause): SpeechIntent | undefined {
  const groups = CANCEL_FORMS.map((form) => form.exec(clause.text)?.groups).find(Boolean);
  if (!groups || getPoints(clause) !== undefined) return undefined;
  const text = `${groups.target}${groups.suffix ?? ""}`.trim();
  if (LATEST_REFERENCE.test(text)) return { type: "withdraw", isExplicit: true };
  const target = readReference({ ...clause, text: text.replace(/\b(?:series|for good|every)\b/i, "") });
  // "Cancel the gym membership" is something to do.
  if (containsWord(text, CONTRACT_NOUNS) && !target.kind && !NAMES_DETAIL.test(text)) return undefined;
  const mayBeNewTask =
    /^(?:cancel|remove)\b/i.test(clause.text) &&
    target.terms.length > 0 &&
    !target.kind &&
    !SPOKEN_EVENT_NOUN.test(text);
  const fallbackItems = mayBeNewTask ? readItems(clause, "task") : undefined;
  return {
    type: "cancel",
    target,
    fallbackItems,
    isWholeSeries: /\b(?:all|every|series|for good)\b/i.test(text),
  };
}

function toChangeIntent(target: Clause, changes: SpokenChanges): SpeechIntent {
  return LATEST_REFERENCE.test(target.text)
    ? { type: "amend", changes }
    : { type: "change", target: readReference(target), changes };
}

function readChange(clause: Clause): SpeechIntent | undefined {
  const spokenText = restoreText(clause);
  const annotate = (text = "") => annotateTranscript(text, clause.context);
  const renaming = RENAME_FORM.exec(spokenText)?.groups;
  if (renaming)
    return toChangeIntent(annotate(renaming.target), { when: {}, title: cleanTitle(renaming.value ?? "") });

  for (const form of MOVE_FORMS) {
    const groups = form.exec(spokenText)?.groups;
    const changes = groups && readChanges(annotate(groups.value));
    // Other words after "to" make it a chore: "move the boxes to the attic".
    if (!changes || changes.title !== undefined || !hasChanges(changes)) continue;
    const intent = toChangeIntent(annotate(groups.target?.replace(/\bfrom (?=\d)/i, "at ")), changes);
    const mayBeNewTask = intent.type === "change" && /^(?:give|assign|bring)\b/i.test(spokenText);
    return mayBeNewTask ? { ...intent, fallbackItems: readItems(clause, "task") } : intent;
  }
  return undefined;
}

/** Reads "make that 4", "it's for Mia", or details with no subject at all, such as "Friday at 3". */
function readAmendment(clause: Clause): SpeechIntent | undefined {
  const opening = AMENDMENT_OPENING.exec(clause.text);
  const changes = readChanges({ ...clause, text: clause.text.slice(opening?.[0].length) });
  const isExplicit = opening?.groups?.explicit !== undefined;
  const namesSubject =
    (changes.title ?? changes.meal) !== undefined ||
    (changes.location !== undefined && changes.memberIds !== undefined);
  return hasChanges(changes) && (isExplicit || !namesSubject) ? { type: "amend", changes } : undefined;
}

/** Reads a request to change or cancel a record or the pending draft. Returns undefined for any other clause. */
export function readEdit(clause: Clause): SpeechIntent | undefined {
  const isNewRequest =
    !EDIT_VERB.test(clause.text) &&
    (REMINDER_CUE.test(clause.text) || NOTE_CUE.test(clause.text) || classifyClause(clause) === "memory");
  if (isNewRequest || hasDeadline(clause)) return readAmendment(clause);
  return readCancellation(clause) ?? readChange(clause) ?? readAmendment(clause);
}
