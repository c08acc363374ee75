import type { DatePhrase } from "../dates";
import { collapseSpaces } from "../text";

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

export function joinTokens(tokens: readonly Token[]): string {
  const parts = tokens.map(({ text, separator }, index) =>
    index < tokens.length - 1 ? text + separator : text,
  );
  return collapseSpaces(parts.join(""))
    .replaceAll("( ", "(")
    .replace(/\([^)]*$/, "$&)");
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
