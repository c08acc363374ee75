import { getMatchSpan, type TextSpan } from "./spans";

export const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*/gu;

export interface Word extends TextSpan {
  text: string;
  /** `text` after `foldText`. */
  folded: string;
}

/** Lower-cases `text`, strips accents and straightens apostrophes, for comparison only. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").replaceAll("’", "'").toLowerCase();
}

export function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    ...getMatchSpan(match),
    text: match[0],
    folded: foldText(match[0]),
  }));
}

/** Parses a comma-separated word list. An entry may be several words, and may hold a comma that no space follows. */
export function parseWordList(list: string): string[] {
  return list.split(/,\s/).map((entry) => entry.trim().replace(/\s+/g, " "));
}

export function createWordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.flatMap(parseWordList));
}

/** Also matches the plural of an entry. */
export function hasWord(words: ReadonlySet<string>, word: string): boolean {
  return words.has(word) || words.has(word.replace(/s$/, "")) || words.has(word.replace(/es$/, ""));
}

export function containsWord(text: string, words: ReadonlySet<string>): boolean {
  return splitWords(text).some(({ folded }) => hasWord(words, folded));
}

/** Returns the source of a regex group that matches any entry of the comma-separated `lists`, longest first. */
export function toAlternation(...lists: string[]): string {
  const entries = lists.flatMap(parseWordList).sort((left, right) => right.length - left.length);
  return `(?:${entries.join("|")})`;
}

/** A regex source, or a regex that is embedded as one non-capturing group. */
type PatternPart = string | RegExp;

function toSource(part: PatternPart): string {
  return typeof part === "string" ? part : `(?:${part.source})`;
}

/** A template tag for a case-insensitive regex built from `parts`. Line breaks are ignored. */
export function pattern(strings: TemplateStringsArray, ...parts: PatternPart[]): RegExp {
  return new RegExp(String.raw(strings, ...parts.map(toSource)).replace(/\n\s*/g, ""), "i");
}

/** Returns a case-insensitive regex that matches any of `alternatives`. At one index, the earliest listed wins. */
export function joinAlternatives(...alternatives: PatternPart[]): RegExp {
  return new RegExp(alternatives.map(toSource).join("|"), "i");
}

const globalPatterns = new WeakMap<RegExp, RegExp>();

/** Returns `regex` with the global flag, which `matchAll` and `replaceAll` require. */
export function toGlobal(regex: RegExp): RegExp {
  const globalRegex = globalPatterns.get(regex) ?? new RegExp(regex, `${regex.flags}g`);
  globalPatterns.set(regex, globalRegex);
  return globalRegex;
}
