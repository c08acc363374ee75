import nlp from "compromise/two";
import { findDatePhrases, type DatePhrase } from "../dates";
import { collapseSpaces, createWordSet, foldText, type ReadingContext } from "../text";
import { ACTION_VERBS, EVENT_NOUNS, hasWord, PLACE_NOUNS, SCHEDULING_VERBS } from "./vocabulary";

/** A word, or a whole date phrase. */
export interface Token {
  text: string;
  /** `text` after `foldText`. */
  word: string;
  /** The spaces and punctuation up to the next token. */
  separator: string;
  endsPhrase: boolean;
  /** compromise's part-of-speech tags. */
  tags: ReadonlySet<string>;
  /** "content" covers the words that can be part of a noun phrase. */
  role: "content" | "verb" | "function" | "date";
  date?: DatePhrase;
}

const DATE_PLACEHOLDER = "xdatex";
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
  my, our, your, his, her, their, its, all, any, each, please, due, there, here, just, also, now, still, again, only,
  upcoming, next, following, hi, hello, dear, vs, versus, against, @`);
const WORDS_BEFORE_VERB = createWordSet(
  "please, we, i, you, they, will, we'll, i'll, let's, must, should, can, not",
);
const WORDS_BEFORE_NOUN = createWordSet("a, an, the, my, our, your, his, their, no, annual");

export function isCapitalized({ text }: Token): boolean {
  return /^\p{Lu}/u.test(text);
}

/** The period of "Elm Dr." ends a phrase, and that of "with Dr. Lee" does not. */
function hasPhrasePunctuation({ separator, word }: Token, previous: Token | undefined): boolean {
  const isStreetAbbreviation = PLACE_NOUNS.has(word) && previous?.role === "content";
  return /[^\s&'"#/.]/.test(separator) || (isStreetAbbreviation && separator.startsWith("."));
}

export function joinTokens(tokens: readonly Token[]): string {
  const parts = tokens.map(({ text, separator }, index) =>
    index < tokens.length - 1 ? text + separator : text,
  );
  return collapseSpaces(parts.join(""));
}

/** The tagger often takes nouns such as "swim", "practice" and "show" for verbs, so their neighbours decide. */
function isVerb(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  const previousWord = previous && !previous.endsPhrase ? previous.word : "";
  if (WORDS_BEFORE_VERB.has(previousWord)) return token.tags.has("Verb") || ACTION_VERBS.has(token.word);
  if (WORDS_BEFORE_NOUN.has(previousWord)) return false;
  if (previous && isCapitalized(token) && !token.tags.has("Copula")) return false;
  if (SCHEDULING_VERBS.has(token.word)) return true;
  if (hasWord(EVENT_NOUNS, token.word)) return false;
  const canModifyNoun = !previous || previous.role === "date" || token.tags.has("Gerund");
  return token.tags.has("Verb") && !(canModifyNoun && hasWord(EVENT_NOUNS, next?.word ?? ""));
}

function getRole(token: Token, previous: Token | undefined, next: Token | undefined): Token["role"] {
  if (token.date) return "date";
  if (token.word === "&" || token.word.includes("-")) return "content";
  if (FUNCTION_WORDS.has(token.word) || FUNCTION_TAGS.some((tag) => token.tags.has(tag))) return "function";
  if (token.tags.has("Adverb") && token.word.endsWith("ly") && !isCapitalized(next ?? token))
    return "function";
  return isVerb(token, previous, next) ? "verb" : "content";
}

/** A date becomes one word, so that the periods of "Sat. Mar. 3, 5 p.m." end a sentence only before a capital. */
function replaceDates(text: string, dates: DatePhrase[]): string {
  const replaced = dates.reduceRight((result, { startIndex, endIndex }) => {
    const rest = result.slice(endIndex);
    const period = text[endIndex - 1] === "." && /^ \p{Lu}/u.test(rest) ? "." : "";
    return `${result.slice(0, startIndex)} ${DATE_PLACEHOLDER}${period}${rest.replace(/^[.,:;!?)]*/, "$& ")}`;
  }, text);
  return collapseSpaces(replaced.replace(/[–—]/g, " – ").replaceAll("( ", "("));
}

/** Splits `text` into sentences of tokens. */
export function tokenizeSentences(text: string, context: ReadingContext): Token[][] {
  const dates = findDatePhrases(text, context);
  return nlp(replaceDates(text, dates)).docs.map((terms) => {
    const tokens: Token[] = [];
    for (const { pre, text: termText, post, tags = new Set<string>() } of terms) {
      const previous = tokens.at(-1);
      if (previous) previous.separator += pre;
      // compromise splits hyphenated words, and adds an empty term for the second half of a contraction.
      if (previous && (termText === "" || previous.separator === "-")) {
        if (termText !== "") previous.text += `-${termText}`;
        previous.word = foldText(previous.text);
        previous.separator = termText === "" ? previous.separator + post : post;
        continue;
      }
      const date = termText.includes(DATE_PLACEHOLDER) ? dates.shift() : undefined;
      const tokenText = date?.text ?? termText;
      tokens.push({
        text: tokenText,
        word: foldText(tokenText),
        separator: post,
        endsPhrase: false,
        tags,
        role: "content",
        date,
      });
    }
    for (const [index, token] of tokens.entries()) {
      token.role = getRole(token, tokens[index - 1], tokens[index + 1]);
      token.endsPhrase = hasPhrasePunctuation(token, tokens[index - 1]);
    }
    return tokens;
  });
}

/** Returns up to `wordCount` words before `token`, in lower case, for matching against cue words. */
export function getPrecedingWords(tokens: readonly Token[], token: Token, wordCount: number): string {
  const precedingTokens = tokens.slice(0, tokens.indexOf(token)).slice(-wordCount);
  const lastDateIndex = precedingTokens.findLastIndex(({ date }) => date);
  return precedingTokens
    .slice(lastDateIndex + 1)
    .map(({ word }) => word)
    .join(" ");
}

/** Splits `tokens` at punctuation and at each token that `isMember` rejects. */
export function splitRuns(tokens: readonly Token[], isMember: (token: Token) => boolean): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (isMember(token)) runs.at(-1)?.push(token);
    if (!isMember(token) || token.endsPhrase) runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}
