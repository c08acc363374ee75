// Replaces the iterator of ical.js, which never returns for a rule such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30,
// moves 29 February to 1 March, and implements BYWEEKNO and BYSETPOS only in part.
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@wrenhouse/domain";
import type { Frequency, RecurrenceRule } from "./recurrenceRule";
import { getWeekStartMs, isAtPosition, listRuleDays, WEEK_MS } from "./ruleDays";
import type { StepBudget } from "./stepBudget";
import { floorToUnit, getEpochMs, SECOND_MS, type IcsTime, type WallRange } from "./wallClock";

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
function listTimesOfDay(rule: RecurrenceRule, startMs: number, periodStartMs: number): number[] {
  let timesMs = [0];
  for (const { part, unitMs, parentUnitMs } of TIME_FIELDS) {
    const getField = (wallMs: number) => Math.floor((wallMs - floorToUnit(wallMs, parentUnitMs)) / unitMs);
    const values =
      MAX_PERIOD_MS[rule.frequency] > unitMs
        ? (rule[part] ?? [getField(startMs)])
        : [getField(periodStartMs)].filter((value) => rule[part]?.includes(value) ?? true);
    timesMs = timesMs.flatMap((timeMs) => values.map((value) => timeMs + value * unitMs));
  }
  return timesMs.sort((left, right) => left - right);
}

function listCandidates(daysMs: number[], timesMs: number[]): number[] {
  const candidates: number[] = [];
  for (const dayMs of daysMs) {
    for (const timeMs of timesMs) candidates.push(dayMs + timeMs);
  }
  return candidates;
}

function selectSetPositions({ setPositions }: RecurrenceRule, candidates: number[]): number[] {
  if (!setPositions) return candidates;
  return candidates.filter((_, index) => isAtPosition(setPositions, { index, length: candidates.length }));
}

/** Lists the times in `range` that `rule` generates from `start`. Throws a RangeError past the rule's limits. */
export function expandRule(
  rule: RecurrenceRule,
  start: IcsTime,
  range: WallRange,
  budget: StepBudget,
): IcsTime[] {
  const maxIntervalMs = MAX_PERIOD_MS[rule.frequency] * rule.interval;
  const lastWallMs = Math.min(range.toMs, rule.untilEpochMs + DAY_MS);
  const constantTimesMs =
    MAX_PERIOD_MS[rule.frequency] >= DAY_MS ? listTimesOfDay(rule, start.wallMs, start.wallMs) : undefined;
  const initialStepCount = budget.usedStepCount;
  budget.consumeSteps(constantTimesMs?.length ?? 0);

  const times: IcsTime[] = [];
  let remainingCount = rule.count;
  // Only COUNT depends on the periods before the range.
  let index =
    rule.count === Infinity ? Math.max(0, Math.floor((range.fromMs - start.wallMs) / maxIntervalMs)) : 0;
  while (remainingCount > 0) {
    const period = getPeriod(rule, start.wallMs, index);
    // The start is NaN if INTERVAL leads past the last date that can be represented.
    if (period.fromMs > lastWallMs || Number.isNaN(period.fromMs)) break;
    const daysMs = listRuleDays(rule, period, budget);
    const timesMs = constantTimesMs ?? listTimesOfDay(rule, start.wallMs, period.fromMs);
    budget.consumeSteps(daysMs.length * timesMs.length);
    assertWithinLimit("steps", budget.usedStepCount - initialStepCount, MAX_STEPS_PER_RULE);

    for (const wallMs of selectSetPositions(rule, listCandidates(daysMs, timesMs))) {
      if (wallMs < start.wallMs || remainingCount === 0) continue;
      remainingCount -= 1;
      if (wallMs >= range.fromMs && wallMs < range.toMs) times.push({ ...start, wallMs });
    }
    assertWithinLimit("occurrences", times.length, MAX_OCCURRENCES_PER_RULE);

    // A rule with periods shorter than a day skips the rest of a day that it does not select.
    const skippedMs = daysMs.length > 0 ? 0 : floorToUnit(period.fromMs, DAY_MS) + DAY_MS - period.fromMs;
    index += Math.max(1, Math.ceil(skippedMs / maxIntervalMs));
  }
  return times.filter((time) => getEpochMs(time) <= rule.untilEpochMs);
}
