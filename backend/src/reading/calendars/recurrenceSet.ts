import { DAY_MS } from "@wrenhouse/domain";
import { expandRule, type WallRange } from "./expandRule";
import type { IcsEvent, ListedTime } from "./icsEvent";
import type { RecurrenceRule } from "./recurrenceRule";
import { floorToUnit, getDateWallMs, getEpochMs, type IcsTime } from "./wallClock";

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

function expandRules(rules: RecurrenceRule[], start: IcsTime, range: WallRange): IcsTime[] {
  return rules.flatMap((rule) => expandRule(rule, start, range));
}

/** Returns the starts of `event` by instance key, before exclusions. Only those from rules are cut to `range`. */
export function listInstanceStarts(event: IcsEvent, range: WallRange): Map<number, ListedTime> {
  const { start, rules, addedTimes } = event;
  // Deleting "this and following" from the first instance leaves an UNTIL before DTSTART.
  const endsBeforeStart = rules.length > 0 && rules.every((rule) => rule.untilEpochMs < getEpochMs(start));
  const times = [
    ...(endsBeforeStart ? [] : [start]),
    ...expandRules(rules, start, range),
    ...addedTimes.map((time) => alignToSeries(time, start)),
  ];
  return new Map(times.map((time) => [getInstanceKey(time, start), time]));
}

export function listExcludedKeys(
  { start, exclusionRules, excludedTimes }: IcsEvent,
  range: WallRange,
): Set<number> {
  const times = [...excludedTimes, ...expandRules(exclusionRules, start, range)];
  return new Set(times.map((time) => getInstanceKey(time, start)));
}
