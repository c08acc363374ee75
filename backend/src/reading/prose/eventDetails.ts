import { MAX_TITLE_LENGTH } from "@wrenhouse/domain";
import { applyImpliedPeriod, mergeWhens, type When } from "../dates";
import { capitalize, pattern, toAlternation } from "../text";
import { namesEvent, PRELIMINARY_TIME_CUE, STARTS_WITH_TASK_VERB } from "../vocabulary";
import { isPlaceLine, listNounPhrases, listPlaces } from "./nounPhrases";
import type { Passage } from "./passage";
import { hasDay, isFragment, isRangeEnd, type Statement } from "./statements";
import { getPrecedingWords, joinTokens, type Token } from "./tokens";
import { isCapitalized } from "./wordRoles";

const CUE_WORD_COUNT = 6;
const START_TIME_CUE = pattern`\b(?:starts?|begins?|kick-?off|for an?|for the)(?: \w+){0,2}$`;
const ENDING_WORD = toAlternation(`
  until, till, ends?, ending, finish\\w*, return\\w*, back, pick-? ?up, wraps? up, over by, done`);
const END_TIME_CUE = pattern`\b${ENDING_WORD}\b`;
/** What is left of "at our place". */
const SENDERS_HOME = /^(?:house|place)\b/;

function getWhen(tokens: Token[], token: Token): When {
  const when = token.date?.when ?? {};
  const isLastDay = hasDay(token) && isRangeEnd(tokens, token) && token !== tokens.find(({ date }) => date);
  return isLastDay ? { lastDay: when.day, endTime: when.time } : when;
}

/** Combines the date tokens of `statements`. An arrival time counts only if no start time is given. */
export function combineDates(
  statements: Pick<Statement, "tokens">[],
  isIncluded: (token: Token) => boolean,
): When {
  const main: When[] = [];
  const preliminary: When[] = [];
  for (const { tokens } of statements) {
    for (const token of tokens.filter((each) => each.date && isIncluded(each))) {
      const when = getWhen(tokens, token);
      const { time, ...untimed } = when;
      const cue = getPrecedingWords(tokens, token, CUE_WORD_COUNT);
      const hasStartTime = [...main, ...preliminary].some((earlier) => earlier.time);
      if (!time || START_TIME_CUE.test(cue)) main.push(when);
      else if (when.endTime) main.push(main.some((earlier) => earlier.time) ? {} : when);
      else if (hasStartTime && END_TIME_CUE.test(cue)) main.push({ ...untimed, endTime: time });
      else (PRELIMINARY_TIME_CUE.test(cue) ? preliminary : main).push(when);
    }
  }
  return mergeWhens([...main, ...preliminary]);
}

/**
 * Returns how many paragraphs away from its date a detail can be. A line with a label of its own is about
 * something else.
 */
function getMaxDistance(statement: Statement): number {
  if (statement.tokens.slice(0, 3).some(({ separator }) => separator.includes(":"))) return 0;
  return isFragment(statement) ? 2 : 1;
}

/** Lists the undated statements that still describe the same event. */
function listDetailStatements({ statement, before, after }: Passage): Statement[] {
  const getDistance = ({ paragraphIndex }: Statement) => Math.abs(paragraphIndex - statement.paragraphIndex);
  const isRecord = ({ fields }: Statement) => Object.keys(fields).length > 0;
  return [
    ...after.filter((each) => getDistance(each) <= getMaxDistance(each) || isRecord(each)),
    ...before.filter((each) => getDistance(each) === 0 && isFragment(each) && each.isHeading),
  ];
}

/** Adds the time and repeat that the sentences after a date give. */
export function completeWhen(ownWhen: When, title: string, passage: Passage): When {
  const { time, endTime, durationMinutes, timeZone, repeat } = combineDates(
    listDetailStatements(passage),
    () => true,
  );
  const isDayRange = ownWhen.lastDay !== undefined && !ownWhen.repeat && !repeat?.weekdays.length;
  const details =
    time && !ownWhen.time && !isDayRange ? { time, endTime, durationMinutes, timeZone, repeat } : {};
  return applyImpliedPeriod({ ...details, ...ownWhen }, title);
}

function readOwnLocation({ tokens, fields }: Statement): string {
  const places = listPlaces(listNounPhrases(tokens));
  return fields.location ?? places.map(({ text }) => text).join(", ");
}

/** On a card, a name on a line of its own under the date is the venue, unless it is the signature. */
function isVenueName({ tokens, text, rawText }: Statement, { document }: Passage): boolean {
  const isName = tokens.every(
    (token) => token.role === "content" && isCapitalized(token) && !token.endsPhrase,
  );
  const isSignature =
    document.senderName.includes(text) ||
    tokens.some(({ tags }) => tags.has("LastName") || tags.has("Honorific"));
  return (
    isName &&
    tokens.length > 1 &&
    !isSignature &&
    !namesEvent(rawText) &&
    !STARTS_WITH_TASK_VERB.test(text) &&
    !tokens[0]?.tags.has("Verb")
  );
}

export function findLocation(passage: Passage): string | null {
  const { statement, before, document } = passage;
  const details = listDetailStatements(passage);
  const isAboutOtherDay = ({ paragraphIndex }: Statement) =>
    paragraphIndex !== statement.paragraphIndex &&
    document.statements.some((other) => other.paragraphIndex === paragraphIndex && other.tokens.some(hasDay));
  const introduction = before.slice(0, 2).filter((each) => !isFragment(each) && !isAboutOtherDay(each));
  const undatedTokens = statement.tokens.filter(({ date }) => !date);
  const candidates = [
    readOwnLocation(statement),
    ...[...details, ...before.slice(0, 1)].map(({ fields }) => fields.location),
    ...details.map((each) => (isPlaceLine(each.tokens) ? each.text : readOwnLocation(each))),
    ...introduction.map(readOwnLocation),
    ...(isFragment(statement) ? details.filter((each) => isVenueName(each, passage)) : []).map(
      ({ text }) => text,
    ),
    isPlaceLine(undatedTokens) ? joinTokens(undatedTokens) : "",
  ];
  const location = candidates.find(Boolean);
  const owner = document.senderName && SENDERS_HOME.test(location ?? "") ? `${document.senderName}'s ` : "";
  return location ? capitalize(`${owner}${location}`.slice(0, MAX_TITLE_LENGTH)) : null;
}
