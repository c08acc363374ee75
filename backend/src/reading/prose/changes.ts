import { findDatePhrases, mergeWhens, type DatePhrase, type When } from "../dates";
import { pattern, toAlternation, type ReadingContext } from "../text";
import { EVENT_NOUNS } from "../vocabulary";
import { getPrecedingWords, type Token } from "./tokens";

const CHANGE_CUE = pattern`\b${toAlternation(`
  moved?, moves, moving, reschedul(?:ed|ing), postponed?, postponing, changed, pushed, pushing, switched,
  shifted, bumped, delayed, relocated, instead, rather than, (?:is|are|will) now, now (?:starts|begins|at|on),
  originally, new (?:date|time|location), (?:(?:we'll|will) make|making) (?:it|this|that) up`)}\b`;

const OCCURRENCE_VERB = toAlternation("held, hold, run, meet, tak\\w+ place, happen, go\\w* ahead");
const CANCELLATION_CUE = pattern`\b${toAlternation(`
  cancell?ed, cancell?ing, (?:have|has|had|need|decided) to cancel, called off, (?:have|\\w+'ve|been) removed, rained out, is off,
  (?:will not|won't|not) (?:be )?(?:able to )?${OCCURRENCE_VERB}(?:n?ing)?,
  no (?:(?!school)\\w+ )?(?:${[...EVENT_NOUNS].join("|")})(?:e?s)?`)}\b`;

const INTENDED_MOVE = toAlternation(`
  (?:we|i)(?:'ll| will)? (?:need|have|had) to (?:move|reschedule|postpone),
  (?:will|needs to|has to) be rescheduled`);
const MOVE_TARGET = toAlternation(
  "to, until, for, up, back, earlier, later, indoors, inside, outdoors, outside, online",
);
const POSTPONEMENT_CUE = pattern`\bpostponed\b(?! to| until(?! further))|\b${INTENDED_MOVE}\b(?!.* ${MOVE_TARGET}\b)`;

const CONDITION = toAlternation("if, unless, in case of, in the event");
const CONDITION_BEFORE_CUE = pattern`\b${CONDITION}\b`;
const CONDITION_AFTER_CUE = pattern`^ (?:only )?${CONDITION}\b`;

const MOVED_FROM = pattern`${CHANGE_CUE.source}(?<!now)(?: (?!to )\w+){0,2} from$`;
const NEW_DATE_LEAD_IN = toAlternation(`
  to, until, rescheduled for, now(?: \\w+){0,3}, new \\w+(?: \\w+){0,3}, will(?: \\w+){1,3}`);
const NEW_DATE_CUE = pattern`\b${NEW_DATE_LEAD_IN}$`;
const OLD_DATE_LEAD_IN = toAlternation(`
  from, instead of, rather than, not, was, original\\w*, previous\\w*, usual, old`);
const OLD_DATE_CUE = pattern`\b${OLD_DATE_LEAD_IN}(?: \w+)?(?: for| on| at)?$`;

/** False for "cancelled if it rains" and "if it rains, it is cancelled". */
export function hasUnconditionalCue(text: string, cue: RegExp): boolean {
  const match = cue.exec(text);
  return (
    match !== null &&
    !CONDITION_BEFORE_CUE.test(text.slice(0, match.index)) &&
    !CONDITION_AFTER_CUE.test(text.slice(match.index + match[0].length))
  );
}

export function isChange(text: string): boolean {
  return CHANGE_CUE.test(text);
}

export function isCancellation(text: string): boolean {
  return hasUnconditionalCue(text, CANCELLATION_CUE);
}

/** Whether `text` says that an event will move, without saying where to. */
export function isPostponement(text: string): boolean {
  return hasUnconditionalCue(text, POSTPONEMENT_CUE);
}

function readRangeEnds({ text, when }: DatePhrase, context: ReadingContext): [When, When] | undefined {
  const { day, lastDay, time, endTime } = when;
  if (!lastDay) return endTime && !day ? [{ time }, { time: endTime }] : undefined;
  const readWhen = (half: string) => mergeWhens(findDatePhrases(half, context).map((phrase) => phrase.when));
  const splitIndex = text.search(/ to /i);
  const [first, last] = [readWhen(text.slice(0, splitIndex)), readWhen(text.slice(splitIndex))];
  return [first, last.daySource === "date" ? last : { ...last, day: lastDay, daySource: "date" }];
}

/**
 * In "moved from 4 to 5" and "moved from May 3 to May 10", what was read as a range is an old and a new
 * value.
 */
export function splitMovedRange(tokens: Token[], context: ReadingContext): Token[] {
  return tokens.flatMap((token) => {
    const { date } = token;
    const ends = date && MOVED_FROM.test(getPrecedingWords(tokens, token, 4)) && readRangeEnds(date, context);
    if (!ends) return token;
    const [oldWhen, newWhen] = ends;
    return [
      { ...token, date: { ...date, when: oldWhen } },
      { ...token, word: "to", date: undefined },
      { ...token, date: { ...date, when: newWhen } },
    ];
  });
}

/** Lists the date tokens of a change that describe the event as it was before. */
export function listOldDates(tokens: Token[]): Token[] {
  const dateTokens = tokens.filter(({ date }) => date);
  const hasCue = (cue: RegExp) => (token: Token) => cue.test(getPrecedingWords(tokens, token, 5));
  const newIndex = dateTokens.findIndex(hasCue(NEW_DATE_CUE));
  const isTimeRange = ({ date }: Token) => date?.when.endTime !== undefined && date.when.day === undefined;
  return dateTokens.filter(
    (token, index) =>
      index < newIndex || (index > newIndex && hasCue(OLD_DATE_CUE)(token) && !isTimeRange(token)),
  );
}
