import { joinAlternatives, pattern, tagWords, toAlternation } from "../text";
import { STARTS_WITH_TASK_VERB } from "../vocabulary";
import { DATE } from "./clause";
import { stripCourtesies } from "./cleanUp/courtesies";
import type { SmallTalkTopic, SpeechIntent } from "./intents";

const WITHDRAWAL = toAlternation(
  "never ?mind(?: that)?, forget (?:about )?(?:it|that), scratch that, scrap that, don't bother, no thanks, leave it",
);

/** After these, a withdrawal's words are part of a sentence: "don't let me forget it". */
const WORD_BEFORE_VERB = toAlternation("don't, not, me, i, we, will, always, to");
/** Says why the request is no longer needed: "I will call them first", "we already have some". */
const WITHDRAWAL_REASON = pattern`(?:i|we|s?he|they) (?:will(?! need| be| have)|already)\b[^.,!?]*`;
const WITHDRAWAL_SUFFIX = pattern`[ ,.]+(?:thanks|then|sorry|${WITHDRAWAL_REASON})`;
/** Ends a transcript that the speaker gave up on. */
const ENDS_IN_WITHDRAWAL = pattern`(?<!${WORD_BEFORE_VERB} )\b${WITHDRAWAL}${WITHDRAWAL_SUFFIX}?[.!]*$`;

const HELP_REQUEST = joinAlternatives(
  pattern`what (?:else )?(?:can|do) (?:you|i) (?:do|say|ask|help)(?: \w+){0,2}`, // "what can you help me with"
  toAlternation("help, how does this work, how do you work, who are you, what are you, what is your name"),
);
const GREETING = joinAlternatives(
  toAlternation("what is up, what is new, hear me, there"),
  pattern`how (?:are|is|was) (?:you|your|it going|things)\b.*`, // "how was your day"
  pattern`(?:are )?you (?:there|listening|still there)`,
  pattern`is this (?:thing )?(?:on|working)`,
  pattern`testing\b.*`,
);
const CONFIRMATION = joinAlternatives(
  toAlternation("yep, sure, correct, confirm, that is right, that is correct"),
  pattern`(?:confirm|save|do|add) (?:it|that)`,
  pattern`(?:sounds|looks) (?:good|right)`,
);
const DEPARTURE = pattern`(?:i )?(?:have|need) to (?:go|run)(?: now)?`;
/** "Talk to you later", but not "[go] talk to the coach". */
const PARTING_WORDS = pattern`(?:bye|talk|see you)\b(?! to (?!you\b)).*`;
const CLOCK_QUESTION = pattern`what (?:time|day) is it(?: ${DATE})?`;
const DEVICE_VERB = toAlternation(
  "play(?! date), pause, mute, dim, sing, turn on, turn off, turn up, turn down",
);
/** A command for a smart speaker. With a date or a name it may be a plan, so no placeholder may follow. */
const DEVICE_COMMAND = pattern`${DEVICE_VERB}\b(?!.*\blist\b)[^_]*`;
const COMPLETED_STATE = toAlternation("done, off, complete, completed, finished");
const COMPLETION = joinAlternatives(
  pattern`(?:mark|tick|check|cross)\b.* ${COMPLETED_STATE}`, // "mark the dishes done"
  pattern`(?:tick|check|cross) off .*`,
);

/** A whole clause of these forms is never a request, even where it looks like a question or an order. */
const SMALL_TALK_CLAUSES: [SmallTalkTopic, RegExp][] = [
  ["help", pattern`^${HELP_REQUEST}$`],
  ["greeting", pattern`^${GREETING}$`],
  ["farewell", pattern`^${DEPARTURE}(?:,? ${PARTING_WORDS})?$`],
  ["confirmation", pattern`^${CONFIRMATION}$`],
  ["other", pattern`^(?:${CLOCK_QUESTION}|${DEVICE_COMMAND})$`],
  ["completion", pattern`^${COMPLETION}$`],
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

export function findSmallTalk(clauseText: string): SmallTalkTopic | undefined {
  return SMALL_TALK_CLAUSES.find(([, regex]) => regex.test(clauseText))?.[0];
}

/** "Sam made his bed". */
function reportsFinishedChore(transcript: string): boolean {
  const [, verb, next] = tagWords(transcript);
  const isPastChore = verb?.tags.has("PastTense") === true && STARTS_WITH_TASK_VERB.test(verb.root);
  return isPastChore && /^(?:the|his|her|my)$/.test(next?.text ?? "");
}

/** Names the topic of a transcript in which no request was found. */
export function findPleasantry(transcript: string): SmallTalkTopic {
  const topic = PLEASANTRIES.find(([, regex]) => regex.test(transcript))?.[0];
  return topic ?? (reportsFinishedChore(transcript) ? "completion" : "other");
}
