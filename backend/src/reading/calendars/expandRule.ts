// Replaces the iterator of ical.js, which never returns for a rule such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30,
// moves 29 February to 1 March, and implements BYWEEKNO and BYSETPOS only in part.
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@wrenhouse/domain";
import type { Frequency, RecurrenceRule } from "./recurrenceRule";
import { getWeekStartMs, isAtPosition, isRuleDay, WEEK_MS } from "./ruleDays";
import { floorToUnit, getEpochMs, type IcsTime } from "./wallClock";

const SECOND_MS = 1000;
/** A step is one day or one candidate time that is examined. */
const MAX_STEPS_PER_RULE = 200_000;
const MAX_OCCURRENCES_PER_RULE = 5000;

const MAX_PERIOD_MS: Record<Frequency, number> = {
  YEARLY: 366 * DAY_MS,
  MONTHLY: 31 * DAY_MS,
  WEEKLY: WEEK_MS,
  DAILY: DAY_MS,
  HOURLY: HOUR_MS,
  MINUTELY: MINUTE_MS,
  SECONDLY: SECOND_MS,
};

const TIME_FIELDS = [
  { part: "hours", unitMs: HOUR_MS, parentUnitMs: DAY_MS },
  { part: "minutes", unitMs: MINUTE_MS, parentUnitMs: HOUR_MS },
  { part: "seconds", unitMs: SECOND_MS, parentUnitMs: MINUTE_MS },
] as const;

/** Wall times from `fromMs` up to, but not including, `toMs`. */
export interface WallRange {
  fromMs: number;
  toMs: number;
}

function assertWithinLimit(unit: string, count: number, limit: number): void {
  if (count > limit) throw new RangeError(`Recurrence rule exceeds the limit of ${limit} ${unit}`);
}

/** Returns the year, month, week or shorter period that is `index` intervals after the one of `startMs`. */
function getPeriod(
  { frequency, interval, weekStart }: RecurrenceRule,
  startMs: number,
  index: number,
): WallRange {
  const offset = index * interval;
  if (frequency === "YEARLY" || frequency === "MONTHLY") {
    const getMonthStartMs = (month: number) => new Date(floorToUnit(startMs, DAY_MS)).setUTCMonth(month, 1);
    const monthCount = frequency === "YEARLY" ? 12 : 1;
    const firstMonth = floorToUnit(new Date(startMs).getUTCMonth(), monthCount) + offset * monthCount;
    return { fromMs: getMonthStartMs(firstMonth), toMs: getMonthStartMs(firstMonth + monthCount) };
  }
  const lengthMs = MAX_PERIOD_MS[frequency];
  const firstMs =
    frequency === "WEEKLY" ? getWeekStartMs(startMs, weekStart) : floorToUnit(startMs, lengthMs);
  return { fromMs: firstMs + offset * lengthMs, toMs: firstMs + (offset + 1) * lengthMs };
}

/** A time part multiplies the times of a period that is longer than its unit, and filters any other period. */
function listTimesOfDay(rule: RecurrenceRule, startMs: number, period: WallRange): number[] {
  let timesMs = [0];
  for (const { part, unitMs, parentUnitMs } of TIME_FIELDS) {
    const getField = (wallMs: number) => Math.floor((wallMs - floorToUnit(wallMs, parentUnitMs)) / unitMs);
    const values =
      MAX_PERIOD_MS[rule.frequency] > unitMs
        ? (rule[part] ?? [getField(startMs)])
        : [getField(period.fromMs)].filter((value) => rule[part]?.includes(value) ?? true);
    timesMs = timesMs.flatMap((timeMs) => values.map((value) => timeMs + value * unitMs));
  }
  return timesMs.sort((left, right) => left - right);
}

function listCandidates(rule: RecurrenceRule, startMs: number, period: WallRange): number[] {
  const timesMs = listTimesOfDay(rule, startMs, period);
  const candidates: number[] = [];
  for (let dayMs = floorToUnit(period.fromMs, DAY_MS); dayMs < period.toMs; dayMs += DAY_MS) {
    if (!isRuleDay(rule, dayMs)) continue;
    for (const timeMs of timesMs) candidates.push(dayMs + timeMs);
    assertWithinLimit("candidates", candidates.length, MAX_STEPS_PER_RULE);
  }
  return candidates;
}

function selectSetPositions({ setPositions }: RecurrenceRule, candidates: number[]): number[] {
  if (!setPositions) return candidates;
  return candidates.filter((_, index) => isAtPosition(setPositions, { index, length: candidates.length }));
}

/** Lists the times in `range` that `rule` generates from `start`. Throws a RangeError past the limits. */
export function expandRule(rule: RecurrenceRule, start: IcsTime, range: WallRange): IcsTime[] {
  const maxPeriodMs = MAX_PERIOD_MS[rule.frequency];
  const lastWallMs = Math.min(range.toMs, rule.untilEpochMs + DAY_MS);
  // Only COUNT depends on the periods before the range.
  const periodsBeforeRange = Math.floor((range.fromMs - start.wallMs) / (maxPeriodMs * rule.interval));
  const firstIndex = rule.count === Infinity ? Math.max(0, periodsBeforeRange) : 0;

  const times: IcsTime[] = [];
  let remainingCount = rule.count;
  let stepCount = 0;
  for (let index = firstIndex; remainingCount > 0; index += 1) {
    const period = getPeriod(rule, start.wallMs, index);
    if (period.fromMs > lastWallMs) break;
    const candidates = listCandidates(rule, start.wallMs, period);
    for (const wallMs of selectSetPositions(rule, candidates)) {
      if (wallMs < start.wallMs || remainingCount === 0) continue;
      remainingCount -= 1;
      if (wallMs >= range.fromMs && wallMs < range.toMs) times.push({ ...start, wallMs });
    }
    stepCount += Math.ceil(maxPeriodMs / DAY_MS) + candidates.length;
    assertWithinLimit("steps", stepCount, MAX_STEPS_PER_RULE);
    assertWithinLimit("occurrences", times.length, MAX_OCCURRENCES_PER_RULE);
  }
  return times.filter((time) => getEpochMs(time) <= rule.untilEpochMs);
}
