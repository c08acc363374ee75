import { DAY_MS } from "@wrenhouse/domain";
import { expandRule } from "./expandRule";
import type { IcsEvent, ListedTime } from "./icsEvent";
import type { StepBudget } from "./stepBudget";
import { floorToUnit, getDateWallMs, getEpochMs, type IcsTime, type WallRange } from "./wallClock";

/** Converts an RDATE, EXDATE or RECURRENCE-ID to the value type of `seriesStart`, which publishers often mix up. */
export function alignToSeries(time: ListedTime, seriesStart: IcsTime): ListedTime {
  if (seriesStart.isDate) return { ...seriesStart, wallMs: getDateWallMs(time), duration: time.duration };
  if (!time.isDate) return time;
  const timeOfDayMs = seriesStart.wallMs - floorToUnit(seriesStart.wallMs, DAY_MS);
  return { ...seriesStart, wallMs: time.wallMs + timeOfDayMs };
}

/** Returns a number that is equal for every way of writing one instance of a series, and orders instances. */
export function getInstanceKey(time: IcsTime, seriesStart: IcsTime): number {
  const aligned = alignToSeries(time, seriesStart);
  return aligned.isDate ? aligned.wallMs : getEpochMs(aligned);
}

/** Returns the starts of `event` in `range` by instance key, before exclusions. */
export function listInstanceStarts(
  event: IcsEvent,
  range: WallRange,
  budget: StepBudget,
): Map<number, ListedTime> {
  const { start, rules, addedTimes } = event;
  // Deleting "this and following" from the first instance leaves an UNTIL before DTSTART.
  const endsBeforeStart = rules.length > 0 && rules.every((rule) => rule.untilEpochMs < getEpochMs(start));
  const times = [
    ...(endsBeforeStart ? [] : [start]),
    ...rules.flatMap((rule) => expandRule(rule, start, range, budget)),
    ...addedTimes.map((time) => alignToSeries(time, start)),
  ].filter(({ wallMs, duration }: ListedTime) => wallMs < range.toMs && (duration ?? wallMs >= range.fromMs));
  return new Map(times.map((time) => [getInstanceKey(time, start), time]));
}

export function listExcludedKeys(
  { start, exclusionRules, excludedTimes }: IcsEvent,
  range: WallRange,
  budget: StepBudget,
): Set<number> {
  const times = [
    ...excludedTimes,
    ...exclusionRules.flatMap((rule) => expandRule(rule, start, range, budget)),
  ];
  return new Set(times.map((time) => getInstanceKey(time, start)));
}
