import { cleanTitle, pattern, toAlternation } from "../../text";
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
import { TIME_AMOUNT } from "../timeAmounts";
import { EVENT_NOUN } from "../vocabulary/activities";
import { hasChanges, readChanges } from "./readChanges";

const MOVE_VERB = toAlternation(
  "move, reschedule, push, change, shift, bump, postpone, switch, delay, bring, reassign, update",
);
const CANCEL_VERB = toAlternation(
  "cancel, delete, remove, erase, call off, skip, scrap, get rid of, discard, undo",
);
export const EDIT_VERB = pattern`^(?:${MOVE_VERB}|${CANCEL_VERB}|rename)\b`;

const PRONOUN = pattern`^(?:it|that|this|them|those|(?:that|this|the last) one|the (?:time|day|date|name|title|place|location))?(?: back| up)?$`;
const CANCEL_FORMS = [
  pattern`^${CANCEL_VERB}\b ?(?<target>.*)`,
  pattern`^clear (?<target>.*\b(?:calendar|schedule)\b.*)`,
  pattern`^take (?<target>.+ off (?:of )?(?:the|my|our) (?:\S+ ){0,2}(?:list|calendar|schedule).*)`,
  pattern`^(?<target>.+ )(?:is|was|got|has been) (?:cancell?ed|called off)(?<suffix>.*)`,
  pattern`^(?<target>.*${EVENT_NOUN.source} )is off(?<suffix>.*)`,
];
const RENAME_FORM = pattern`^(?:rename (?<target>.+?) (?:to|as)|(?:call|name) (?:it|that)|change the (?:name|title) to) (?<value>.+)`;
/** These match the spoken words, since "from Monday to Friday" is here two days and not a range. */
const MOVE_FORMS = [
  pattern`^${MOVE_VERB} (?<target>.+?) (?<value>${TIME_AMOUNT.source})$`,
  pattern`^(?:${MOVE_VERB}|give|assign) (?<target>.+?) (?:to|until|till) (?<value>.+)`,
  pattern`^${MOVE_VERB} (?<target>.+) (?:to|until|till|for) (?<value>.+)`,
  pattern`^(?<target>.+?) (?:(?:(?:is|was|got|has been|has) )?(?:moved|changed|rescheduled|pushed|postponed)(?: back)? (?:to|until|for)|is now) (?<value>.+)`,
  pattern`^(?<target>.+?) is (?<value>.+) (?:now|instead)$`,
  pattern`^make (?<target>the .*${EVENT_NOUN.source}) (?<value>\d.*)`,
];
const AMENDMENT_OPENING = pattern`^(?:(?:no|nope|wait|sorry|actually)\b[, ]*)*(?:(?<explicit>(?:let's )?make (?:it|that|this|them)|i (?:meant|mean|said))|(?:it|that|this)(?: one)? (?:is|was|should be|starts|will be)(?: actually)?|let's (?:do|say))?\b ?`;
const SUBSCRIPTION = pattern`\b(?:subscription|membership|trial|account|order|service|policy|card)\b`;
const NAMES_DETAIL = pattern`${DATE}|${MEMBER}`;

function readCancellation(clause: Clause): SpeechIntent | undefined {
  const groups = CANCEL_FORMS.map((form) => form.exec(clause.text)?.groups).find(Boolean);
  if (!groups || getPoints(clause) !== undefined) return undefined;
  const text = `${groups.target}${groups.suffix ?? ""}`.trim();
  if (PRONOUN.test(text)) return { type: "withdraw", isExplicit: true };
  const target = readReference({ ...clause, text: text.replace(/\b(?:series|for good|every)\b/i, "") });
  // "Cancel the gym membership" is something to do.
  if (SUBSCRIPTION.test(text) && !target.kind && !NAMES_DETAIL.test(text)) return undefined;
  const mayBeNewTask =
    /^(?:cancel|remove)\b/i.test(clause.text) &&
    target.terms.length > 0 &&
    !target.kind &&
    !EVENT_NOUN.test(text);
  const fallbackItems = mayBeNewTask ? readItems(clause, "task") : undefined;
  return {
    type: "cancel",
    target,
    fallbackItems,
    isWholeSeries: /\b(?:all|every|series|for good)\b/i.test(text),
  };
}

function toChangeIntent(target: Clause, changes: SpokenChanges): SpeechIntent {
  return PRONOUN.test(target.text)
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
