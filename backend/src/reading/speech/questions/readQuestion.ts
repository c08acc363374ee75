import { pattern, toAlternation } from "../../text";
import { DATE, MEMBER, removeDetails, restoreText, type Clause } from "../clause";
import { stripCourtesies } from "../cleanUp/courtesies";
import type { Question } from "../intents";
import { findMeal } from "../items/readItems";
import { FACT_NOUN } from "../vocabulary/activities";
import { readReference } from "./readReference";

const QUESTION_WORD = "(?:what|when|where|who|whose|which|how|why)";
const OVERVIEW =
  "(?:schedule|agenda|calendar|plans|events|appointments|chores|tasks|reminders|menu|meal plan|points|(?:shopping |grocery |to[ -]?do )?list)";
const QUESTION_OPENING =
  toAlternation(String.raw`${QUESTION_WORD}(?! an? ), is, are, am, was, does, did, any, anything,
  (?:do|have|will|should|can) (?:i|we|you|they|the kids), (?:has|will) (?:${MEMBER}|anyone|there), can ${MEMBER} (?:have|eat),
  (?:tell|show|read) (?:me|us)(?! to\b), give me (?:the|my|our|a rundown|a list), let me know(?! to\b), hear, see (?:all|every\w*),
  (?:show|read|read out|read back|list|check|open|display|pull up|go over|go through|run through|recite|repeat|review|see|i (?:need|want) to (?:hear|see|check))(?: (?!add|put)\S+){0,3} ${OVERVIEW}, look up, search,
  (?:details|info|information) (?:about|on|of|for), (?:confirm|verify)(?= .* (?:is|are)\b), find(?= .*\b${OVERVIEW}),
  (?:check|see|confirm|find out|know|wonder|forgot|forget) (?:if|whether|${QUESTION_WORD}), i (?:need to know|wonder|forgot|forget|can't remember),
  remind me (?:again )?(?:what|where|who|which|how|when(?!.* to\b)), remind me (?:of )?(?:the|my|our|${MEMBER}'s) (?:\S+ )*(?:${FACT_NOUN}|${OVERVIEW})$`);
const QUESTION = pattern`^${QUESTION_OPENING}\b|^(?:(?:my|our|the|${MEMBER}'s) )?(?:upcoming )?${OVERVIEW}$|\b${QUESTION_WORD}(?: time)? is (?:it|that)$|\bwhat (?:\w+ )?(?:is|are|(?:do )?(?:i|we) have) (?:\w+ )?on (?:my|the|our) ${OVERVIEW}`;
const BARE_LOOKUP = pattern`^(?:the )?\S+ (?:code|password|combination|(?:shoe )?size)$`;
const EMBEDDED_REQUEST = pattern`\bremind (?:me|us) to\b|^(?:how|what) about .+ for (?:breakfast|lunch|dinner)`;
const DATE_AS_SUBJECT = pattern`^${DATE} (?:is|are|was) (?!there|any|we |${MEMBER} )`;
const FOLLOW_UP = pattern`^(?:what|how) about\b`;

const ASPECT_PHRASES: [NonNullable<Question["aspect"]>, RegExp][] = [
  ["points", pattern`\b(?:points|stars)\b`],
  ["availability", pattern`\b(?:free|busy|available)\b`],
  ["next", pattern`\bnext\b`],
  ["when", pattern`\b(?:when|what (?:time|day|date)|the (?:date|time)|how long)\b`],
  ["where", pattern`\bwhere\b`],
  ["who", pattern`\bwho(?:se)?\b`],
];

export function isQuestion({ text }: Clause): boolean {
  const words = stripCourtesies(removeDetails(text));
  return (
    (QUESTION.test(words) || BARE_LOOKUP.test(text)) &&
    !EMBEDDED_REQUEST.test(words) &&
    !DATE_AS_SUBJECT.test(text)
  );
}

export function readQuestion(clause: Clause): Question {
  const { text } = clause;
  return {
    ...readReference(clause),
    aspect: ASPECT_PHRASES.find(([, regex]) => regex.test(text))?.[0],
    meal: findMeal(text),
    isAboutSpeaker: /\b(?:i|my)\b/i.test(text),
    isFollowUp: FOLLOW_UP.test(restoreText(clause)),
  };
}
