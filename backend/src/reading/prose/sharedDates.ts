// Steps that move a date into the statement that it belongs to, when the writer put it in another.
import { countDaysBetween, WEEK_DAY_COUNT } from "@wrenhouse/domain";
import type { When } from "../dates";
import { findNextWeekday } from "../dates/calendarDays";
import { pattern } from "../text";
import { isSpecificEventNoun } from "../vocabulary";
import { hasEventNoun } from "./nounPhrases";
import { hasDay, isFragment, type Statement } from "./statements";
import type { Token } from "./tokens";

const PLACE_OR_TIME_WORD = pattern`^(?:at|in|until|to|sharp|\d.*)$`;
const DATE_REFERENCE = pattern`\b(?:by|before) (?:then|that$|th(?:at|is) date)\b`;
const REFERENCE_RADIUS = 3;
const SERIES_RADIUS = 3;
const SERIES_START_CUE = pattern`\b(?:first|start\w*|begin\w*)\b`;
const SERIES_END_CUE = pattern`\b(?:last|final|ends?|ending|through|until)\b`;

/** In an agenda, a day stands alone above its entries. This copies the day into each of them. */
function applyDayHeadings(statements: Statement[]): Statement[] {
  const usedHeadings = new Set<Statement>();
  let heading: Statement | undefined;
  const dated = statements.map((statement, index) => {
    const { tokens, paragraphIndex } = statement;
    const isEntry =
      isFragment(statement) &&
      !tokens.some(hasDay) &&
      (hasEventNoun(tokens) ||
        (tokens[0]?.date && tokens.length > 1 && !PLACE_OR_TIME_WORD.test(tokens[1]?.word ?? "")));
    if (heading && isEntry && (heading.isHeading || heading.paragraphIndex === paragraphIndex)) {
      usedHeadings.add(heading);
      return {
        ...statement,
        tokens: [...heading.tokens, ...tokens],
        rawText: `${heading.rawText}\n${statement.rawText}`,
      };
    }
    const isLoneDay =
      !statement.fields.date &&
      tokens.length === 1 &&
      tokens.every((token) => hasDay(token) && !token.date?.when.time);
    heading = isLoneDay && statements[index - 1]?.paragraphIndex !== paragraphIndex ? statement : undefined;
    return statement;
  });
  return dated.filter((statement) => !usedHeadings.has(statement));
}

export function isUndatedSeries({ tokens }: Statement): boolean {
  return !tokens.some(hasDay) && tokens.some(({ date }) => date?.when.repeat?.weekdays.length);
}

/** Returns the day of `statement` as a token for a series, if it says when a series starts or ends. */
function readSeriesBound({ tokens, text }: Statement): Token | undefined {
  const token = tokens.find(hasDay);
  const namesOtherEvent = tokens.some(({ word }) => isSpecificEventNoun(word));
  if (!token?.date || token.date.when.repeat || namesOtherEvent) return undefined;
  const { day, lastDay } = token.date.when;
  if (lastDay || SERIES_START_CUE.test(text)) return token;
  return SERIES_END_CUE.test(text)
    ? { ...token, date: { ...token.date, when: { lastDay: day } } }
    : undefined;
}

/** Joins "We meet on Mondays at 4" with "The first class is April 5" and "The last is May 24". */
function applySeriesBounds(statements: Statement[]): Statement[] {
  const usedBounds = new Set<Statement>();
  const bounded = statements.map((series, index) => {
    if (!isUndatedSeries(series)) return series;
    const bounds = statements
      .slice(index + 1, index + 1 + SERIES_RADIUS)
      .filter((each) => each.paragraphIndex === series.paragraphIndex && readSeriesBound(each));
    for (const bound of bounds) usedBounds.add(bound);
    return {
      ...series,
      tokens: [...series.tokens, ...bounds.flatMap((bound) => readSeriesBound(bound) ?? [])],
      rawText: [...new Set([series, ...bounds].map(({ rawText }) => rawText))].join(" "),
    };
  });
  return bounded.filter((statement) => !usedBounds.has(statement));
}

/** Gives "Please renew by then" the latest date of its own statement, or of those just before it. */
function applyDateReference(statement: Statement, index: number, statements: Statement[]): Statement {
  if (!DATE_REFERENCE.test(statement.text)) return statement;
  const dayToken = statements
    .slice(Math.max(0, index - REFERENCE_RADIUS), index + 1)
    .flatMap(({ tokens }) => tokens)
    .findLast(hasDay);
  if (!dayToken) return statement;
  const prepositionIndex = statement.tokens.findLastIndex(({ word }) => word === "by" || word === "before");
  return { ...statement, tokens: [...statement.tokens.slice(0, prepositionIndex + 1), { ...dayToken }] };
}

/** Returns the first day of a range of at most one week, such as "next week" or "May 3-7". */
function findWeekStart({ tokens }: Statement): string | undefined {
  const { day, lastDay } = tokens.find(({ date }) => date?.when.lastDay)?.date?.when ?? {};
  return day && lastDay && countDaysBetween(day, lastDay) < WEEK_DAY_COUNT ? day : undefined;
}

/** Dates list lines such as "Friday: Hat day" within the week that is named just above them. */
function applyWeekHeadings(statements: Statement[]): Statement[] {
  let weekStart: string | undefined;
  return statements.map((statement) => {
    const [firstToken, ...otherTokens] = statement.tokens;
    const date = firstToken?.date;
    if (
      !weekStart ||
      !firstToken ||
      date?.when.daySource !== "weekday" ||
      !date.when.weekday ||
      !isFragment(statement)
    ) {
      if (statement.tokens.some((token) => token.date?.when.day)) weekStart = findWeekStart(statement);
      return statement;
    }
    const when: When = {
      ...date.when,
      day: findNextWeekday(weekStart, date.when.weekday),
      daySource: "date",
    };
    return { ...statement, tokens: [{ ...firstToken, date: { ...date, when } }, ...otherTokens] };
  });
}

/** Gives the first day of "on May 17 and May 19 at 5 in the gym" the time and place of the last. */
function applyTrailingDetails(statement: Statement): Statement {
  const { tokens, sentence } = statement;
  const lastToken = tokens.at(-1);
  if (!lastToken?.date || tokens.some(({ date }) => date?.when.time) || !sentence.includes(lastToken))
    return statement;
  const rest = sentence.slice(sentence.indexOf(lastToken) + 1);
  const timedIndex = rest.findIndex(
    (token) => token.date?.when.time ?? !(hasDay(token) || token.word === "and"),
  );
  const { time, endTime } = rest[timedIndex]?.date?.when ?? {};
  if (!time) return statement;
  const date = { ...lastToken.date, when: { ...lastToken.date.when, time, endTime } };
  const details = rest.slice(timedIndex + 1);
  return {
    ...statement,
    tokens: [...tokens.with(-1, { ...lastToken, date }), ...(details.some(hasDay) ? [] : details)],
  };
}

export function applySharedDates(statements: Statement[]): Statement[] {
  const dated = statements.map(applyDateReference).map(applyTrailingDetails);
  return applySeriesBounds(applyDayHeadings(applyWeekHeadings(dated)));
}
