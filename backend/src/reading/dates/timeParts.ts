import { joinAlternatives, pattern, toAlternation } from "../text";
import { COUNTED_NOUN, STREET_TYPES } from "../vocabulary";
import { MONTH, SHORT_WEEKDAY } from "./calendarDays";
import { createPartFinder, type MatchGroups } from "./dateParts";
import type { DayPeriod, When } from "./when";

/** The "Elm Street" of "12 Elm Street". */
const STREET_NAME = pattern`(?:(?!(?:at|on|in|for|to|and|i|we|you|can|will) )\w+ ){1,2}${toAlternation(STREET_TYPES)}`;
/** What continues the number in "5%", "5.25" or "5-year". */
const NUMBER_CONTINUATION = pattern`[\w%/]|[.,:]\d|-[a-z]`;
const NOT_A_QUANTITY = pattern`(?!${NUMBER_CONTINUATION}| (?:${COUNTED_NOUN}|${STREET_NAME})\b)`;
const NUMBER_START = pattern`(?<![\w$£€#/]|\d[.:])`;
const HOUR = pattern`(?<hour>\d{1,2})`;
const MERIDIEM_SPELLING = joinAlternatives(
  pattern` ?[ap](?:\. ?m\b\.?|m\b)`, // " pm", "a.m."
  pattern`(?<=:\d\d|\d[ap]? ?- ?\d\d?)[ap]\b`, // the "p" of "5:30p" and "8-12p"
  pattern`[ap](?= ?- ?[\d:]{1,5}[ap]\b)`, // the "a" of "8a-12p"
);
const MERIDIEM = pattern`(?<meridiem>${MERIDIEM_SPELLING})`;

const ZONES_BY_NAME: Record<string, string> = {
  "e[sd]?t|eastern": "America/New_York",
  "c[sd]?t|central time": "America/Chicago",
  "m[sd]t|mountain time": "America/Denver",
  "p[sd]?t|pacific": "America/Los_Angeles",
  "gmt|utc": "UTC",
  bst: "Europe/London",
  "ces?t": "Europe/Paris",
};

function readClockTime({ hour = "", minute = "0", meridiem }: MatchGroups): When | null {
  const [statedHour, statedMinute] = [Number(hour), Number(minute)];
  if (statedHour > 23 || statedMinute > 59) return null;
  const is24Hour = statedHour > 12 || (!meridiem && hour.startsWith("0"));
  const resolvedHour =
    meridiem && !is24Hour ? (statedHour % 12) + (meridiem.includes("p") ? 12 : 0) : statedHour;
  return { time: { hour: resolvedHour, minute: statedMinute, isExact: is24Hour || meridiem !== undefined } };
}

/** "5pm", "5.30 p.m.". */
const TIME_WITH_MERIDIEM = pattern`${NUMBER_START}${HOUR}(?:[:.]?(?<minute>\d\d))?(?::00)?${MERIDIEM}`;
/** "17:30", "17h30". */
const TIME_WITH_MINUTES = pattern`${NUMBER_START}${HOUR}[:h](?<minute>\d\d)(?::\d\d)?(?:-?ish)?\b`;
/** "5 o'clock", "5ish". */
const FULL_HOUR = pattern`${NUMBER_START}${HOUR}(?: ?o['’ ]?clock|-?ish)\b`;
/** "At 5", "at 530". */
const TIME_AFTER_AT = pattern`(?<=(?:\bat|@) ?)${HOUR}(?:[. ]?(?<minute>[0-5][05]))?${NOT_A_QUANTITY}`;

/**
 * Times that cannot be anything else. They are found before dates, because chrono-node otherwise reads the day of
 * "March 13 - 5 pm" as the start of a time range.
 */
