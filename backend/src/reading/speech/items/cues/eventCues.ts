import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { CREATION_PREFIX, INTO, OWNER } from "./sharedPhrases";

const CALENDAR_NAME = pattern`(?:(?:family|work|shared) )?(?:calend[ae]r|diary)`;
const SCHEDULE_VERB = toAlternation("schedule, block, block off, block out, pencil in, save the date");

export const CALENDAR_CUE = joinAlternatives(
  pattern`${INTO}?\b${OWNER}?${CALENDAR_NAME}\b(?: (?:event|entry|with)\b)?`, // "on the family calendar"
  pattern`${INTO}${OWNER}(?:schedule|agenda|planner)\b`, // "in my planner"
  pattern`^${CREATION_PREFIX}(?:event|entry)\b`, // "create an event"
  pattern`^${SCHEDULE_VERB}\b`,
);
