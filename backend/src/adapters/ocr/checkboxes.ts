// The recognizer has no character for a checkbox, so checkboxes are found in the pixels before each line's text.
import { rotatePoint, type RotatedRect } from "./geometry";
import { createInkMask } from "./inkMask";
import { cropRotatedRect, type Raster } from "./raster";

/** Each line is scaled to this height. The other lengths here are in pixels of that scale. */
const LINE_HEIGHT = 40;
const CROP = { widthBeforeText: 110, width: 170, height: 52 };
const MIN_BOX_SIZE = 14;
const MAX_MARK_WIDTH = 60;
const MIN_MARK_GAP = 3;
/** A row with this fraction of ink is a ruled line. */
const MIN_RULE_COVERAGE = 0.85;
const MIN_BOX_ASPECT_RATIO = 0.75;
/** The part of a box's width and height that its outline never reaches, and a check mark always does. */
const CENTER_FRACTION = 0.45;
const MIN_CHECK_COVERAGE = 0.12;
// The boxes of one list differ by at most these fractions of their size.
const MAX_SIZE_DIFFERENCE = 0.35;
const MAX_COLUMN_OFFSET = 0.8;

/** Pixels from `start` up to, but not including, `end`. */
interface Span {
  start: number;
  end: number;
}

/** `left` and `size` are in pixels of the level page. */
interface Checkbox {
  isFilled: boolean;
  left: number;
  size: number;
}

const getLength = ({ start, end }: Span) => end - start;

/** Returns the leading edge, the center and the trailing edge of `span`. */
function splitSpan({ start, end }: Span): [Span, Span, Span] {
  const margin = Math.round(((end - start) * (1 - CENTER_FRACTION)) / 2);
  return [
    { start, end: start + margin },
    { start: start + margin, end: end - margin },
    { start: end - margin, end },
  ];
}

function getInkCoverage(inkMask: Uint8Array, columns: Span, rows: Span): number {
  let inkCount = 0;
  for (let row = rows.start; row < rows.end; row++) {
    for (let column = columns.start; column < columns.end; column++)
      inkCount += inkMask[row * CROP.width + column] ?? 0;
  }
  return inkCount / (getLength(columns) * getLength(rows));
}

/** Lists the runs of positions below `length` that `hasInk` accepts. A gap under `minGap` does not end a run. */
function listInkSpans(length: number, minGap: number, hasInk: (position: Span) => boolean): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < length; start++) {
    const [position, previous] = [{ start, end: start + 1 }, spans.at(-1)];
    if (!hasInk(position)) continue;
    if (previous && start - previous.end < minGap) previous.end = position.end;
    else spans.push(position);
  }
  return spans;
}

/** The size of a box is that of its left side, because a check mark often runs out at the top right. */
function measureBox(inkMask: Uint8Array, mark: Span): Omit<Checkbox, "left"> | undefined {
  const [leftColumns] = splitSpan(mark);
  const rows = listInkSpans(
    CROP.height,
    MIN_MARK_GAP,
    (row) => getInkCoverage(inkMask, leftColumns, row) > 0,
  ).find(({ start, end }) => start <= CROP.height / 2 && end >= CROP.height / 2);
  const size = rows ? getLength(rows) : 0;
  if (!rows || size < MIN_BOX_SIZE || getLength(mark) < MIN_BOX_ASPECT_RATIO * size) return undefined;

  const [, centerColumns, rightColumns] = splitSpan({
    start: mark.start,
    end: Math.min(mark.end, mark.start + size),
  });
  const [topRows, centerRows, bottomRows] = splitSpan(rows);
  const centerCoverage = getInkCoverage(inkMask, centerColumns, centerRows);
  if (centerCoverage >= MIN_CHECK_COVERAGE) return { isFilled: true, size };
  const isEnclosed =
    [topRows, bottomRows].every((edgeRows) => getInkCoverage(inkMask, centerColumns, edgeRows) > 0) &&
    getInkCoverage(inkMask, { ...rightColumns, end: mark.end }, centerRows) > 0;
  return centerCoverage === 0 && isEnclosed ? { isFilled: false, size } : undefined;
}

/** Lists the columns of each patch of ink, as wide as its center rows: a neighboring line can reach the others. */
function listMarks(inkMask: Uint8Array): Span[] {
  const allRows = { start: 0, end: CROP.height };
  const listColumnSpans = (rows: Span) =>
    listInkSpans(CROP.width, MIN_MARK_GAP, (column) => getInkCoverage(inkMask, column, rows) > 0);
  const strokes = listColumnSpans(splitSpan(allRows)[1]);
  return listColumnSpans(allRows).flatMap((patch) => {
    const ownStrokes = strokes.filter(({ start, end }) => start >= patch.start && end <= patch.end);
    const [first, last] = [ownStrokes[0], ownStrokes.at(-1)];
    return first && last ? { start: first.start, end: last.end } : [];
  });
}

function eraseRuledLines(inkMask: Uint8Array): void {
  const isRule = (row: Span) =>
    getInkCoverage(inkMask, { start: 0, end: CROP.width }, row) >= MIN_RULE_COVERAGE;
  for (const { start, end } of listInkSpans(CROP.height, 1, isRule))
    inkMask.fill(0, start * CROP.width, end * CROP.width);
}

/** Lists what may be checkboxes before the text of `rect`. `tilt` is the page's, in radians. */
export function listCheckboxes(
  page: Raster,
  rect: RotatedRect,
  textStartFraction: number,
  tilt: number,
): Checkbox[] {
  const { center, width, height, angle } = rect;
  const scale = height / LINE_HEIGHT;
  const cropStart = (textStartFraction - 0.5) * width - CROP.widthBeforeText * scale;
  const offset = rotatePoint({ x: cropStart + (CROP.width / 2) * scale, y: 0 }, angle);
  const cropCenter = { x: center.x + offset.x, y: center.y + offset.y };
  const cropRect = { center: cropCenter, width: CROP.width * scale, height: CROP.height * scale, angle };
  const inkMask = createInkMask(cropRotatedRect(page, cropRect, CROP.width, CROP.height));
  eraseRuledLines(inkMask);

  return listMarks(inkMask)
    .filter((mark) => mark.start > 0 && mark.end < CROP.widthBeforeText && getLength(mark) <= MAX_MARK_WIDTH)
    .flatMap((mark) => {
      const box = measureBox(inkMask, mark);
      const left = rotatePoint(center, -tilt).x + cropStart + mark.start * scale;
      return box ? { isFilled: box.isFilled, left, size: box.size * scale } : [];
    });
}

/** A filled box counts only in a column that also has an empty one, because marks on every line are bullets. */
export function hasCheckedBox(lineBoxes: Checkbox[], pageBoxes: Checkbox[]): boolean {
  const sharesColumn = (box: Checkbox, other: Checkbox) =>
    Math.abs(box.size - other.size) <= MAX_SIZE_DIFFERENCE * other.size &&
    Math.abs(box.left - other.left) <= MAX_COLUMN_OFFSET * other.size;
  return (
    lineBoxes.every(({ isFilled }) => isFilled) &&
    lineBoxes.some((box) => pageBoxes.some((other) => !other.isFilled && sharesColumn(box, other)))
  );
}
