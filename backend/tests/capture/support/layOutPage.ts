import { readPage } from "../../../src/reading/page";
import { READING_CONTEXT } from "../../reading/support/readingContext";

const BODY_HEIGHT = 20;
const CHARACTER_WIDTH = 10;
const LINE_SPACING = 1.3;

/**
 * Returns the positioned lines of a page drawn as text. Three or more spaces separate cells, an empty row is a gap,
 * and a row that starts with "# " is set twice as large.
 */
export function layOutPage(rows, confidence = 0.99) {
  let y = 0;
  return rows.flatMap((row) => {
    const scale = row.startsWith("# ") ? 2 : 1;
    const top = y;
    y += scale * BODY_HEIGHT * LINE_SPACING;
    return [...row.replace("# ", "").matchAll(/\S+(?: {1,2}\S+)*/g)].map(({ 0: text, index }) => {
      const bounds = {
        x: scale * CHARACTER_WIDTH * index,
        y: top,
        width: scale * CHARACTER_WIDTH * text.length,
        height: scale * BODY_HEIGHT,
      };
      return { text, confidence, ...bounds, sourceBox: bounds };
    });
  });
}

export function readRows(rows, intent = "auto") {
  return readPage(layOutPage(rows), intent, READING_CONTEXT);
}

export function readPayloads(rows, intent = "auto") {
  return readRows(rows, intent).map(({ payload }) => payload);
}
