import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { DATE, MEMBER } from "../../clause";

const PERSON_WORD = toAlternation("me, i, us, we, everyone, everybody, the whole family, all of us");
export const CHILDREN = pattern`\b${toAlternation("the, both, both the, all the")} (?:kids|children)\b`;
const PERSON = pattern`(?:${MEMBER}|${PERSON_WORD}|${CHILDREN})\b(?!')`;
/** Speech has no commas, so a space alone separates two names. */
const PERSON_SEPARATOR = pattern`,? and |, | & | (?=_)`;
/** "Sam, Mia and me". */
export const PEOPLE = pattern`${PERSON}(?:${PERSON_SEPARATOR}${PERSON})*`;

export const ADD_VERB =
  toAlternation(`add, put, put in, put down, set, set up, create, make, mark, mark down, enter,
  insert, include, place, stick, pop, throw, toss, chuck, write, write down, jot, jot down, note down, save, pencil,
  pencil in, log, give me, new`);
export const WISH_VERB = toAlternation("need, want, would like");

const OWNER_WORD = toAlternation("my, the, our, a, his, her, their");
/** The "my " of "my list", or the position after "Sam's ". */
export const OWNER = pattern`${OWNER_WORD} |(?<=${MEMBER}'s )`;

const PLACEMENT_VERB = joinAlternatives(
  toAlternation("is, are, gets?, goes, go, added, put, down"),
  pattern`${toAlternation("needs? to, has to, have to, should, to")} (?:go|be)`,
);
const PLACEMENT_PREPOSITION = toAlternation("on ?to, in ?to, to, on, in, for");
/** The words before a destination: "to ", "needs to go on ". */
export const INTO = pattern`\b(?:${PLACEMENT_VERB} ){0,3}${PLACEMENT_PREPOSITION} `;

const CREATION_VERB = joinAlternatives(
  pattern`(?:${ADD_VERB}|schedule) `,
  pattern`(?:get|send) (?=me |an? )`, // "send me"
  pattern`i (?:am going to |will )?${WISH_VERB} `, // "I will need"
);
const RECORD_ADJECTIVE = toAlternation("new, quick, repeating, recurring, calendar");
/** The words before the noun in "set me a new reminder". Each of them is optional. */
export const CREATION_PREFIX = pattern`${CREATION_VERB}?(?:me )?(?:an? |another |the )?(?:(?:${RECORD_ADJECTIVE}|${DATE}) )*`;

const REQUEST_LEAD_IN = toAlternation("so, and, can you, could you, please");
const OBJECT_PRONOUN = toAlternation("it, that, this, them, those, these, some");
const ADD_PRONOUN = pattern`(?:${ADD_VERB}|schedule) ${OBJECT_PRONOUN}(?: (?:in|on|down))?`;
/** "…, put that on the calendar": the thing itself was named earlier in the clause. */
export const BACK_REFERENCE = pattern`[,;]? ?\b(?:${REQUEST_LEAD_IN} )*${ADD_PRONOUN}(?=$| ${DATE}| for ${MEMBER})`;
