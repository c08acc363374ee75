import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { MEMBER } from "../../clause";
import {
  ANY_LIST_CUE,
  NEED_CUE,
  PURCHASE_CUE,
  REMINDER_CUE,
  SHOPPING_LIST_CUE,
  SHORTAGE_CUE,
  STORE_CUE,
} from "../cues";
import { LEADING_ADD_VERB, LEADING_CONNECTORS, type Wording } from "./wording";

/** "…, we are almost out". */
const TRAILING_SHORTAGE = pattern`\b(?:we are|i am) (?:all |almost )?out(?: of (?:it|them))?$`;
/** "A new item:". */
const ITEM_LABEL = pattern`^(?:an? )?(?:new )?items?\b:?`;
const TRAILING_ADVERB = toAlternation("left, badly, so badly, really badly, soon, asap");
const PURPOSE_WORD = toAlternation("the, my, our, dinner, lunch, breakfast, school");
const EXPLANATION = joinAlternatives(
  pattern`\b(?:we|i) (?:also )?need\b`,
  pattern` ${TRAILING_ADVERB}$`,
  pattern` for (?:${MEMBER}|${PURPOSE_WORD})\b.*`, // "… for the picnic"
  pattern` (?:before|after|when|on (?:the|my|your) way)\b.*`,
);

export const SHOPPING_WORDING: Wording = {
  cues: [SHOPPING_LIST_CUE, ANY_LIST_CUE, TRAILING_SHORTAGE, STORE_CUE],
  affixes: [
    SHORTAGE_CUE,
    REMINDER_CUE,
    LEADING_CONNECTORS,
    LEADING_ADD_VERB,
    ITEM_LABEL,
    PURCHASE_CUE,
    NEED_CUE,
    EXPLANATION,
  ],
};
