import { pattern, toAlternation } from "../text";
import { DATE } from "./clause";
import { stripCourtesies } from "./cleanUp/courtesies";
import type { SmallTalkTopic, SpeechIntent } from "./intents";

const WITHDRAWAL = toAlternation(
  "never ?mind(?: that)?, forget (?:about )?(?:it|that), scratch that, scrap that, don't bother, no thanks, leave it",
);

/** Ends a transcript that the speaker gave up on. */
const ENDS_IN_WITHDRAWAL = pattern`(?<!(?:don't|not|me|i|we|will|always) )\b${WITHDRAWAL}(?:[ ,]+(?:thanks|then|sorry|i will do it \w+))?[.!]*$`;

/** These are never requests, even where they look like a question or an order. */
export const CONVERSATIONAL_TOPICS: [SmallTalkTopic, RegExp][] = [
  [
    "help",
    pattern`^(?:help|what (?:else )?(?:can|do) (?:you|i) (?:do|say|ask|help)(?: \w+){0,2}|how (?:does this|do you) work|(?:who|what) are you|what is your name)$`,
  ],
  [
    "greeting",
    pattern`^(?:what is (?:up|new)|how (?:are|is|was) (?:you|your|it going|things)\b.*|(?:are you|you) (?:there|listening|still there)|hear me|there|testing\b.*|is this (?:thing )?(?:on|working))$`,
  ],
  [
    "confirmation",
    pattern`^(?:yep|sure|correct|confirm(?: it| that)?|(?:save|do|add) (?:it|that)|that is (?:right|correct)|(?:sounds|looks) (?:good|right))$`,
  ],
  ["other", pattern`^what (?:time|day) is it(?: ${DATE})?$`],
  // Commands for a smart speaker. With a date or a name they may be plans, so no placeholder may follow.
  ["other", pattern`^(?:play(?! date)|pause|mute|dim|sing|turn (?:on|off|up|down))\b(?!.*\blist\b)[^_]*$`],
  [
    "completion",
    pattern`^(?:(?:mark|tick|check|cross)\b.* (?:done|off|complete|completed|finished)|(?:tick|check|cross) off .*)$`,
  ],
];

const PLEASANTRIES: [SmallTalkTopic, RegExp][] = [
  ["thanks", pattern`\b(?:thanks|thank you|cheers|appreciate)\b`],
  ["farewell", pattern`\b(?:bye|goodbye|good ?night|see you|that is all)\b`],
  ["greeting", pattern`^(?:hi|hey|hello|good (?:morning|afternoon|evening))\b`],
  ["confirmation", pattern`^(?:yes|yeah|ok|okay)(?: please)?[.!]?$`],
];

/** "Never mind" alone withdraws the pending drafts. After other words, it withdraws only those words. */
export function readWithdrawal(transcript: string): SpeechIntent | undefined {
  const match = ENDS_IN_WITHDRAWAL.exec(transcript);
  if (!match) return undefined;
  const earlierWords = stripCourtesies(transcript.slice(0, match.index).replace(/\b(?:no|nope|nah)\b/gi, ""));
  return earlierWords === ""
    ? { type: "withdraw", isExplicit: false }
    : { type: "smallTalk", topic: "abandoned" };
}

/** Names the topic of a transcript in which no request was found. */
export function findPleasantry(transcript: string): SmallTalkTopic {
  return PLEASANTRIES.find(([, regex]) => regex.test(transcript))?.[0] ?? "other";
}
