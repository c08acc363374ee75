import { hasWord, splitWords } from "../text";
import { MESSAGE_WORDS } from "../vocabulary";

export function listKeywords(title: string): string[] {
  const words = splitWords(title).filter(({ folded }) => !hasWord(MESSAGE_WORDS, folded));
  return [...new Set(words.map(({ folded }) => folded.replace(/'?s$/, "")))];
}

/** Returns the share, from 0 to 1, of the shorter list that the other list has too. */
export function measureKeywordOverlap(left: string[], right: string[]): number {
  return (
    left.filter((word) => right.includes(word)).length / Math.max(1, Math.min(left.length, right.length))
  );
}

export function measureTitleOverlap(leftTitle: string, rightTitle: string): number {
  return measureKeywordOverlap(listKeywords(leftTitle), listKeywords(rightTitle));
}
