import { buildTaskPayload, listDateWarnings, type When } from "../dates";
import { pattern, toAlternation } from "../text";
import { namesEvent } from "./nounPhrases";
import type { Finding, Passage } from "./passage";
import { hasDay, type Statement } from "./statements";
import { findActionVerb, readTaskTitle } from "./taskTitles";
import { getPrecedingWords, type Token } from "./tokens";

const DEADLINE_PREPOSITION = pattern`(?<!\b(?:stop|drop|come|swing|pop|followed|arrive|there) )\b(?:by|before|later than)(?: the| end of day| on)*$`;
const DEADLINE_CUE = pattern`\b${toAlternation(`
  due(?! to (?!me|us|the office)), deadline, rsvps?, overdue, (?:last|final) (?:day|chance) to, expires?, cut-?off,
  (?:registration|sign-?ups?|orders?|ordering|enrollment|entries|applications|sales|store) (?:will )?(?:closes?|ends?)`)}\b`;
const REQUEST_CUE = pattern`\b${toAlternation(`
  please, kindly, needs? to, forget to, remember to, sure to, (?:could|can|would) you, ask that, must, time to`)}\b`;
/** Offers of help and instructions for special cases, which ask for nothing. */
const COURTESY = pattern`\b(?:if|questions?|feel free|hesitate|unless|to (?:cancel|reschedule))\b`;
const SETTLED_PAYMENT = pattern`\b${toAlternation(`
  no (?:further )?action (?:is )?(?:needed|required|necessary), do not need to do anything,
  will (?:be )?automatically, will be (?:debited|deducted|withdrawn|drafted|paid automatically)`)}\b`;

function findDeadline({ tokens }: Statement): Token | undefined {
  return tokens.find(
    (token) => token.date?.when.day && DEADLINE_PREPOSITION.test(getPrecedingWords(tokens, token, 5)),
  );
}

export function isRequest({ text, tokens }: Statement): boolean {
  return findActionVerb(tokens) !== undefined && REQUEST_CUE.test(text) && !COURTESY.test(text);
}

/** Whether a dated statement asks for something to be done, as opposed to announcing an event. */
export function isTask(statement: Statement): boolean {
  const { text, tokens } = statement;
  if (findDeadline(statement) || DEADLINE_CUE.test(text)) return true;
  const isImperative = tokens[0] === findActionVerb(tokens) || isRequest(statement);
  return isImperative && !namesEvent(tokens) && !tokens.some(({ date }) => date?.when.time);
}

/** `eventTitle` is the title of the event that the text is about, if it has one. */
export function readTask(passage: Passage, eventTitle: string | undefined): Finding | undefined {
  const { statement, document } = passage;
  const { context } = document;
  const title = readTaskTitle(passage, eventTitle);
  if (title === "" || (title.startsWith("Pay ") && SETTLED_PAYMENT.test(document.text))) return undefined;

  const when: When = (findDeadline(statement) ?? statement.tokens.find(hasDay))?.date?.when ?? {};
  // "By midnight" would otherwise fall on the following day.
  const dueWhen = when.time?.hour === 24 ? { ...when, time: undefined } : when;
  return {
    kind: "task",
    payload: buildTaskPayload({ title, when: dueWhen, assigneeId: context.speakerId }, context),
    rawText: statement.rawText,
    sourceBoxes: statement.sourceBoxes,
    warnings: listDateWarnings(when, "dueAt", context),
  };
}
