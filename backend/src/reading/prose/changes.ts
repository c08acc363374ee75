import { pattern, toAlternation } from "../text";
import { getPrecedingWords, type Token } from "./tokens";
import { EVENT_NOUNS } from "./vocabulary";

const CHANGE_CUE = pattern`\b${toAlternation(`
  moved?, moves, moving, reschedul(?:ed|ing), postponed?, postponing, changed, pushed, pushing, switched, shifted,
  bumped, delayed, relocated, instead, rather than, (?:is|are|will) now, now (?:starts|begins|at|on), originally,
  new (?:date|time|location)`)}\b`;

const CANCELLATION_CUE = pattern`\b${toAlternation(`
  cancell?ed, cancell?ing, (?:have|has|had|need|decided) to cancel, called off, rained out, is off,
  (?:will not|won't|not) (?:be held|be meeting|meet|take place|happen|happening|go ahead|going ahead),
  no (?:(?!school)\\w+ )?(?:${[...EVENT_NOUNS].join("|")})(?:e?s)?`)}\b`;

const NEW_DATE_CUE = pattern`\b(?:to|until|now(?: \w+){0,3}|rescheduled for|new \w+(?: \w+){0,3}|will(?: \w+){1,3})$`;
const OLD_DATE_CUE = pattern`\b(?:from|instead of|rather than|not|was|original\w*|previous\w*|usual|old)(?: \w+)?(?: for| on| at)?$`;

export function isChange(text: string): boolean {
  return CHANGE_CUE.test(text);
}

export function isCancellation(text: string): boolean {
  return CANCELLATION_CUE.test(text);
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
