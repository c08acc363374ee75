import { FULL_OR_SHORT_WEEKDAY } from "../dates/calendarDays";
import type { TextBlock } from "../prose/textBlock";
import { cleanCharacters, cleanLine, joinAlternatives, pattern } from "../text";

// Mail programs wrap plain text at a column in this range.
const MIN_WRAP_COLUMN = 66;
const MAX_WRAP_COLUMN = 80;

const QUOTE_PREFIX = /^[> ]+/;
const LINK_TARGET = /<(https?|mailto|tel):[^<>]*>/g;
const EMPHASIS = /(?<!\S)\*(\w[^*]*)\*/g;
const CELL_SEPARATOR = /\s*[\t|]\s*| {3,}|(?<![.!?:,]) {2}/;
const WIDE_GAP = / {2,}/g;
const DRAWN_SEPARATOR = /[\t|]/;
const SENTENCE_END = /\p{L}{2}[.!?]$/u;
/** In a line that has capitals, few cells start without one. */
const GAP_INSIDE_CELL = /\S {2}(?!vs|at |noon|due|bye|home|away)\p{Ll}/u;
const BULLET_OR_LABEL = /^([-*•] |[A-Z][\w&/ -]{1,20}:(\s|$)|[-_=]{3})/;
const LEADING_NUMBER = /^\d+[.)] /;
const DATE_SHAPE = joinAlternatives(
  pattern`[a-z]{3,9}\.? \d`, // "May 3"
  pattern`\d\d?/`, // "5/3"
  pattern`\d\d?\w{0,2} [a-z]{3}`, // "3rd May"
);
const LEADING_DATE = pattern`^(?:${FULL_OR_SHORT_WEEKDAY}s?\W+)?${DATE_SHAPE}`;

function isRow(line: string): boolean {
  const isProse = SENTENCE_END.test(line) || (/\p{Lu}/u.test(line) && GAP_INSIDE_CELL.test(line));
  return CELL_SEPARATOR.test(line) && !isProse;
}

/** Spaces divide a line into cells only in a table, which has other such lines nearby. Elsewhere they are a slip. */
function collapseStraySpaces(line: string, index: number, lines: string[]): string {
  const isInTable = isRow(line) && lines.slice(Math.max(0, index - 2), index + 3).filter(isRow).length > 1;
  return isInTable || DRAWN_SEPARATOR.test(line) ? line : line.replace(WIDE_GAP, " ");
}

/** Whether `line` continues `previousLines` only because its first word did not fit before the wrap column. */
function isWrappedLine(previousLines: string[], line: string): boolean {
  const [firstLine = "", lastLine = ""] = [previousLines[0], previousLines.at(-1)];
  const startsAlike = [LEADING_NUMBER, LEADING_DATE].some(
    (start) => start.test(firstLine) && start.test(line),
  );
  const isNewItem = startsAlike || BULLET_OR_LABEL.test(line) || lastLine.endsWith(":");
  if (line === "" || isNewItem || CELL_SEPARATOR.test(lastLine)) return false;
  return lastLine.length <= MAX_WRAP_COLUMN && lastLine.length + line.search(/ |$/) >= MIN_WRAP_COLUMN;
}

function unwrapLines(lines: string[]): string[] {
  const groups: string[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && isWrappedLine(group, line)) group.push(line);
    else groups.push([line]);
  }
  return groups.map((group) => group.join(" "));
}

export function parsePlainTextBody(body: string): TextBlock[] {
  const wrappedLines = cleanCharacters(body)
    .replace(/ {4,}/g, "   ")
    .split(/\r\n?|\n/)
    .map((line) => line.replace(QUOTE_PREFIX, "").trim());
  const lines = unwrapLines(wrappedLines.map(collapseStraySpaces));
  return lines.flatMap((markedLine, index) => {
    const line = markedLine.replace(LINK_TARGET, "").replace(EMPHASIS, "$1").trim();
    if (line === "") return [];
    const cells = line.split(CELL_SEPARATOR).filter(Boolean);
    return {
      text: cleanLine(line),
      isAttached: Boolean(lines[index - 1]),
      ...(cells.length > 1 && { cells }),
    };
  });
}
