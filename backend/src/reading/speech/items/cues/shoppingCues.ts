import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { STORES, THIRD_PERSON_PRONOUN } from "../../../vocabulary";
import { DATE } from "../../clause";
import { ADD_VERB, INTO, OWNER, PEOPLE } from "./sharedPhrases";

const STORE = toAlternation(STORES);
const SHOPPING_WORD = toAlternation("shopping, grocery, groceries, food");
const SHOPPING_LIST_NAME = joinAlternatives(
  pattern`(?:${SHOPPING_WORD}|${STORE}) (?:shopping )?(?:list|cart|order)`, // "grocery list"
  pattern`list (?:for|of) (?:shopping|groceries|things to buy)`,
);

export const SHOPPING_LIST_CUE = joinAlternatives(
  pattern`(?:\bupdate |${INTO})?\b${OWNER}?${SHOPPING_LIST_NAME}\b(?: with\b)?`, // "on my grocery list"
  pattern`${INTO}${OWNER}?(?:groceries|cart|basket)\b`, // "to the cart"
  pattern`${INTO}the shopping$`,
  pattern`^groceries\b(?! ${DATE})`, // "groceries: rice", but not "groceries on Friday"
);

/** A list whose kind is not named. */
export const ANY_LIST_CUE = joinAlternatives(
  // "on the list", "the list should include"
  pattern`${INTO}?\b(?:${OWNER}|(?<=to ))list\b(?: (?:should|needs to) (?:also )?(?:have|include)| needs)?`,
  pattern`\bon there\b(?<=^${ADD_VERB} .*)`, // "put rice on there"
);

const SHORTAGE_SUBJECT = pattern`\b(?:we|i) (?:are |am |have )?`;
const SHORTAGE_MODIFIER = toAlternation(
  "all, almost, nearly, just, totally, completely, also, getting, running, ran, run",
);
const SHORTAGE_STATE = toAlternation(
  "out of(?! town| office| the office), low on, short on, down to (?:the|our|my) last",
);
const CONSUMPTION_VERB = toAlternation("used, finished, ate, drank");
const WHOLE_SUPPLY = toAlternation("the last, the last of the, all the, all of the");
const CONSUMED_SUPPLY = pattern`(?:up |off )?${WHOLE_SUPPLY}|(?:up|off) the`;

export const SHORTAGE_CUE = joinAlternatives(
  pattern`(?:${SHORTAGE_SUBJECT}|^)(?:${SHORTAGE_MODIFIER} )*${SHORTAGE_STATE}\b`, // "we are nearly out of"
  pattern`\b(?:we|i) don't have any\b`,
  pattern`^.{1,20} ${CONSUMPTION_VERB} ${CONSUMED_SUPPLY}\b`, // "Sam ate the last of the"
  pattern`^(?:there is |we have )?no more\b`,
  pattern`\b(?:is|are) (?:almost|all|nearly) (?:gone|out|empty)\b`, // "is all gone"
  pattern`\b(?:is|are) running (?:low|out)\b`,
  pattern`^(?:there is|we have) no(?= .* left$)`, // "there is no rice left"
);

const NEED_SUBJECT = pattern`${PEOPLE}|${THIRD_PERSON_PRONOUN}|the \w+`;
const NEED_MODIFIER = toAlternation("also, really, still, will, are going to");
const NEED_VERB = toAlternation("needs?, could use, could do with");
const NON_PRODUCT_OBJECT = joinAlternatives(
  pattern` (?:to|his|her|their)\b`, // "needs her coat"
  pattern` ${PEOPLE} to\b`, // "need Sam to"
  pattern`(?<=^the .*) \w+ing\b(?! \w+s\b)`, // "the car needs washing", but not "… needs cleaning wipes"
);
/** "We also need", where a product follows. */
export const NEED_CUE = pattern`^(?:${NEED_SUBJECT} )?(?:${NEED_MODIFIER} )*${NEED_VERB}\b(?!${NON_PRODUCT_OBJECT})`;

const TIME_CONJUNCTION = toAlternation("the next time, next time, when, while, if");
/** "From the market". */
export const AT_STORE = pattern`\b(?:at|from) (?:the )?${STORE}\b`;
export const STORE_CUE = joinAlternatives(
  // "next time you go to the store"
  pattern`\b${TIME_CONJUNCTION} (?:\w+ ){1,3}(?:(?:at|to) (?:the )?${STORE}|shopping)\b`,
  AT_STORE,
);

const PURCHASE_VERB = toAlternation("buy, get, grab, pick up, order");
/** "We need to buy". */
export const PURCHASE_CUE = pattern`^(?:${PEOPLE} )?(?:(?:need|have) to |should )?${PURCHASE_VERB}\b`;
