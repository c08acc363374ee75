import { foldText } from "../text";

/** Leaves room for a dropped filler word, or for a word that OCR misread. */
const MIN_SHARED_WORD_RATIO = 0.7;

function listWords(text: string): string[] {
  return foldText(text).match(/\p{L}+/gu) ?? [];
}

/** ":00" is left out, so that "5 pm" agrees with "5:00 pm". */
function listNumbers(text: string): string[] {
  return text.replaceAll(":00", "").match(/\d+/g) ?? [];
}

export type GroundingCheck = (text: string) => boolean;

/** Returns a check that `sourceText` holds every number and most words of a text that the model says it copied. */
export function createGroundingCheck(sourceText: string): GroundingCheck {
  const sourceTokens = new Set([...listWords(sourceText), ...listNumbers(sourceText)]);
  const isInSource = (token: string) => sourceTokens.has(token);
  return (text) => {
    const [words, numbers] = [listWords(text), listNumbers(text)];
    // An empty text claims nothing, but punctuation alone is no quote.
    if (words.length + numbers.length === 0) return text === "";
    const sharedWordCount = words.filter(isInSource).length;
    return sharedWordCount >= MIN_SHARED_WORD_RATIO * words.length && numbers.every(isInSource);
  };
}
