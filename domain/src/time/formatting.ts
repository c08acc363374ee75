import { formatCount } from "../text";
import { addDays, countDaysBetween, DAY_MS, getWeekday, HOUR_MS, isDay, MINUTE_MS, type Day } from "./days";
import { memoize } from "./memoize";
import { getDayOf, getWallTime } from "./wallClock";

/** The family's settings that decide how dates and times are written. A Family is one. */
export interface RegionalSettings {
  timeZone: string;
  locale: string;
}

const DAY_STYLES = {
  short: { weekday: "short", month: "short", day: "numeric" },
  long: { weekday: "long", month: "long", day: "numeric" },
  withYear: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
  monthAndDay: { month: "long", day: "numeric" },
  monthAndYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  narrowWeekday: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

// Hermes has no Intl.Locale week data. The regions are those of CLDR's firstDay table.
const SUNDAY_FIRST_REGIONS = new Set(
  "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW".split(
    " ",
  ),
);
const SATURDAY_FIRST_REGIONS = new Set("AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY".split(" "));

// Constructing a formatter costs far more than using one, and lists format hundreds of values.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

export function getDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

// A calendar labels every cell and tile with its day, and Intl is slow even with a cached formatter.
const getCachedDayText = memoize((day: Day, locale: string, style: DayStyle) =>
  getDateFormatter(locale, { ...DAY_STYLES[style], timeZone: "UTC" }).format(Date.parse(day)),
);

export function formatDay(day: Day, locale: string, style: DayStyle = "short"): string {
  return getCachedDayText(day, locale, style);
}

const formatWallTime = memoize((wallTime: string, locale: string) =>
  getDateFormatter(locale, { hour: "numeric", minute: "2-digit", timeZone: "UTC" })
    .format(Date.parse(`2000-01-01T${wallTime}Z`))
    .replace(/\s/g, " "),
);

export function formatTime(instant: string, { locale, timeZone }: RegionalSettings): string {
  return formatWallTime(getWallTime(instant, timeZone), locale);
}

export function uses24HourClock(locale: string): boolean {
  return formatWallTime("13:00", locale).includes("13");
}

/** Returns "Today", "Tomorrow", "Yesterday" or a short date, with the year if it is not the current one. */
export function formatRelativeDay(day: Day, today: Day, locale: string): string {
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, day)] ??
    formatDay(day, locale, isCurrentYear ? "short" : "withYear")
  );
}

/** Returns "Tomorrow" for a day, and "Fri, Mar 12 · 3:00 PM" for an instant. */
export function formatDayOrInstant(dayOrInstant: string, today: Day, regional: RegionalSettings): string {
  const dayText = formatRelativeDay(getDayOf(dayOrInstant, regional.timeZone), today, regional.locale);
  return isDay(dayOrInstant) ? dayText : `${dayText} · ${formatTime(dayOrInstant, regional)}`;
}

export function formatElapsed(instant: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return "just now";
  if (elapsedMs < HOUR_MS) return `${formatCount(Math.floor(elapsedMs / MINUTE_MS), "minute")} ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), "hour")} ago`;
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), "day")} ago`;
}

/** Returns the ISO weekday on which the week starts in `locale`. */
export function getFirstWeekday(locale: string): number {
  const region = locale.split("-").find((subtag) => /^[A-Z]{2}$/.test(subtag)) ?? "";
  if (SUNDAY_FIRST_REGIONS.has(region)) return 7;
  return SATURDAY_FIRST_REGIONS.has(region) ? 6 : 1;
}

export function getWeekStart(day: Day, locale: string): Day {
  return addDays(day, -((getWeekday(day) - getFirstWeekday(locale) + 7) % 7));
}
