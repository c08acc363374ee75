import { joinAlternatives, pattern } from "../../../text";
import { THIRD_PERSON_PRONOUN } from "../../../vocabulary";
import { MEMBER } from "../../clause";
import {
  ANY_LIST_CUE,
  DELEGATION_CUE,
  NOTE_CUE,
  OBLIGATION_CUE,
  PEOPLE,
  REMINDER_CUE,
  TASK_LIST_CUE,
} from "../cues";
import { LEADING_ADD_VERB, LEADING_CONNECTORS, ONTO_MEMBERS, type Wording } from "./wording";

const ASSIGNMENT = joinAlternatives(
  pattern`^give ${PEOPLE}`,
  pattern`^put ${PEOPLE} down`,
  pattern`^give(?= .* to ${PEOPLE}$)`, // "give the dishes to Mia"
  pattern`${ONTO_MEMBERS}$`, // "… on Mia's [list]"
  pattern`^(?:(?:add )?to )?${MEMBER}'s(?= add| ?:)`, // "to Mia's [list] add"
);
const LEADING_OBLIGATION = pattern`^(?:it is )?${OBLIGATION_CUE}`;
/** The "gets" of "Mia gets [5 points] for". */
const REWARD_VERB = pattern`(?:gets?|earns?|have)(?= (?:if|when|for)\b)`;
/** "For Mia:", "Mia can earn". */
const LEADING_ASSIGNEE = pattern`^(?:for |to )?${PEOPLE}[:,]?(?: (?:can|will|both|each))?(?: ${REWARD_VERB})?`;
const REWARD_CONDITION = joinAlternatives(
  pattern`^(?:if|when|once) (?:${THIRD_PERSON_PRONOUN}|${PEOPLE})`, // "if she …"
  pattern`(?:\band )?\b${THIRD_PERSON_PRONOUN} (?:gets?|earns?|can have)$`, // "… she gets [5 points]"
  pattern`(?:\band )?\bgive (?:him|her|them)$`, // "… give her [5 points]"
);
/** "… and assign it to Mia". */
const APPENDED_ASSIGNMENT = pattern`(?:\band )?\b(?:(?:assign(?:ed)?|give)(?: it| that)? to|that is for) ${PEOPLE}`;
const LEADING_ARTICLE = pattern`^(?:the|an?)\b(?!-)`;

export const TASK_WORDING: Wording = {
  cues: [TASK_LIST_CUE, ANY_LIST_CUE, REMINDER_CUE, NOTE_CUE],
  affixes: [
    ASSIGNMENT,
    DELEGATION_CUE,
    LEADING_ADD_VERB,
    LEADING_OBLIGATION,
    LEADING_ASSIGNEE,
    REWARD_CONDITION,
    APPENDED_ASSIGNMENT,
    LEADING_CONNECTORS,
    LEADING_ARTICLE,
  ],
};
