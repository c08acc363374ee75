import { memoize } from "@wrenhouse/domain";
import { stemmer } from "stemmer";
import { foldText, parseWordList, tagWords, WORD_PATTERN, type TaggedWord } from "../../text";
import { SPOKEN_EVENT_NOUN } from "../../vocabulary";
import type { SearchTerm } from "../intents";
import {
  GENERIC_EVENT_WORDS,
  PROPERTY_FORMS,
  UNSEARCHED_WORDS,
  RELATED_WORDS,
  SYNONYM_GROUPS,
} from "./searchWords";

const MAX_TERM_COUNT = 12;
const ANSWER_CATEGORY = /^(?:what|which) (\w+)/i;
const OPTIONAL_TAGS = ["Verb", "Adverb", "Preposition", "Conjunction", "Determiner", "Expression"];

function parseStems(list: string): string[] {
  return parseWordList(list).map(stemmer);
}

const GENERIC_STEMS = new Set(parseStems(GENERIC_EVENT_WORDS));
const FORMS_BY_STEM = new Map(
  Object.entries(PROPERTY_FORMS).flatMap(([words, form]) =>
    parseStems(words).map((stem) => [stem, form] as const),
  ),
);
const ALTERNATIVES_BY_STEM = new Map<string, string[]>();
for (const [words, alternatives] of [
  ...SYNONYM_GROUPS.map((group) => [group, group] as const),
  ...Object.entries(RELATED_WORDS),
]) {
  for (const stem of parseStems(words)) {
    ALTERNATIVES_BY_STEM.set(stem, [...(ALTERNATIVES_BY_STEM.get(stem) ?? []), ...parseStems(alternatives)]);
  }
}

function normalizeSpelling(text: string): string {
  return foldText(text).replace(/\bwi[ -]fi\b/g, "wifi");
}

function listSearchWords(text: string): string[] {
  return (normalizeSpelling(text).match(WORD_PATTERN) ?? []).map((word) => word.replace(/'s$/, ""));
}

/** The word before outweighs the tag: "we meeting" holds a verb, and "the alarm" a noun. */
function isOptional({ text, tags }: TaggedWord, previousWord: string): boolean {
  if (/^(?:i|we|they)$/.test(previousWord)) return true;
  if (/^(?:the|my|our|an?|.*'s)$/.test(previousWord) || SPOKEN_EVENT_NOUN.test(text)) return false;
  return OPTIONAL_TAGS.some((tag) => tags.has(tag));
}

/** Returns the words of a question or an edit that identify a record. */
export function extractSearchTerms(text: string): SearchTerm[] {
  const taggedWords = tagWords(text);
  const optionalWords = taggedWords.filter((word, index) =>
    isOptional(word, taggedWords[index - 1]?.text ?? ""),
  );
  const terms = [...new Set(listSearchWords(text))]
    .filter((word) => !UNSEARCHED_WORDS.has(word) && !GENERIC_STEMS.has(stemmer(word)))
    .slice(0, MAX_TERM_COUNT)
    .map((word) => ({
      stem: stemmer(word),
      isRequired: !optionalWords.some((optional) => optional.text === word),
    }));
  // The noun of "which nuts can't she eat" is the kind of answer, which a note need not name.
  const categoryStem = stemmer(ANSWER_CATEGORY.exec(text)?.[1] ?? "");
  const isOnlyRequiredTerm =
    terms.length > 1 && terms.every(({ stem, isRequired }) => isRequired === (stem === categoryStem));
  return isOnlyRequiredTerm ? terms.map((term) => ({ ...term, isRequired: false })) : terms;
}

/**
 * Scores how well `text` fits `terms`; an exact word counts more than a synonym. Returns 0 if a required term is
 * missing or only the form of a value matches, because a wrong record is worse than none.
 */
function scoreText(terms: readonly SearchTerm[], text: string): number {
  const stems = new Set(listSearchWords(text).map(stemmer));
  let score = 0;
  for (const { stem, isRequired } of terms) {
    if (stems.has(stem)) score += 3;
    else if (ALTERNATIVES_BY_STEM.get(stem)?.some((alternative) => stems.has(alternative))) score += 2;
    else if (isRequired && !FORMS_BY_STEM.get(stem)?.test(text)) return 0;
  }
  return score;
}

/** Matches any text that may hold `stem` or a synonym. A stem's last letter can differ from its word's: "parti". */
function createPrefixPattern(stem: string): RegExp {
  const prefixes = [stem, ...(ALTERNATIVES_BY_STEM.get(stem) ?? [])].map((word) =>
    word.replace(/(?<=..)[ei]$/, ""),
  );
  return new RegExp(prefixes.join("|"));
}

/** Returns `scoreText` for `terms`, with a cheap test that spares most texts the stemming. With no terms, all fit. */
export function createTextScorer(terms: readonly SearchTerm[]): (text: string) => number {
  if (terms.length === 0) return () => 1;
  const prefixPatterns = terms.map(({ stem }) => createPrefixPattern(stem));
  const requiredPatterns = prefixPatterns.filter(
    (_, index) => terms[index]?.isRequired && !FORMS_BY_STEM.has(terms[index].stem),
  );
  function mayFit(text: string): boolean {
    const folded = normalizeSpelling(text);
    const isInText = (prefixPattern: RegExp) => prefixPattern.test(folded);
    return requiredPatterns.every(isInText) && prefixPatterns.some(isInText);
  }
  return memoize((text: string) => (mayFit(text) ? scoreText(terms, text) : 0));
}

/** Returns the `candidates` that share the highest score above 0, in their order. */
export function findBestMatches<T>(candidates: readonly T[], getScore: (candidate: T) => number): T[] {
  const bestScore = candidates.reduce((best, candidate) => Math.max(best, getScore(candidate)), 1);
  return candidates.filter((candidate) => getScore(candidate) === bestScore);
}
