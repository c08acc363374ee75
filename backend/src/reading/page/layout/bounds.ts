import type { Bounds } from "../positionedLine";

/** Two items share a row if their centers are within this fraction of the smaller height. */
const ROW_TOLERANCE = 0.6;

export const getRight = ({ x, width }: Bounds): number => x + width;
const getBottom = ({ y, height }: Bounds): number => y + height;
export const getCenterX = ({ x, width }: Bounds): number => x + width / 2;
export const getCenterY = ({ y, height }: Bounds): number => y + height / 2;

export function getVerticalGap(upper: Bounds, lower: Bounds): number {
  return lower.y - getBottom(upper);
}

export function overlapsHorizontally(left: Bounds, right: Bounds): boolean {
  return left.x < getRight(right) && right.x < getRight(left);
}

export function sharesRow(left: Bounds, right: Bounds): boolean {
  return (
    Math.abs(getCenterY(left) - getCenterY(right)) <= ROW_TOLERANCE * Math.min(left.height, right.height)
  );
}

export function isAbove(upper: Bounds, lower: Bounds): boolean {
  return getCenterY(upper) < getCenterY(lower) && !sharesRow(upper, lower);
}

/** Returns the length of the shortest line between two rectangles. */
export function getDistance(left: Bounds, right: Bounds): number {
  return Math.hypot(
    Math.max(0, left.x - getRight(right), right.x - getRight(left)),
    Math.max(0, getVerticalGap(left, right), getVerticalGap(right, left)),
  );
}

export function getUnion(items: readonly Bounds[]): Bounds {
  const x = Math.min(...items.map((item) => item.x));
  const y = Math.min(...items.map((item) => item.y));
  return { x, y, width: Math.max(...items.map(getRight)) - x, height: Math.max(...items.map(getBottom)) - y };
}

export function findMinimum<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

export function getMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the nearest of `items` that is above `item` and overlaps it horizontally. */
export function findItemAbove<T extends Bounds>(item: Bounds, items: readonly T[]): T | undefined {
  const candidates = items.filter((other) => isAbove(other, item) && overlapsHorizontally(other, item));
  return findMinimum(candidates, (other) => getVerticalGap(other, item));
}

/**
 * Returns rows from top to bottom, each from left to right. An item is compared with its left neighbor, so
 * that a row may slope, as it does in a photo taken at an angle.
 */
export function groupRows<T extends Bounds>(items: readonly T[]): T[][] {
  const rows: { members: T[]; last: T }[] = [];
  for (const item of items.toSorted((left, right) => left.x - right.x)) {
    const candidates = rows.filter(({ last }) => sharesRow(last, item));
    const row = findMinimum(candidates, ({ last }) => Math.abs(getCenterY(last) - getCenterY(item)));
    if (row) Object.assign(row, { members: [...row.members, item], last: item });
    else rows.push({ members: [item], last: item });
  }
  const getRowCenter = (members: T[]) => getMedian(members.map(getCenterY));
  return rows.map(({ members }) => members).sort((upper, lower) => getRowCenter(upper) - getRowCenter(lower));
}

/** Splits `items` at each vertical gutter. Returns columns from left to right, each from top to bottom. */
export function groupColumns<T extends Bounds>(items: readonly T[]): T[][] {
  const columns: T[][] = [];
  for (const item of items.toSorted((left, right) => left.x - right.x)) {
    const column = columns.at(-1);
    if (column?.some((other) => overlapsHorizontally(other, item))) column.push(item);
    else columns.push([item]);
  }
  return columns.map((column) => groupRows(column).flat());
}

/** Chains each item to the one directly above it, where `continues` accepts them. `first` starts that chain. */
export function groupStacks<T extends Bounds>(
  items: readonly T[],
  continues: (upper: T, lower: T, first: T) => boolean,
): [T, ...T[]][] {
  const stacks: [T, ...T[]][] = [];
  for (const item of groupRows(items).flat()) {
    const upper = findItemAbove(item, items);
    const stack = stacks.find((candidate) => candidate.at(-1) === upper);
    if (upper && stack && continues(upper, item, stack[0])) stack.push(item);
    else stacks.push([item]);
  }
  return stacks;
}
