import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { DATE } from "../../clause";
import { CALENDAR_CUE, REMINDER_CUE } from "../cues";
import { LEADING_CONNECTORS, type Wording } from "./wording";

/** "When it is 5 o'clock". */
const TIME_CONDITION = pattern`\bwhen it is(?= ${DATE})`;
const SET_VERB = toAlternation("set, create, make, send me, give me");
/** The verb that remains once the cue is removed. */
const REQUEST_VERB = joinAlternatives(
  pattern`^(?:add|remember|note to self)\b`,
  pattern`^put(?= .* (?:on|in|to) (?:my|the)$)`, // "put … in my [reminders]"
  pattern`^${SET_VERB}(?: up)?(?: an?)?(?= (?:to|for|about)\b|$)`, // "set up a [reminder] to"
);
const STATEMENT_OPENING = joinAlternatives(
  pattern`^(?:there|it) is\b`,
  pattern`^(?:i|we) (?:have|need)(?: to)?\b`,
);
const LEADING_DETERMINER = pattern`^(?:the|an?|my|our)\b(?!-)`;
const TRAILING_PRONOUN = pattern`\b(?:(?:about|of) (?:it|this)|that)$`;

export const REMINDER_WORDING: Wording = {
  cues: [REMINDER_CUE, CALENDAR_CUE, TIME_CONDITION],
  affixes: [REQUEST_VERB, LEADING_CONNECTORS, STATEMENT_OPENING, LEADING_DETERMINER, TRAILING_PRONOUN],
};
