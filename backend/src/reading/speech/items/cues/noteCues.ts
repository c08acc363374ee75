import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { INTO, OWNER } from "./sharedPhrases";

/** Nouns whose value is worth remembering, as in "the gate code is 1234". */
export const FACT_NOUN =
  toAlternation(`code, passcode, password, pin, combination, combo, number, size, address,
  username, login, plate, blood type, teacher, pediatrician, dose, dosage, name, confirmation, email, id, model`);

/** Follows "don't forget" in "don't forget the gate code is 12", but not in "don't forget to pay". */
const BEFORE_FACT = String.raw`(?= (?:(?!to )\S+ ){1,5}(?:is|are) )`;
const NOTE_VERB = toAlternation("make, take, add, save, create, leave, keep, new");
const NOTE_OPENING = toAlternation(`remember, note, note down, note to self, memo, memori[sz]e,
  ${NOTE_VERB} (?:a )?(?:note|memory), save(?! the date), store this, keep in mind, keep track, for the record,
  for reference, for future reference, for later, fyi, you know, so you know, (?:so )?(?:i|we) don't forget,
  don't forget${BEFORE_FACT}, don't (?:let me )?forget that, (?:write|jot) (?:this |that |it )?down`);
const OPENING_SUFFIX = toAlternation("that, this, of, for me, for later, saying");
const NOTE_CLOSING = joinAlternatives(
  pattern`(?:can you |please )?${toAlternation("remember, save, note, don't forget")} (?:that|this)`,
  pattern`(?:write|jot|note) (?:that|this|it) down`,
  pattern`keep (?:that|this) in mind`,
  pattern`make a note(?: of (?:that|it))?`,
);

export const NOTE_CUE = joinAlternatives(
  pattern`^${NOTE_OPENING}\b(?: ${OPENING_SUFFIX}\b)*[:,]?`, // "make a note that …"
  pattern`\b${NOTE_CLOSING}$`, // "… write that down"
  pattern`${INTO}${OWNER}?(?:notes|memory)\b`, // "in my notes"
);