export const CLOCK_TIME_FINDERS = [
  createPartFinder(TIME_WITH_MERIDIEM, readClockTime),
  createPartFinder(TIME_WITH_MINUTES, readClockTime),
  createPartFinder(FULL_HOUR, readClockTime),
  createPartFinder(pattern`\b(?:12 ?)?(?:noon(?:-?ish)?|midday|(?<midnight>midnight))\b`, ({ midnight }) => ({
    // "Friday at midnight" means the end of Friday.
    time: midnight ? { hour: 24, minute: 0, isExact: true } : { hour: 12, minute: 0, isExact: true },
  })),
  createPartFinder(TIME_AFTER_AT, readClockTime),
];

/** After these, "about 6" is an hour. After a noun it is a count: "bananas, about 6". */
const WORD_BEFORE_HOUR = toAlternation(
  "arrive, begin, come, leave, meet, start, by, off, over, there, until, till?",
);
const APPROXIMATION_WORD = toAlternation("about, like, maybe, perhaps, say");
const BARE_HOUR = pattern`${HOUR}(?:\.(?<minute>\d\d))?${NOT_A_QUANTITY}`;

/** Numbers that are hours only if no date has claimed them. */
export const BARE_HOUR_FINDERS = [
  createPartFinder(
    pattern`(?<=\b${WORD_BEFORE_HOUR} ${APPROXIMATION_WORD} |, say )${BARE_HOUR}`,
    readClockTime,
  ),
  // "Maybe 6?"
  createPartFinder(pattern`(?<=\b${APPROXIMATION_WORD} )${BARE_HOUR}(?=\?)`, readClockTime),
  createPartFinder(
    pattern`(?<=\b(?:by|before|after|until|till?|around|at about) )${BARE_HOUR}`,
    readClockTime,
  ),
  createPartFinder(
    pattern`${NUMBER_START}(?<!\b(?:${MONTH}|room|field|grades?,?|ages?,?|gate) )${BARE_HOUR}`,
    readClockTime,
    { isAmbiguous: true },
  ),
];

export const findDurations = createPartFinder(
  pattern`\b(?:for|lasts?|lasting) (?:about )?(?<count>\d{1,4}(?:\.\d\d?)?|an?) ?(?<unit>h(?:ou)?rs?|min(?:ute)?s?)\b`,
  ({ count, unit }) => ({
    durationMinutes: Math.round((Number(count) || 1) * (unit?.startsWith("h") ? 60 : 1)),
  }),
);

export const findDayDurations = createPartFinder(
  pattern`\bfor (?:the next )?(?<count>\d\d?|a) (?<unit>day|week)s?\b(?! (?:from|after|on) )`,
  ({ count, unit }) => ({ durationDays: (Number(count) || 1) * (unit === "week" ? 7 : 1) }),
);

const DAY_PERIOD = "(?<period>morning|afternoon|evening|night)";

export const DAY_PERIOD_FINDERS = [
  createPartFinder(pattern`\b(?:this ${DAY_PERIOD}|tonight|tonite)\b`, ({ period = "night" }, { today }) => ({
    day: today,
    daySource: "relative",
    dayPeriod: period as DayPeriod,
  })),
  createPartFinder(pattern`\b(?:in the|at) ${DAY_PERIOD}s?\b`, ({ period }) => ({
    dayPeriod: period as DayPeriod,
  })),
  // Only directly after a day, since the "night" of "movie night Friday" belongs to the title.
  createPartFinder(
    pattern`(?<=(?:days?|tomorrow|\b${SHORT_WEEKDAY}\.?) )${DAY_PERIOD}s?\b`,
    ({ period }) => ({
      dayPeriod: period as DayPeriod,
    }),
    { isAmbiguous: true },
  ),
];

export const TIME_ZONE_FINDERS = Object.entries(ZONES_BY_NAME).map(([names, timeZone]) =>
  createPartFinder(
    pattern`(?<=(?:\d|\d ?[ap]\.?m\.?|noon) \(?)(?:${names})(?: time)?\b`,
    () => ({ timeZone }),
    { isAmbiguous: true },
  ),
);
