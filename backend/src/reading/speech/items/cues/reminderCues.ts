import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { DATE } from "../../clause";
import { ADD_VERB, CREATION_PREFIX, PEOPLE, WISH_VERB } from "./sharedPhrases";

export const REMIND_VERB = toAlternation("remind, alert, notify, ping, nudge, buzz, bug, nag");
const REMINDER_NOUN = toAlternation("reminders?(?: alert| set| list)?, notification, nudge");
const ALARM_NOUN = toAlternation("alarm(?! code), alert, heads up");
const PROHIBITION = toAlternation("don't, (?:i|we) (?:can't|mustn't|must not), i don't want to");
const REMEMBER_VERB = toAlternation("remember, note to self, make a note");
const SPEAKER_MUST = pattern`(?:i|we) (?:need to|have to|must)`;
/** " to …" or " tomorrow to …" follows. */
const BEFORE_INFINITIVE = pattern`(?= (?:${DATE} )?to\b)`;

export const REMINDER_CUE = joinAlternatives(
  pattern`\b${REMIND_VERB} ${PEOPLE}`, // "nudge Sam"
  pattern`\b${CREATION_PREFIX}${REMINDER_NOUN}\b(?: for ${PEOPLE})?`, // "set a reminder for Sam"
  pattern`\b(?:${ADD_VERB}|send me) (?:an? )?${ALARM_NOUN}\b`, // "set an alarm"
  pattern`^remind\b`,
  pattern`\b(?:i ${WISH_VERB} to )?be reminded(?: of| about)?\b`, // "I want to be reminded of"
  pattern`\b(?:tell me|let me know)${BEFORE_INFINITIVE}`, // "tell me at 5 to"
  pattern`\b${PROHIBITION} (?:let ${PEOPLE} )?(?:forget|miss)\b`, // "don't let me forget"
  pattern`\b(?:i|we) (?:keep forgetting|always forget)(?= to\b)`,
  pattern`\b(?:${SPEAKER_MUST} )?${REMEMBER_VERB}${BEFORE_INFINITIVE}`, // "I must remember to"
  pattern`\bmake sure (?:that )?i\b`,
);
