import { applyImpliedPeriod, mergeWhens, type When } from "../dates";
import { pattern, toAlternation } from "../text";
import { PRELIMINARY_TIME_CUE } from "../vocabulary";
import { hasEventNoun } from "./nounPhrases";
import { listDetailStatements, type Passage } from "./passage";
import { hasDay, isDated, isRangeEnd, type Statement } from "./statements";
import { getPrecedingWords, type Token } from "./tokens";

const CUE_WORD_COUNT = 6;
const START_TIME_CUE = pattern`\b(?:starts?|begins?|kick-?off|for an?|for the)(?: \w+){0,2}$`;
const ENDING_WORD = toAlternation(`
  until, till, ends?, ending, finish\\w*, return\\w*, back, pick-? ?up, wraps? up, over by, done`);
const END_TIME_CUE = pattern`\b${ENDING_WORD}\b`;

function getWhen(tokens: Token[], token: Token): When {
  const when = token.date?.when ?? {};
  const isLastDay = hasDay(token) && isRangeEnd(tokens, token) && token !== tokens.find(({ date }) => date);
  return isLastDay ? { lastDay: when.day, endTime: when.time } : when;
}

/** "Doors open at 6", "be there by 6" and "it closes at 6, so come at 5" state a 6 that is not the start. */
function isPreliminaryTime(tokens: Token[], token: Token, cue: string): boolean {
  const resultIndex = tokens.findLastIndex(({ word }) => word === "so");
  const [reason, result] = [tokens.slice(0, Math.max(0, resultIndex)), tokens.slice(resultIndex)];
  const isReason =
    reason.includes(token) &&
    !reason.some(hasDay) &&
    !hasEventNoun(reason) &&
    result.some(({ date }) => date?.when.time);
  return isReason || PRELIMINARY_TIME_CUE.test(cue) || (!hasDay(token) && /\b(?:by|until|till)$/.test(cue));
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
      else (isPreliminaryTime(tokens, token, cue) ? preliminary : main).push(when);
    }
  }
  return mergeWhens([...main, ...preliminary]);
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
  const { statement, document } = passage;
  const isOnlyDay = !document.statements.some((other) => other !== statement && isDated(other));
  return applyImpliedPeriod({ ...details, ...ownWhen }, isOnlyDay ? `${document.topic} ${title}` : title);
}
