import fc from "fast-check";
import { DateTime } from "luxon";

export const pickOne = (...values) => fc.constantFrom(...values);

/** A template tag that returns an arbitrary for the text, with a value of each embedded arbitrary. */
export function template(strings, ...arbitraries) {
  return fc.tuple(...arbitraries).map((values) => String.raw({ raw: strings }, ...values));
}

const DAY_FORMATS = [
  "MMMM d",
  "MMM d",
  "MMM. d",
  "d MMMM",
  "EEEE, MMMM d",
  "EEE M/d",
  "M/d/yy",
  "MM/dd/yyyy",
  "MMMM d, yyyy",
  "d MMM yyyy",
  "yyyy-MM-dd",
];
const ORDINAL_DAY_FORMATS = ["MMMM d'#'", "'the' d'# of' MMMM", "EEEE d'#' MMMM"];
const TIME_FORMATS = ["h:mm a", "h:mma", "h.mma", "HH:mm"];
const ORDINAL_SUFFIXES = { one: "st", two: "nd", few: "rd", other: "th" };

/** A local time within 200 days after READING_CONTEXT's, on a quarter hour from 7:00 to 20:45. */
const startTime = fc
  .record({ days: fc.nat(200), minutes: fc.nat(55).map((quarterCount) => quarterCount * 15) })
  .map((offset) =>
    DateTime.fromISO("2027-03-11T07:00", { zone: "America/Chicago", locale: "en-US" }).plus(offset),
  );

const dateFormat = template`${pickOne(...DAY_FORMATS, ...ORDINAL_DAY_FORMATS)}${pickOne(" 'at' ", ", ", " @ ")}${pickOne(...TIME_FORMATS)}`;

/** An instant, and one way to write it. */
export const spelledStart = fc.tuple(startTime, dateFormat).map(([dateTime, format]) => {
  const suffix = ORDINAL_SUFFIXES[new Intl.PluralRules("en", { type: "ordinal" }).select(dateTime.day)];
  return { start: dateTime.toUTC().toISO(), text: dateTime.toFormat(format).replace("#", suffix) };
});

export const IMPOSSIBLE_DATES = [
  ...["February 30", "13/45", "1/1/0001", "12/31/9999", "0/0", "the 99th", "25:61", "at 0", "May 9 to May 2"],
  ...["in 99999 years", "in 9999999999 minutes", "for 99999999999 hours", "for 0 days", "every 0 days"],
  ...["999 weeks from Friday", "the 0th of next month", "December 31, 9999 at midnight", "every 99 years"],
];

/** Ways in which the same text is typed or saved. */
export const RETYPINGS = {
  "upper case": (text) => text.toUpperCase(),
  "lower case": (text) => text.toLowerCase(),
  "extra spaces": (text) => ` ${text.replaceAll(" ", "  ").replaceAll("\n", " \n")} `,
  "no-break spaces": (text) => text.replaceAll(" ", "\u00a0"),
  "zero-width spaces": (text) => text.replaceAll(" ", "\u200b "),
  "CRLF line endings": (text) => `${text}\n`.replaceAll("\n", "\r\n"),
  "curly quotes": (text) => text.replaceAll("'", "’"),
  "decomposed accents": (text) => text.normalize("NFD"),
};

/** Serializes `value` so that letter case and the form of accents do not matter. */
export function toComparable(value) {
  return JSON.stringify(value, null, 1).normalize("NFC").toLowerCase();
}
