import { pattern, toAlternation } from "../../text";
import type { Rewrite } from "./rewrites";

const FILLER = toAlternation(
  "um+, uh+, uhm, erm, (?<!the )er, eh, ah, hmm+, ugh, (?<!do |so )you know, let me think, basically",
);
const INTERRUPTION = toAlternation(
  "hang on, hold on, one sec, one second, just a sec, just a second, wait a sec",
);
const RESUMPTION = toAlternation("sorry, okay, ok, right, anyway, where was i");
const STUTTERED_PHRASE = toAlternation(
  "the, to, a, an, for, and, at, on, i, we, add, remind me, remind me to, can you",
);

const DISFLUENCY_REWRITES: Rewrite[] = [
  [pattern`(?:, )?\b${FILLER}\b(?!-),?`, " "],
  [/\s+/, " "],
  // "hang on, shoes off please, okay"
  [pattern`\b${INTERRUPTION}\b.{0,60}?(?:[ ,]+${RESUMPTION}\b,?)+`, ""],
  [pattern`\b(${STUTTERED_PHRASE})(?: \1\b)+`, "$1"], // "the the"
];

const CONTRACTION_REWRITES: Rewrite[] = [
  [pattern`\b(what|where|when|who|how|there|that)'?s\b`, "$1 is"],
  [pattern`\b(?:it's|(?<=^|no |actually )its)\b`, "it is"],
  [pattern`\bi'?m\b`, "I am"],
  [pattern`\b(we|they|you|what)'re\b`, "$1 are"],
  [pattern`\b(i|we|they)'ve\b`, "$1 have"],
  [pattern`\b(i|we)'ll\b`, "$1 will"],
  [pattern`\b(i|we)'d\b`, "$1 would"],
  [pattern`\b(?:dont|do not)\b`, "don't"],
  [pattern`\blets\b`, "let's"],
  [pattern`\b(what|where|when|who|how)'d\b`, "$1 did"],
];

/** Before these, "'s" is short for "is". */
const PREDICATE_OPENING = toAlternation(
  "on, at, in, off, out, away, due, going, coming, supposed, tomorrow, today, tonight, allergic, cancell?ed, moved, now",
);

const COLLOQUIAL_REWRITES: Rewrite[] = [
  [pattern`(?:'s| has) (?:gotta|got to)\b`, " has to"],
  [pattern`\b(?:(?:have )?gotta|have got to)\b`, "have to"],
  [pattern`\bgonna\b`, "going to"],
  [pattern`\bwanna\b`, "want to"],
  [pattern`(?:'s| has) got\b`, " has"],
  [pattern`\bhave got\b`, "have"],
  [pattern`'s been\b`, " has been"],
  [pattern`\bboth (?=\S+ and )`, ""],
  [pattern`\bwhereabouts\b`, "where"],
  // "Sam's away", but not "at Grandma's on Friday"
  [pattern`(?<!\b(?:at|to|from) (?:\w+ )?\w+|\blet)'s (?=${PREDICATE_OPENING}\b)`, " is "],
];

export const WORDING_REWRITES: Rewrite[] = [
  ...DISFLUENCY_REWRITES,
  ...CONTRACTION_REWRITES,
  ...COLLOQUIAL_REWRITES,
];
