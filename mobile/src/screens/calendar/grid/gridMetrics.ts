import type { DimensionValue } from "react-native";

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
export const GUTTER_WIDTH = 38;

export const GRID_METRICS = {
  day: { hourHeight: 56, maxLaneCount: Infinity },
  week: { hourHeight: 44, maxLaneCount: 2 },
};

export type GridView = keyof typeof GRID_METRICS;

/** Returns the horizontal position of `spanCount` columns from `firstIndex`, out of `columnCount` equal ones. */
export function getColumnSpanStyle(
  firstIndex: number,
  spanCount: number,
  columnCount: number,
): { left: DimensionValue; width: DimensionValue } {
  return { left: `${(firstIndex / columnCount) * 100}%`, width: `${(spanCount / columnCount) * 100}%` };
}

export function formatWallHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}
