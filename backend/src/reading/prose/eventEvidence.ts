import { isCalendarDay, type When } from "../dates";
import { findChildIds } from "../names";
import { containsWord, getReferenceDay, pattern, toAlternation } from "../text";
import { BILL_NOUN, isSpecificEventNoun, namesEvent, PAYMENT_NOUNS } from "../vocabulary";
import { hasUnconditionalCue } from "./changes";
import { hasEventNoun } from "./nounPhrases";
import type { Passage } from "./passage";
import { findDayClause, hasDay, isFragment, type Statement } from "./statements";
import { isRequest } from "./tasks";
import { measureTitleOverlap } from "./titleOverlap";
import { getPrecedingWords, joinTokens, type Token } from "./tokens";
import { isPersonalPronoun } from "./wordRoles";

/** "If your child is going, come on May 3" limits who attends, and not whether the event happens. */
const LEADING_CONDITION = String.raw`^(?:if(?! you[^,\d]*,)|unless|in case)\b`;
/** A fixture list's row for a week without a game: "Bye", "Off", or "No game" as the opponent. */
const BYE_WEEK = String.raw`\bbye\b|, off$|^vs\. no `;
const SKIP_PHRASE = "(?:let's|we'll|will) skip";
const REFUSAL = toAlternation(`
  can't(?! wait| believe), cannot, (?:doesn't|won't) work, won't (?:be (?:there|able)|make), unavailable, no good,
  ${SKIP_PHRASE} (?:it|that|this)`);
const REFUSAL_CUE = pattern`\b${REFUSAL}\b`;
/** "Let's skip [Friday]". */
const REFUSAL_BEFORE_DAY = pattern`\b${SKIP_PHRASE}\b`;
/** "[Friday] is out", as opposed to "school is out" and "the weather is bad". */
const REFUSAL_AFTER_DAY = pattern`^is (?:out(?! of| at)|bad)\b`;
const NOT_AN_EVENT = pattern`${LEADING_CONDITION}|${BYE_WEEK}`;
const INVITATION_PHRASE = toAlternation(`
  join us, let's meet, save the date, mark your calendars?, see you, (?:it|this) (?:is|will), it's, it'll, date is`);
const INVITATION_CUE = pattern`\b${INVITATION_PHRASE}\b`;
const LIMIT_PREPOSITION = pattern`^(?:until|through|thru|after|since)$`;
const PROPER_NAME = /^\p{Lu}\S* \p{Lu}/u;

/** A refusal in an earlier clause is about another day: "I can't come then, but Friday works". */
function isDeclined(statement: Statement): boolean {
  const { tokens } = statement;
  const [firstClauseToken] = findDayClause(statement);
  const startIndex = tokens.findIndex((token) => token === firstClauseToken);
  const dayEndIndex = tokens.findLastIndex(hasDay) + 1;
  return (
    hasUnconditionalCue(joinTokens(tokens.slice(startIndex)), REFUSAL_CUE) ||
    REFUSAL_BEFORE_DAY.test(joinTokens(tokens.slice(startIndex, dayEndIndex))) ||
    REFUSAL_AFTER_DAY.test(joinTokens(tokens.slice(dayEndIndex)))
  );
}

/** "I have a root canal on Thursday", as opposed to the offer "I can come on Thursday". */
function isSendersOwnPlan(statement: Statement): boolean {
  const text = joinTokens(findDayClause(statement));
  return (
    /\bi\b/i.test(text) && !/\b(?:your?|we|us|can|could)\b/i.test(text) && !hasEventNoun(statement.tokens)
  );
}

function describesPayment({ text, tokens }: Statement, { time, endTime }: When): boolean {
  const hasAmount = tokens.some(({ tags }) => tags.has("Money"));
  return containsWord(text, PAYMENT_NOUNS) && (!time || (hasAmount && !endTime));
}

/** The untimed dates of a bill are those of its charges. */
function isBillEntry({ statement, document }: Passage): boolean {
  return BILL_NOUN.test(document.topic) && !statement.tokens.some(({ word }) => isSpecificEventNoun(word));
}

/** "Until May 3" limits something, and plans nothing on that day. */
function statesLimit({ tokens }: Statement, { lastDay }: When): boolean {
  return (
    !lastDay &&
    tokens.some((token) => token.date && LIMIT_PREPOSITION.test(getPrecedingWords(tokens, token, 1)))
  );
}

/** Whether a statement that names nothing still gives the date of what is named around it. */
function suppliesDate({ statement, before: [previous], document }: Passage, { lastDay }: When): boolean {
  return (
    isFragment(statement) ||
    INVITATION_CUE.test(statement.text) ||
    (previous?.isHeading === true && namesEvent(previous.text)) ||
    (lastDay !== undefined && findChildIds(statement.text, document.context).length > 0)
  );
}

/** Under the subject "Snacks", "You are on snacks this Saturday" gives the date of what the message is about. */
function restatesTopic({ statement, document }: Passage): boolean {
  return /\byou\b/i.test(statement.text) && measureTitleOverlap(statement.text, document.topic) === 1;
}

/** A date alone does not make an event: the vaguer the date, the more the statement itself must say. */
export function describesEvent(passage: Passage, when: When, ownTitle: string): boolean {
  const { statement, document } = passage;
  const isToday = when.day === getReferenceDay(document.context);
  const isNamedEvent = ownTitle !== "" && (hasEventNoun(statement.tokens) || /school|closed/i.test(ownTitle));
  if (isDeclined(statement) || NOT_AN_EVENT.test(statement.text) || NOT_AN_EVENT.test(ownTitle)) return false;
  if (!isNamedEvent && describesPayment(statement, when)) return false;
  if (!when.day || when.daySource === "period") return when.repeat !== undefined && when.time !== undefined;
  if (isToday) return when.time !== undefined && (isNamedEvent || when.daySource === "relative");
  if (when.time) return true;
  if (isBillEntry(passage) || statesLimit(statement, when)) return false;
  if (isNamedEvent || PROPER_NAME.test(ownTitle) || restatesTopic(passage)) return true;
  return isCalendarDay(when) && (ownTitle !== "" || document.isPersonal || suppliesDate(passage, when));
}

function namesPerson({ word, tags }: Token): boolean {
  return tags.has("ProperNoun") || (tags.has("Pronoun") && word !== "it");
}

/** A parent forwards a personal message for its date, so any clause that looks ahead to a day may be the plan. */
export function impliesEvent({ statement, after, document }: Passage, when: When, ownTitle: string): boolean {
  if ((ownTitle || document.topic) === "" || NOT_AN_EVENT.test(statement.text)) return false;
  // "I can't drive on Friday. Could you take them?" hands the day to the reader.
  if (isDeclined(statement) && !after.some(isRequest)) return false;
  if (isSendersOwnPlan(statement) && !when.time && !document.text.includes("?")) return false;
  // "Looks like snow on Friday" names no time, no event and nobody who would take part.
  const isRemark =
    !when.time && !namesEvent(`${document.topic} ${ownTitle}`) && !statement.tokens.some(namesPerson);
  if (isRemark) return false;
  const isAhead = when.day !== undefined && when.day > getReferenceDay(document.context);
  const hasVerb = findDayClause(statement).some((token) => token.role === "verb" || isPersonalPronoun(token));
  return isAhead && hasVerb && !statesLimit(statement, when);
}
