import { parseShoppingLine } from "@wrenhouse/domain";
import { createWordSet, foldText, pattern, tagWords } from "../../text";
import {
  COMPOUND_PRODUCTS,
  namesDish,
  namesProduct,
  PRODUCT_FORMS,
  UNCOUNTED_PRODUCTS,
} from "../../vocabulary";

const SEPARATORS = createWordSet("and, also, plus, then, oh, &");
const LINKING_WORDS = createWordSet("of, for, with, in, on, size, number, double, triple, half, kids, the");
const SENTENCE_TAGS = ["Verb", "Pronoun", "Negative", "Date", "Person", "QuestionWord"];
const AMOUNT_START = /^(?:\d+|an?|some|more)$/;
const VAGUE_AMOUNT = pattern`^(?:(?:some|more|the|any|new|another|maybe|like|a few|an?(?= new)|get|buy|grab) )+`;

function endsItem(word: string, nextWord: string): boolean {
  if (LINKING_WORDS.has(word) || COMPOUND_PRODUCTS.has(`${word} ${nextWord}`)) return false;
  if (LINKING_WORDS.has(nextWord) && !["half", "double", "triple"].includes(nextWord)) return false;
  const isUnit = parseShoppingLine(`2 ${word} ${nextWord}`).unit !== null && !namesProduct(word);
  if (/[^su']s$/.test(word)) return !isUnit;
  return UNCOUNTED_PRODUCTS.has(word) && (AMOUNT_START.test(nextWord) || !PRODUCT_FORMS.has(nextWord));
}

/** Splits "milk eggs and 2 pounds of ground beef" into its items. Speech has no commas, so word lists decide. */
export function splitShoppingItems(text: string): string[] {
  const words = text.replace(/[,;]\s*/g, " and ").split(/\s+/);
  const folded = words.map(foldText);
  const items: string[][] = [[]];
  for (const [index, word] of words.entries()) {
    const [previous = "", current = "", next = ""] = [folded[index - 1], folded[index], folded[index + 1]];
    const isSeparator = SEPARATORS.has(current) && !COMPOUND_PRODUCTS.has(`${previous} and ${next}`);
    if (!isSeparator) items.at(-1)?.push(word);
    if (isSeparator || (!SEPARATORS.has(next) && endsItem(current, next))) items.push([]);
  }
  return items.map((item) => item.join(" ").replace(VAGUE_AMOUNT, "")).filter(Boolean);
}

/** "Bread, milk, eggs" has no word of request, and needs none. */
export function isProductList(text: string): boolean {
  if (!namesDish(text) || !splitShoppingItems(text).every(namesProduct)) return false;
  return tagWords(text).every(
    (word) => namesProduct(word.text) || !SENTENCE_TAGS.some((tag) => word.tags.has(tag)),
  );
}
