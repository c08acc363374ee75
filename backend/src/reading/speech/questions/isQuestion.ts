import { joinAlternatives, pattern, toAlternation } from "../../text";
import { DEFINITE_DETERMINER, QUESTION_WORD } from "../../vocabulary";
import { DATE, MEMBER, removeDetails, type Clause } from "../clause";
import { stripCourtesies } from "../cleanUp/courtesies";
import { FACT_NOUN } from "../items/cues";

const COLLECTION_NAME = toAlternation(`schedule, agenda, calendar, plans, events, appointments, chores, tasks,
  reminders, menu, meal plan, points, list, shopping list, grocery list, to[ -]?do list`);
const DETERMINER_OR_OWNER = pattern`${DEFINITE_DETERMINER}|${MEMBER}'s`;

const AUXILIARY = toAlternation("do, have, will, should, can");
const SUBJECT = toAlternation("i, we, you, they, the kids");
const DIRECT_QUESTION = joinAlternatives(
  pattern`${QUESTION_WORD}(?! an? )`, // not "what a day"
  toAlternation("is, are, am, was, does, did, any, anything"),
  pattern`${AUXILIARY} ${SUBJECT}`, // "do we"
  pattern`(?:has|will) (?:${MEMBER}|anyone|there)`, // "has Sam"
  pattern`can ${MEMBER} (?:have|eat)`, // not "can Sam sweep"
);

const INQUIRY_VERB = toAlternation("check, see, confirm, find out, know, wonder, forgot, forget");
const INDIRECT_QUESTION = joinAlternatives(
  pattern`${INQUIRY_VERB} (?:if|whether|${QUESTION_WORD})`, // "check whether"
  pattern`i ${toAlternation("need to know, wonder, forgot, forget, can't remember")}`,
  pattern`(?:confirm|verify)(?= .* (?:is|are)\b)`, // "confirm that piano is at 4"
  pattern`(?:give me )?(?:more )?(?:details|info|information) (?:about|on|of|for)`,
  pattern`remind me (?:again )?(?:what|where|who|which|how|when(?!.* to\b))`, // not "remind me when to leave"
  // "remind me of the gate code"
  pattern`remind me (?:of )?${DETERMINER_OR_OWNER} (?:\S+ )*(?:${FACT_NOUN}|${COLLECTION_NAME})$`,
);

const DISPLAY_VERB =
  toAlternation(`show, read, read out, read back, list, check, open, display, pull up, go over,
  go through, run through, recite, repeat, review, see, i (?:need|want) to (?:hear|see|check)`);
const DISPLAY_REQUEST = joinAlternatives(
  pattern`(?:tell|show|read) (?:me|us)(?! to\b)`, // not "tell me to leave"
  pattern`(?!remind)\w+ (?:me|us) (?:of|about|on|in on|through) (?:\S+ ){1,2}${COLLECTION_NAME}`, // "walk me through my list"
  pattern`let me know(?! to\b)`,
  pattern`give me (?:${DEFINITE_DETERMINER}|a rundown|a list)`,
  toAlternation(String.raw`hear, see all, see every\w*, look up, search`),
  pattern`${DISPLAY_VERB}(?: (?!add|put)\S+){0,3} ${COLLECTION_NAME}`, // "pull up the family calendar"
  pattern`find(?= .*\b${COLLECTION_NAME})`,
);

const QUESTION = joinAlternatives(
  pattern`^(?:${DIRECT_QUESTION}|${INDIRECT_QUESTION}|${DISPLAY_REQUEST})\b`,
  pattern`^(?:${DETERMINER_OR_OWNER} )?(?:upcoming )?${COLLECTION_NAME}$`, // "Sam's chores"
  pattern`\b${QUESTION_WORD}(?: time)? is (?:it|that)$`, // "the recital, when is it"
  // "… what else is on my list"
  pattern`(?<!^(?:add|put) .*)\bwhat (?:\w+ ){1,5}on ${DEFINITE_DETERMINER} ${COLLECTION_NAME}`,
);
/** "Wifi password". */
const BARE_LOOKUP = pattern`^(?:the )?\S+ ${toAlternation("code, password, combination, size, shoe size")}$`;
const REQUEST_IN_QUESTION_FORM = joinAlternatives(
  pattern`\bremind (?:me|us) to\b`, // "when it is 5, remind me to leave"
  pattern`^(?:how|what) about .+ for (?:breakfast|lunch|dinner)`,
);
/** "Friday is picture day", but not "Friday is there anything". */
const DATE_AS_SUBJECT = pattern`^${DATE} (?:is|are|was) (?!there|any|we |${MEMBER} )`;

export function isQuestion({ text }: Clause): boolean {
  const words = stripCourtesies(removeDetails(text));
  if (REQUEST_IN_QUESTION_FORM.test(words) || DATE_AS_SUBJECT.test(text)) return false;
  return QUESTION.test(words) || BARE_LOOKUP.test(text);
}
