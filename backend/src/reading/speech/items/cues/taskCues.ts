import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { VERB_PARTICLES } from "../../../vocabulary";
import { MEMBER } from "../../clause";
import { ADD_VERB, CREATION_PREFIX, INTO, OWNER, PEOPLE } from "./sharedPhrases";

const HOUSEHOLD_ADJECTIVE = toAlternation("household, domestic, family, house");
const LIST_TYPE = toAlternation("to[ -]?do, task, chore, job, honey[ -]do, errand");
const COMPLETION_VERB = toAlternation("do, get done, accomplish, complete");
const THINGS_TO_DO = pattern`things (?:(?:that )?(?:i|we) (?:need|have) )?to ${COMPLETION_VERB}`;
const TASK_LIST_NAME = joinAlternatives(
  pattern`${LIST_TYPE}s? list`, // "chore list"
  pattern`list of (?:\w+ )?(?:${THINGS_TO_DO}|chores|tasks|to[ -]?do'?s)`, // "list of things I need to do"
);
const TO_DO_WORD = toAlternation("chores?, tasks?, to[ -]?dos?(?= |:|$), job(?! interview| fair)");

export const TASK_LIST_CUE = joinAlternatives(
  pattern`${INTO}?\b${OWNER}?(?:${HOUSEHOLD_ADJECTIVE} )?${TASK_LIST_NAME}\b`, // "on the family chore list"
  pattern`${INTO}${OWNER}?(?:chores|tasks|to[ -]?do'?s?)\b`, // "to Sam's chores"
  pattern`(?:^|\b(?=${ADD_VERB} |an? |another ))${CREATION_PREFIX}${TO_DO_WORD}\b`, // "add a new task"
);

const OBLIGATION_SUBJECT = pattern`\b(?:${PEOPLE}|somebody|someone) `;
const OBLIGATION_MODIFIER = toAlternation("really, still, also, both, each, all, will");
const OBLIGATION_VERB = toAlternation(`needs? to, has to, have to, ought to, should, must, hasn't, haven't,
  (?:is|are|am) supposed to, (?:is|are) in charge of, promised to, offered to, agreed to,
  said s?he(?:'d|'ll| would| will)`);
const OBLIGATION = pattern`(?:${OBLIGATION_MODIFIER} )*${OBLIGATION_VERB}\b(?: really| probably| also)?`;

export const OBLIGATION_CUE = joinAlternatives(
  pattern`(?:${OBLIGATION_SUBJECT}|^)${OBLIGATION}`, // "Sam still has to"
  pattern`${MEMBER}'s (?:job|chore|task|turn)(?: is)?\b`, // "Sam's job is"
);

const PASSIVE_AUXILIARY = pattern`(?:needs?|has|have) to (?:be|get) |needs? (?=\w+ing\b)`;
const VERB_PARTICLE = toAlternation(VERB_PARTICLES);
/** "The porch needs to be swept" or "the porch needs sweeping". Group 1 is the object and group 2 the verb. */
export const PASSIVE_OBLIGATION = pattern`^(.+) ${PASSIVE_AUXILIARY}(\w+(?: ${VERB_PARTICLE}\b)?)`;

export const DELEGATION_CUE = joinAlternatives(
  pattern`^(?:have|make|assign) ${PEOPLE}`, // "have Sam"
  pattern`^(?:tell|ask|get) ${PEOPLE} to\b`, // "ask Sam to"
  pattern`^(?:i|we) (?:need|want) ${PEOPLE} to\b`, // "I need Sam to"
  pattern`^assign\b`,
  pattern`^can ${MEMBER}\b`,
);
