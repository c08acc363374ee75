import { getWallClock, type Day, type Occurrence } from "@wrenhouse/domain";
import { assignLanes } from "./bars";

const DAY_MINUTES = 24 * 60;
/** A shorter occurrence is drawn at this length, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

/** A rectangle in a day's column. `start` and `end` are wall-clock minutes since midnight. */
export interface Block {
  /** More than one if the block stands for occurrences that do not fit side by side. */
  occurrences: [Occurrence, ...Occurrence[]];
  start: number;
  end: number;
  laneIndex: number;
  laneCount: number;
}

/** Returns the wall-clock minute of `instant`, clamped to `day`. */
export function getMinuteOfDay(instant: string, day: Day, timeZone: string): number {
  const wallClock = getWallClock(instant, timeZone);
  if (wallClock.day !== day) return wallClock.day < day ? 0 : DAY_MINUTES;
  return Number(wallClock.time.slice(0, 2)) * 60 + Number(wallClock.time.slice(3));
}

function createBlock(occurrence: Occurrence, day: Day, timeZone: string): Block {
  const start = Math.min(getMinuteOfDay(occurrence.start, day, timeZone), DAY_MINUTES - MIN_BLOCK_MINUTES);
  const end = Math.max(getMinuteOfDay(occurrence.end, day, timeZone), start + MIN_BLOCK_MINUTES);
  return { occurrences: [occurrence], start, end, laneIndex: 0, laneCount: 1 };
}

/** Splits sorted `blocks` into the groups that overlap directly or through each other. */
function groupOverlappingBlocks(blocks: readonly Block[]): Block[][] {
  const groups: Block[][] = [];
  let groupEnd = 0;
  for (const block of blocks) {
    if (block.start >= groupEnd) groups.push([]);
    groups.at(-1)?.push(block);
    groupEnd = Math.max(groupEnd, block.end);
  }
  return groups;
}

function mergeBlocks(left: Block, right: Block): Block {
  return {
    ...left,
    occurrences: [...left.occurrences, ...right.occurrences],
    end: Math.max(left.end, right.end),
  };
}

function layOutGroup(group: readonly Block[], maxLaneCount: number): Block[] {
  const blocks = assignLanes(group);
  const laneCount = Math.min(maxLaneCount, Math.max(...blocks.map((block) => block.laneIndex)) + 1);
  const lastLaneIndex = laneCount - 1;
  const lastLaneBlocks = groupOverlappingBlocks(
    blocks.filter((block) => block.laneIndex >= lastLaneIndex),
  ).map((overlappingBlocks) => ({ ...overlappingBlocks.reduce(mergeBlocks), laneIndex: lastLaneIndex }));
  return [...blocks.filter((block) => block.laneIndex < lastLaneIndex), ...lastLaneBlocks].map((block) => ({
    ...block,
    laneCount,
  }));
}

/** Puts overlapping `occurrences` of `day` side by side. Those beyond `maxLaneCount` merge in the last lane. */
export function layOutBlocks(
  occurrences: readonly Occurrence[],
  day: Day,
  timeZone: string,
  maxLaneCount: number,
): Block[] {
  const blocks = occurrences
    .map((occurrence) => createBlock(occurrence, day, timeZone))
    .sort((left, right) => left.start - right.start || right.end - left.end);
  return groupOverlappingBlocks(blocks).flatMap((group) => layOutGroup(group, maxLaneCount));
}

/** Splits `title` wherever a line can break, because a clipped line hides whatever wraps. */
export function splitTitleLines(title: string): string[] {
  return title.match(/[^\s-]+-?/g) ?? [title];
}
