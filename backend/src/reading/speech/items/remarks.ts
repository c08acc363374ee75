import { pattern, toAlternation } from "../../text";

const FEELING =
  toAlternation(`believe, hope, wish, feel, feels, feeling, love, hate, miss, can't wait, tired, exhausted,
  glad, dreading, looking forward, don't know, don't want, ready for`);
const PLEASANTRY = toAlternation(
  "thank, (?:see|meet|to|with) you, have a (?:good|nice|great|lovely), happy(?! hour)",
);
const JUDGEMENT = toAlternation(`what a, already, so much, was, were, to (?:rain|snow),
  (?:is|are|am|be|been|being) (?:so|such|really|very|too|only|almost|finally|crazy|nuts|rough|busy|fun|great|awful),
  (?:is|be|been) a (?:long|good|busy|rough|crazy|mess|nightmare)`);

/** Wording that marks a sentence as a remark and not a request. */
export const REMARK_PHRASE = pattern`\b(?:${FEELING}|${PLEASANTRY}|${JUDGEMENT})\b`;
