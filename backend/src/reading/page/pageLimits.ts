import type { PositionedLine } from "./positionedLine";

// No legible page has more, but a PDF's text layer can, and the time to read it grows with the square of each.
const MAX_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 500;

/** Whether `truncatePage` would drop any text of `lines`. */
export function exceedsPageLimits(lines: PositionedLine[]): boolean {
  return lines.length > MAX_LINE_COUNT || lines.some(({ text }) => text.length > MAX_LINE_LENGTH);
}

export function truncatePage(lines: PositionedLine[]): PositionedLine[] {
  return lines
    .slice(0, MAX_LINE_COUNT)
    .map((line) => ({ ...line, text: line.text.slice(0, MAX_LINE_LENGTH) }));
}
