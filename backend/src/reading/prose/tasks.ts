import { buildTaskPayload, listDateWarnings, type When } from "../dates";
import { containsWord, getReferenceDay, pattern, toAlternation } from "../text";
import { PAYMENT_NOUNS } from "../vocabulary";
import { hasEventNoun } from "./nounPhrases";
import type { Finding, Passage } from "./passage";
import { findDayClause, hasDay, isFragment, type Statement } from "./statements";
import { findActionVerb, findRequestClause, findImperativeVerb } from "./taskPhrases";
import { MISSING_ITEM_CUE, readTaskTitle, RECALL_CUE, REPLY_CUE, statesExpiry } from "./taskTitles";
import { getPrecedingWords, joinTokens, type Token } from "./tokens";

/** After these words, "by" sets no deadline for the reader. */
const NON_DEADLINE_WORD = toAlternation(`
  (?:stop|drop|pop)(?:s|ping)?(?: it| them)?, com(?:es?|ing), swing(?:s|ing)?, arriv(?:es?|ing), be, followed, appear,
  delivered, there`);
const DEADLINE_FILLER = toAlternation("the, end of day, on");
const DEADLINE_PREPOSITION = pattern`
  (?<!\b${NON_DEADLINE_WORD} )\b(?:by|before|prior to|later than)(?: ${DEADLINE_FILLER})*$`;
const OBLIGATION = toAlternation("must, should, needs? to, has to, have to");
const CLOSING_NOUN = toAlternation(`
  registration, sign-?ups?, orders?, ordering, enrollment, entries, applications, sales, store, survey, voting, it,
  that, which`);
const DEADLINE_CUE = pattern`\b${toAlternation(`
  due(?! to), (?:is|are) due, payable, deadline, rsvps?, overdue, (?:last|final) (?:day|chance) to, expires?,
  expiration date, cut-?off, (?:has|have|got) (?:until|till), (?:hold|accept\\w*)(?: \\w+){0,4} (?:until|through),
  ${OBLIGATION} (?:come back|be (?:returned|submitted|paid|completed|\\w+ (?:in|back))),
  ${CLOSING_NOUN}(?: \\w+){0,4} (?:closes?|(?<!(?:it|that|which) )ends?)`)}\b`;
/** "Results will be posted by Friday" is the sender's promise, unless it also asks for something. */
const PROMISE = pattern`(?:\bwill|'ll)\b(?!.*\b(?:need|needed|required?|have to|due)\b)`;
/** "I have to register the team by Friday". */
const SENDER_OBLIGATION = pattern`^i (?:have|need) to (?!know|hear|have|get)`;
const DIRECT_REQUEST = pattern`\b(?:(?:could|can|would) you(?! make it)|you(?:'ll| will| may| might) want to)`;
const REQUEST_CUE = pattern`\b${toAlternation(`
  please, kindly, needs? to, forget to, remember to, sure to, ${DIRECT_REQUEST.source}, ask that, must,
  time to`)}\b`;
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

export function isRequest({ text, tokens }: Pick<Statement, "text" | "tokens">): boolean {
  // "Please" also introduces pleasantries, such as "please enjoy", so it needs one of the listed verbs.
  const verb = findActionVerb(tokens) ?? (DIRECT_REQUEST.test(text) ? findImperativeVerb(tokens) : undefined);
  const asksForAction = verb !== undefined && REQUEST_CUE.test(text);
  return (asksForAction || MISSING_ITEM_CUE.test(text) || RECALL_CUE.test(text)) && !COURTESY.test(text);
}

/** "Bring it on Friday", also after a condition. "Pack 12" is a name. */
function isOrder(tokens: Token[]): boolean {
  const startIndex = tokens[0]?.word === "if" ? tokens.findIndex(({ endsPhrase }) => endsPhrase) + 1 : 0;
  const mainClause = tokens.slice(startIndex);
  const verb = findActionVerb(mainClause);
  return verb !== undefined && verb === mainClause[0] && !mainClause[1]?.tags.has("Value");
}

/** As in "I need to know who is coming by May 1" and "Please buy shoes before our race on May 1". */
function asksBeforeDate(statement: Statement): boolean {
  const clause = findDayClause(statement);
  const tokens = clause.slice(0, clause.findIndex(hasDay));
  const text = joinTokens(tokens);
  return /\b(?:by$|before\b)/i.test(text) && (REPLY_CUE.test(text) || isRequest({ text, tokens }));
}

/** Whether a dated statement asks for something to be done, as opposed to announcing an event. */
export function isTask(statement: Statement): boolean {
  const { text, tokens } = statement;
  if (findDeadline(statement) || DEADLINE_CUE.test(text) || statesExpiry(text)) return true;
  if (asksBeforeDate(statement)) return true;
  if (findActionVerb(tokens) && tokens.some(({ date, word }) => date && word.startsWith("within ")))
    return true;
  // In "Return it at practice on Friday", the event only says where.
  const announcesEvent = hasEventNoun(tokens.filter((_, index) => tokens[index - 1]?.word !== "at"));
  if (announcesEvent || tokens.some(({ date }) => date?.when.time)) return false;
  if (isFragment(statement))
    return containsWord(text, PAYMENT_NOUNS) && tokens.some(({ tags }) => tags.has("Money"));
  const dayClause = findDayClause(statement);
  return isOrder(tokens) || isRequest({ text: joinTokens(dayClause), tokens: dayClause });
}

/** Whether the writer will do it. With no `senderName` the writer may be a member, whose own to-do counts. */
function isSendersTask({ statement: { tokens }, document }: Passage): boolean {
  const clause = findRequestClause(tokens);
  const lead = clause.slice(0, clause.findLastIndex(hasDay));
  const text = joinTokens(lead);
  if (document.senderName !== "" && SENDER_OBLIGATION.test(text) && !/\byour?\b/i.test(text)) return true;
  return PROMISE.test(text) && !DEADLINE_CUE.test(text) && !REQUEST_CUE.test(text) && !findActionVerb(lead);
}

/** `eventTitle` is the title of the event that the text is about, if it has one. */
export function readTask(passage: Passage, eventTitle: string | undefined): Finding | undefined {
  const { statement, document } = passage;
  const { context } = document;
  const title = isSendersTask(passage) ? "" : readTaskTitle(passage, eventTitle);
  if (title === "" || (title.startsWith("Pay") && SETTLED_PAYMENT.test(document.text))) return undefined;

  const when: When = (findDeadline(statement) ?? statement.tokens.find(hasDay))?.date?.when ?? {};
  // A line that states the day of writing as a date is a record, such as "Payment of $40, March 9".
  if (when.day === getReferenceDay(context) && isFragment(statement) && !DEADLINE_CUE.test(statement.text))
    return undefined;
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
