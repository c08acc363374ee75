import { toAlternation } from "../text";

export const DEFINITE_DETERMINER = toAlternation("the, my, our");
export const THIRD_PERSON_PRONOUN = toAlternation("he, she, they");
export const QUESTION_WORD = toAlternation("what, when, where, who, whose, which, how, why");
/** After these, a name is an object: "read with Sam". */
export const WORD_BEFORE_OBJECT = toAlternation(
  "about, and, for, from, meet, off, see, take, to, up, visit, with",
);
/** The second word of "turn in" or "put away". */
export const VERB_PARTICLES = "in, out, up, off, back, away";
