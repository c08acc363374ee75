import { countDaysBetween } from "@wrenhouse/domain";
import { MAX_DAYS_AHEAD } from "../dates";
import { WEEKDAY } from "../dates/calendarDays";
import { getReferenceDay, joinAlternatives, pattern, toAlternation, type ReadingContext } from "../text";
import { RECORD_DATE_CUE, SCHEDULING_VERBS } from "../vocabulary";
import { SALES_PHRASE } from "./advertisements";
import { isCancellation, isChange } from "./changes";
import { findClause } from "./clauses";
import { hasDay, type Statement } from "./statements";
import { getPrecedingWords, joinTokens, type Token } from "./tokens";

/** Replaces MAX_DAYS_AHEAD for a date in a past-tense sentence, and for one that may be a fraction. */
const MAX_DOUBTFUL_DAYS_AHEAD = 150;
const COMMON_FRACTION = /^[1-3]\/[2-4]$/;

const OPENING_HOURS = toAlternation(`
  hours:, (?:office|business|opening|store|our|regular|desk|library|clinic) hours, hours are,
  hours of operation, m-f, m-th, open daily, (?:we're|we are|is|are) open, open (?:mon|tue|weekdays|\\d)\\w*,
  customer (?:care|service)`);
const FOOTER = toAlternation(`
  unsubscribe, all rights reserved, privacy policy, copyright, sent from my, get outlook for,
  you are receiving, you received this, view (?:this email )?in (?:your )?browser, do not reply,
  this (?:email|message) was sent`);

const OPENING_HOURS_CUE = pattern`\b${OPENING_HOURS}(?!\w)`;
const BOILERPLATE = pattern`©|\b${FOOTER}(?!\w)|${RECORD_DATE_CUE}|${SALES_PHRASE}`;
const POLICY_TOPIC = toAlternation("late fees?, late charges?, cancellations, refunds?, returns");
const TERMS_AND_CONDITIONS = pattern`^(?:\w+ )?${POLICY_TOPIC}\b|free cancellation`;
/** "Thanks for coming on Saturday" and "Great game on Saturday" look back, although they have no tense. */
const PRAISE = pattern`(?:^|, )(?:thanks?\b.* for \w+ing|loved|enjoyed|great|good job|well done|congratulations|what an?)\b[^,;]*$`;
const BARE_WEEKDAY = pattern`^${WEEKDAY}(?:'s| \w+ing| night)?$`;
/** "Since the storm on". */
const ELAPSED_TIME_CUE = pattern`\bsince (?:the|our|my|your) \w+ on$`;
const FUTURE_DAY = pattern`\b(?:next|coming|tomorrow)\b`;
const ARRANGEMENT_VERB = toAlternation(
  "added, arranged, got us, lined up, organi[sz]ed, picked up, reserved",
);
const ARRANGEMENT_CUE = joinAlternatives(
  pattern`(?<!\b(?:thanks|thank you|much|sorry) )\bfor$`, // "I got a table for"
  pattern`\b(?:you|us) (?:up|down) for\b`, // "I signed you up for snacks on"
  pattern`\b(?:invited|asked \w+ (?:over|to))\b`, // "I asked them over on"
  pattern`\b${ARRANGEMENT_VERB} (?:an?|another|some)\b`, // "We added a game on"
);
/** The tagger gives an auxiliary no tense. */
const PAST_AUXILIARY = pattern`^(?:had|did)$`;
const PRESENT_CONTRACTION = toAlternation("it's, that's, s?he's, \\w+'(?:re|ve|ll)");
const PRESENT_AUXILIARY = pattern`^(?:is|are|am|be|been|being|has|have|will|${PRESENT_CONTRACTION})$`;

function isWeekdayRange({ date }: Token): boolean {
  return (
    date?.when.daySource === "weekday" && date.when.lastDay !== undefined && !/this|next/i.test(date.text)
  );
}

