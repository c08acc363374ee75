import { createWordSet, hasWord } from "../text";
import {
  ACTION_VERBS,
  isEventNoun,
  PAPERWORK_NOUNS,
  PAYMENT_NOUNS,
  PLACE_NOUNS,
  SCHEDULING_VERBS,
} from "../vocabulary";
import type { Token } from "./tokens";

const FUNCTION_TAGS = [
  "Determiner",
  "Preposition",
  "Conjunction",
  "Pronoun",
  "QuestionWord",
  "Negative",
  "Condition",
];
const FUNCTION_WORDS = createWordSet(`
  my, our, your, his, her, their, its, all, any, both, each, please, due, payable, there, there's, here, here's,
  just, also, now, still, again, only, upcoming, next, following, hi, hey, hello, dear, yes, ok, okay, sure,
  itself, instead, so, then, almost, maybe, too, vs, versus, against, behind, near, @`);
const INTERJECTIONS = createWordSet("great, perfect, lovely, wonderful, sorry, thanks, congratulations");
const ADVERBIAL_IDIOMS = createWordSet("of course, at least, as usual, as always, for sure");
const LIGHT_VERBS = createWordSet("has, have, having, hosting, holding, need, needs, works, sounds");
const WORDS_BEFORE_VERB = createWordSet(
  "please, we, i, you, they, will, we'll, i'll, let's, must, should, can, not",
);
const WORDS_BEFORE_NOUN = createWordSet("a, an, the, my, our, your, his, their, no, annual");
/** As in "this year's fair", where it is a determiner. */
const PERIOD_POSSESSIVE = /^(?:week|weekend|month|term|semester|season|year)'s$/;
const INDEFINITE_PRONOUN = /^(?:any|every|some)(?:body|one|thing)(?:'s)?$/;
const PERSONAL_PRONOUN = /^(?:i|we|you|he|she|it|they|me|us|him|them)(?:'|$)/;

export function isCapitalized({ text }: Token): boolean {
  return /^\p{Lu}/u.test(text);
}

export function isPersonalPronoun({ word }: Token): boolean {
  return PERSONAL_PRONOUN.test(word);
}

export function isFunctionWord({ word, tags }: Pick<Token, "word" | "tags">): boolean {
  return (
    FUNCTION_WORDS.has(word) ||
    INDEFINITE_PRONOUN.test(word) ||
    PERIOD_POSSESSIVE.test(word) ||
    FUNCTION_TAGS.some((tag) => tags.has(tag))
  );
}

export function isAuxiliary({ word, tags }: Pick<Token, "word" | "tags">): boolean {
  return tags.has("Copula") || tags.has("Modal") || LIGHT_VERBS.has(word);
}

/**
 * Whether `following` continues a noun phrase, as after the first word of "Swim practice" or "Book orders are
 * due".
 */
function continuesNounPhrase(following: Token[]): boolean {
  const boundary = following.find((token) => token.date ?? (isFunctionWord(token) || isAuxiliary(token)));
  const startsPredicate = boundary !== undefined && (boundary.word === "due" || isAuxiliary(boundary));
  return (startsPredicate && boundary !== following[0]) || isEventNoun(following[0]?.word ?? "");
}

/** A capital marks a name, except on the first word of a sentence, which needs further evidence. */
function isPartOfName(token: Token, previous: Token | undefined, following: Token[]): boolean {
  const capitalCount = following
    .slice(0, 2)
    .filter((next) => !next.date && isCapitalized(next) && !next.tags.has("Honorific")).length;
  const isHeadword = token.endsPhrase || following.length === 0 || token.tags.has("Gerund");
  return (
    isCapitalized(token) &&
    !token.tags.has("Copula") &&
    (previous !== undefined || capitalCount === 2 || isHeadword)
  );
}

/** The tagger often takes nouns such as "swim", "practice" and "show" for verbs, so their neighbors decide. */
function isVerb(token: Token, preceding: Token[], following: Token[]): boolean {
  const previous = preceding.at(-1);
  const { word, tags } = token;
  const previousWord = previous && !previous.endsPhrase ? previous.word : "";
  if (WORDS_BEFORE_VERB.has(previousWord)) return tags.has("Verb") || ACTION_VERBS.has(word);
  if (WORDS_BEFORE_NOUN.has(previousWord) || isPartOfName(token, previous, following)) return false;
  if (SCHEDULING_VERBS.has(word) || isAuxiliary(token)) return true;
  if (!previous && following[0]?.tags.has("Copula")) return false;
  if (following[0]?.word === "me" && !token.endsPhrase) return true;
  if (previousWord === "to") return tags.has("Verb");

  const followsNoun = previousWord !== "" && previous?.role === "content";
  if (word === "meet") return !followsNoun;
  // An object has no verb of its own, so the "sizes" of "I need jersey sizes" is a noun.
  const governor = preceding.findLast(({ role }) => role !== "content")?.word ?? "";
  if (followsNoun && word.endsWith("s") && (LIGHT_VERBS.has(governor) || ACTION_VERBS.has(governor)))
    return false;
  // A singular noun cannot be the subject of a bare verb, so the "check" of "retainer check" is a noun.
  const isCompoundNoun =
    followsNoun &&
    ([PAPERWORK_NOUNS, PAYMENT_NOUNS, PLACE_NOUNS].some((nouns) => hasWord(nouns, word)) ||
      (tags.has("Infinitive") && !previous.tags.has("Plural")));
  const modifiesNoun = (!followsNoun || tags.has("Gerund")) && continuesNounPhrase(following);
  return tags.has("Verb") && !isEventNoun(word) && !isCompoundNoun && !modifiesNoun;
}

export function getWordRole(token: Token, preceding: Token[], following: Token[]): Token["role"] {
  if (token.date) return "date";
  const previous = preceding.at(-1);
  const isInsideName =
    previous?.role === "content" &&
    isCapitalized(previous) &&
    !previous.endsPhrase &&
    /^\p{Lu}\p{Ll}/u.test(
      token.word === "of" && !following[0]?.date ? (following[0]?.text ?? "") : token.text,
    );
  if (
    token.word === "&" ||
    token.word.includes("-") ||
    (isInsideName && !FUNCTION_WORDS.has(token.word) && !token.tags.has("Copula"))
  )
    return "content";
  const isAdverb =
    (token.tags.has("Adverb") && token.word.endsWith("ly") && token.word !== "early") ||
    ADVERBIAL_IDIOMS.has(`${previous?.word} ${token.word}`);
  const isInterjection =
    !previous && token.endsPhrase && (token.tags.has("Expression") || INTERJECTIONS.has(token.word));
  if (isFunctionWord(token) || isAdverb || isInterjection) return "function";
  return isVerb(token, preceding, following) ? "verb" : "content";
}
