import { pattern, tagWords, toAlternation } from "../../text";
import { namesProduct, STARTS_WITH_TASK_VERB } from "../../vocabulary";
import { getRight } from "../layout/bounds";
import { mergeSegments, type Segment } from "../layout/segments";

/** OCR reads a checkbox or a round bullet as a symbol, or as a letter of similar shape. */
const BULLET = /^(?:[^\p{L}\p{N}]+|[oO0DQxXvV] (?=\S)|\[[ xX]?\])+/u;
const ITEM_NUMBER = /^\W*\d{1,2} ?[.):](?!\d)/;
const CONNECTOR = toAlternation("the, and, or, for, to, of, with, from, at, by, about");
const UNFINISHED_PHRASE = pattern`(?:[,&+]|\b(?:${CONNECTOR}|an?|my|our|his|her))$`;
const STARTS_WITH_CONNECTOR = pattern`^(?:\(|(?:${CONNECTOR}|before|after|on|in)\b)`;
/** In line heights. */
const MIN_HANGING_INDENT = 0.7;
/** A line that reaches this fraction of the list's width may have wrapped. */
const MIN_WRAPPED_WIDTH_RATIO = 0.8;

export function hasListMarker(text: string): boolean {
  return BULLET.test(text) || ITEM_NUMBER.test(text);
}

export function startsWithVerb(text: string): boolean {
  return (
    STARTS_WITH_TASK_VERB.test(text) ||
    (text.includes(" ") && tagWords(text)[0]?.tags.has("Infinitive") === true)
  );
}

/** In a numbered list, a leading number is a marker even where OCR lost its period. */
export function removeMarker(text: string, isNumberedList: boolean): string {
  return text
    .replace(isNumberedList ? /^\W*\d{1,2}\b[ .):]*/ : ITEM_NUMBER, "")
    .replace(BULLET, "")
    .trim();
}

export function isNumbered(lines: Segment[]): boolean {
  return lines.filter(({ text }) => ITEM_NUMBER.test(text)).length >= Math.max(2, lines.length / 3);
}

function continuesItem(previous: Segment, line: Segment, listBounds: Segment): boolean {
  if (ITEM_NUMBER.test(line.text) || /^[-•·*]/.test(line.text) || previous.text.endsWith(":")) return false;
  if (UNFINISHED_PHRASE.test(previous.text) || STARTS_WITH_CONNECTOR.test(line.text)) return true;
  const isIndented = line.x - previous.x > MIN_HANGING_INDENT * line.height;
  const isFull = getRight(previous) - listBounds.x > MIN_WRAPPED_WIDTH_RATIO * listBounds.width;
  return (
    isIndented &&
    isFull &&
    !hasListMarker(line.text) &&
    !startsWithVerb(line.text) &&
    !namesProduct(line.text)
  );
}

/** Merges each item that runs over several of `lines`, which are in order from the top. */
export function joinWrappedItems(lines: Segment[]): Segment[] {
  const listBounds = mergeSegments(lines);
  const items: Segment[][] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    if (previous && continuesItem(previous, line, listBounds)) items.at(-1)?.push(line);
    else items.push([line]);
  });
  return items.map(mergeSegments);
}
