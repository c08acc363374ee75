import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { MEMBER } from "../../clause";
import { ADD_VERB, WISH_VERB } from "../cues";

/** The words that request one kind of record, and so are no part of its title. */
export interface Wording {
  /** Removed wherever they stand, while the dates are still in the text. */
  cues: RegExp[];
  /** The words around the title. Removed in order once the dates are gone. */
  affixes: RegExp[];
}

const CHORE_OBJECT = toAlternation("the, his, her, their, your, dinner, lunch, bed");
const ADD_VERB_IN_TITLE = joinAlternatives(
  pattern`(?:set|make|write) ${CHORE_OBJECT}`, // "set the table"
  pattern`(?:put|throw)\b.* (?:out|away|back)\b`, // "put the bins out"
  pattern`new\b`, // "new shoes"
  pattern`make sure`,
);
const WISH_TO_ADD = pattern`(?:i|we) ${WISH_VERB}(?: to)? (?=${ADD_VERB})`;
/** "Add", "I want to put". */
export const LEADING_ADD_VERB = pattern`^${WISH_TO_ADD}?(?!${ADD_VERB_IN_TITLE})${ADD_VERB}\b[:,]?`;

const CONNECTOR = toAlternation(
  "to, that, about, of, for, as, towards, regarding, saying, later, each, both, called, titled, named, is, please",
);
/** The words between a cue and the title: the "called" of "add a task called …". */
export const LEADING_CONNECTORS = pattern`^(?:${CONNECTOR}\b ?|[:,;] ?)+`;

/** The "on Sam's" of "on Sam's list". */
export const ONTO_MEMBERS = pattern`\b(?:on ?to|to|on) ${MEMBER}'s`;
