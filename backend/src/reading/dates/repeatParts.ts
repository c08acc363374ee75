import { createRule, type Frequency } from "@wrenhouse/domain";
import { pattern, toGlobal } from "../text";
import { FULL_OR_SHORT_WEEKDAY, NTH_WEEKDAY, parseWeekOrdinal, toIsoWeekday, WEEKDAY } from "./calendarDays";
import { createPartFinder, type MatchGroups } from "./dateParts";
import type { DayPeriod, When } from "./when";

const ANY_WEEKDAY = pattern`\b${FULL_OR_SHORT_WEEKDAY}s?\b`;
/** The ", Wednesday and Friday" after a first weekday. */
const MORE_WEEKDAYS = pattern`(?:(?:,? and |,? | ?[&/] ?)${ANY_WEEKDAY})*`;
/** "Every other ", "and repeat it each ". */
const EVERY = pattern`\b(?:(?:and )?repeat(?:s|ing)? (?:it )?|of )?(?:every|each) ?(?:(?<interval>other|\d\d?) )?`;

function createRepeat(frequency: Frequency, interval = 1, weekdays: number[] = []): When {
  return { repeat: createRule(frequency, { interval, weekdays: [...new Set(weekdays)].sort() }) };
}

function createDailyRepeat(dayPeriod: DayPeriod): When {
  return { ...createRepeat("daily"), dayPeriod };
}

const MONDAY_TO_FRIDAY = createRepeat("weekly", 1, [1, 2, 3, 4, 5]);

const REPEATS_BY_UNIT: Record<string, When> = {
  weekday: MONDAY_TO_FRIDAY,
  "school day": MONDAY_TO_FRIDAY,
  weekend: createRepeat("weekly", 1, [6]),
  day: createRepeat("daily"),
  week: createRepeat("weekly"),
  fortnight: createRepeat("weekly", 2),
  month: createRepeat("monthly"),
  year: createRepeat("yearly"),
  morning: createDailyRepeat("morning"),
  afternoon: createDailyRepeat("afternoon"),
  evening: createDailyRepeat("evening"),
  night: createDailyRepeat("night"),
};

const REPEATS_BY_ADVERB: Record<string, When> = {
  daily: createRepeat("daily"),
  nightly: createDailyRepeat("night"),
  weekly: createRepeat("weekly"),
  weekdays: MONDAY_TO_FRIDAY,
  biweekly: createRepeat("weekly", 2),
  fortnightly: createRepeat("weekly", 2),
  monthly: createRepeat("monthly"),
  quarterly: createRepeat("monthly", 3),
  yearly: createRepeat("yearly"),
  annually: createRepeat("yearly"),
};

function parseInterval(interval = "1"): number {
  return interval === "other" ? 2 : Math.max(1, Number(interval));
}

function readWeeklyRepeat({ names = "", interval }: MatchGroups): When {
  const weekdays = [...names.matchAll(toGlobal(ANY_WEEKDAY))].map(([name]) => toIsoWeekday(name));
  return createRepeat("weekly", parseInterval(interval), weekdays);
}

export const REPEAT_FINDERS = [
  createPartFinder(
    pattern`\b(?:(?<every>every )|the )?${NTH_WEEKDAY}(?: of (?:the|(?<each>every|each)) month)?\b`,
    ({ every, each, ordinal = "", name = "" }) => {
      if (!every && !each) return null;
      const weekOfMonth = parseWeekOrdinal(ordinal);
      return { repeat: createRule("monthly", { weekdays: [toIsoWeekday(name)], weekOfMonth }) };
    },
  ),
  createPartFinder(pattern`${EVERY}(?<names>${ANY_WEEKDAY}${MORE_WEEKDAYS})`, readWeeklyRepeat),
  createPartFinder(pattern`\b(?<names>${WEEKDAY}s\b${MORE_WEEKDAYS})`, readWeeklyRepeat),
  createPartFinder(
    pattern`(?:${EVERY}|\bonce a )(?:single )?(?<unit>${Object.keys(REPEATS_BY_UNIT).join("|")})s?\b`,
    ({ unit = "", interval }) => {
      const { repeat, ...rest } = REPEATS_BY_UNIT[unit] ?? {};
      return repeat
        ? { ...rest, repeat: { ...repeat, interval: repeat.interval * parseInterval(interval) } }
        : null;
    },
  ),
  createPartFinder(
    pattern`\b(?:repeat(?:s|ing)? )?(?<adverb>${Object.keys(REPEATS_BY_ADVERB).join("|")})\b`,
    ({ adverb = "" }) => REPEATS_BY_ADVERB[adverb] ?? null,
    { isAmbiguous: true },
  ),
];