/** Opening hours name weekdays and no calendar date. "Mon–Fri 9–5" counts even without a label. */
function statesOpeningHours(sentence: Token[]): boolean {
  const dates = sentence.flatMap(({ date }) => date ?? []);
  if (dates.length === 0 || dates.some(({ when }) => when.daySource === "date")) return false;
  const weekdayTimeRanges = dates.filter(({ when }) => when.daySource === "weekday" && when.endTime);
  const isHoursList = weekdayTimeRanges.length > 1 && sentence.every(({ role }) => role !== "verb");
  return isHoursList || sentence.some(isWeekdayRange) || OPENING_HOURS_CUE.test(joinTokens(sentence));
}

/** Finds the verb nearest before `dayToken`, or else the first one after it. */
function findNearestVerb(tokens: Token[], dayToken: Token): Token | undefined {
  const isVerb = ({ role, tags }: Token) => role === "verb" && !tags.has("Particle");
  return tokens.slice(0, tokens.indexOf(dayToken)).findLast(isVerb) ?? tokens.find(isVerb);
}

function isPastTense(tokens: Token[], dayToken: Token): boolean {
  const verb = findNearestVerb(findClause(tokens, dayToken), dayToken) ?? findNearestVerb(tokens, dayToken);
  if (
    !verb ||
    !(verb.tags.has("PastTense") || PAST_AUXILIARY.test(verb.word)) ||
    SCHEDULING_VERBS.has(verb.word) ||
    isChange(verb.word) ||
    isCancellation(verb.word)
  ) {
    return false;
  }
  return !tokens
    .slice(0, tokens.indexOf(verb))
    .slice(-3)
    .some(({ word }) => PRESENT_AUXILIARY.test(word));
}

/** A further clause may look ahead, as in "Thanks for helping on Saturday, we start at 9", so its tense decides. */
function isPraise(tokens: Token[], dayToken: Token): boolean {
  const endIndex = tokens.indexOf(dayToken) + 1;
  const nextVerb = tokens.slice(endIndex).find(({ role }) => role === "verb");
  return PRAISE.test(joinTokens(nextVerb?.tags.has("PastTense") ? tokens.slice(0, endIndex) : tokens));
}

/**
 * Whatever the tense, "next Friday" is ahead. So is the day that something was arranged for, unless the sentence
 * continues in the past tense: "I made it for Sunday and everyone loved it".
 */
function isUpcoming(tokens: Token[], dayToken: Token): boolean {
  if (FUTURE_DAY.test(dayToken.text)) return true;
  return (
    ARRANGEMENT_CUE.test(getPrecedingWords(tokens, dayToken, 10)) &&
    !isPastTense(tokens.slice(tokens.indexOf(dayToken)), dayToken)
  );
}

function isPastDay(tokens: Token[], dayToken: Token, context: ReadingContext): boolean {
  const { day = "", lastDay = day, daySource, hasYear } = dayToken.date?.when ?? {};
  const daysAhead = countDaysBetween(getReferenceDay(context), lastDay);
  if (daysAhead < 0 || hasYear) return daysAhead < 0;
  if (COMMON_FRACTION.test(dayToken.text)) return daysAhead > MAX_DOUBTFUL_DAYS_AHEAD;
  if (ELAPSED_TIME_CUE.test(getPrecedingWords(tokens, dayToken, 4))) return true;
  if (BARE_WEEKDAY.test(dayToken.text) && isPraise(tokens, dayToken)) return true;
  if (isUpcoming(tokens, dayToken) || !isPastTense(tokens, dayToken)) return daysAhead > MAX_DAYS_AHEAD;
  return daySource !== "date" || daysAhead === 0 || daysAhead > MAX_DOUBTFUL_DAYS_AHEAD;
}

/**
 * False for footers, opening hours, the dates of records, and anything that was over when the text was
 * written.
 */
export function isRelevant({ text, tokens, sentence }: Statement, context: ReadingContext): boolean {
  const dayTokens = tokens.filter(hasDay);
  const isPast = dayTokens.length > 0 && dayTokens.every((token) => isPastDay(tokens, token, context));
  return (
    !isPast && !BOILERPLATE.test(text) && !TERMS_AND_CONDITIONS.test(text) && !statesOpeningHours(sentence)
  );
}
