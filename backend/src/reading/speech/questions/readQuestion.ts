import { pattern } from "../../text";
import { restoreText, type Clause } from "../clause";
import type { Question } from "../intents";
import { findMeal } from "../items/readItems";
import { readReference } from "./readReference";

const FOLLOW_UP = pattern`^(?:what|how) about\b`;

const ASPECT_PHRASES: [NonNullable<Question["aspect"]>, RegExp][] = [
  ["points", pattern`\b(?:points|stars)\b`],
  ["availability", pattern`\b(?:free|busy|available)\b`],
  ["next", pattern`\bnext\b`],
  ["when", pattern`\b(?:when|what (?:time|day|date)|the (?:date|time)|how long)\b`],
  ["where", pattern`\bwhere\b`],
  ["who", pattern`\bwho(?:se)?\b`],
];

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
