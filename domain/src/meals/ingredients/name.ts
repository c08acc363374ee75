import { toFoodKey } from "../words";
import { skipMeasurement } from "./splitUnit";
import {
  CONJUNCTIONS,
  LISTED_ADJECTIVES,
  PARTITIVES,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  PREPARED_PRODUCTS,
  PREPOSITIONS,
  REMARK_OPENERS,
  SIZE_WORDS,
} from "./vocabulary";

const toBareWord = (word = "") => word.toLowerCase().replace(/[,;:.]$/, "");

function removeParentheses(text: string): string {
  const result = text.replace(/ ?(?:\([^()]*\)|\[[^[\]]*\])/g, "");
  return result === text ? text : removeParentheses(result);
}

function startsWithPreparedProduct(words: string[]): boolean {
  return [2, 3].some((length) => PREPARED_PRODUCTS.has(toFoodKey(words.slice(0, length).join(" "))));
}

function isLeadingModifier(words: string[], index: number): boolean {
  const word = toBareWord(words[index]);
  if (PREPARATION_WORDS.has(word) || SIZE_WORDS.has(word))
    return !startsWithPreparedProduct(words.slice(index));
  const followsAdverb = PREPARATION_ADVERBS.has(toBareWord(words[index - 1]));
  // As in "extra large", "medium to large" and "3 large or 4 small".
  const qualifiesSize = /^(?:extra|to|\d+)$/.test(word) && SIZE_WORDS.has(toBareWord(words[index + 1]));
  return (
    followsAdverb ||
    qualifiesSize ||
    [PREPARATION_ADVERBS, CONJUNCTIONS, PARTITIVES].some((set) => set.has(word))
  );
}

function startsRemark(words: string[], index: number): boolean {
  const previousWord = words[index - 1];
  if (previousWord === undefined) return false;
  if (/[,;:]$/.test(previousWord)) return !LISTED_ADJECTIVES.has(toBareWord(previousWord));
  const word = toBareWord(words[index]);
  const startsInstruction = PREPARATION_WORDS.has(word) && PREPOSITIONS.has(toBareWord(words[index + 1]));
  // As in "nutmeg freshly ground" and "kale stems removed".
  const isFinalPreparation =
    index === words.length - 2 && (PREPARATION_ADVERBS.has(word) || toBareWord(words.at(-1)) === "removed");
  return startsInstruction || isFinalPreparation || REMARK_OPENERS.has(word) || /^[-–—(+]/.test(word);
}

function isTrailingModifier(word: string): boolean {
  return [PREPARATION_WORDS, PREPARATION_ADVERBS, CONJUNCTIONS].some((set) => set.has(toBareWord(word)));
}

/** Whether `text` says only how to prepare something: "peeled and finely chopped". */
export function isPreparationRemark(text: string): boolean {
  return text.split(" ").every(isTrailingModifier);
}

/** Returns what the shopper buys: `description` without size, preparation and remarks. */
export function extractName(description: string): string {
  const text = removeParentheses(description).trim();
  const words = (skipMeasurement(text) ?? text).split(" ").filter(Boolean);
  const startIndex = words.findIndex((_, index) => !isLeadingModifier(words, index));
  const candidates = words.slice(Math.max(startIndex, 0));
  const remarkIndex = candidates.findIndex((_, index) => startsRemark(candidates, index));
  const nameWords = remarkIndex === -1 ? candidates : candidates.slice(0, remarkIndex);
  while (isTrailingModifier(nameWords.at(-1) ?? "")) nameWords.pop();
  return nameWords.join(" ").replace(/(?<![,;:.* ])[,;:.* ]+$/, "") || description;
}
