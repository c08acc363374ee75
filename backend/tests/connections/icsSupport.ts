import { readCalendars } from "../../src/reading/calendars/readCalendars";
import { buildCalendar } from "./support";

export const WINDOW = { from: "2027-01-01", to: "2028-07-01", timeZone: "America/Chicago" };
export const WEEKLY_LINES = [
  "UID:swim",
  "SUMMARY:Swim",
  "DTSTART;TZID=America/New_York:20270309T160000",
  "RRULE:FREQ=WEEKLY;COUNT=3",
];

export function readFeed(source, options = {}) {
  return readCalendars({
    contents: [{ calendarId: "feed", icsBytes: Buffer.from(source) }],
    window: WINDOW,
    isBusyOnly: false,
    hidesPrivateEvents: false,
    ...options,
  });
}

export const readEvents = (...components) => readFeed(buildCalendar(...components)).events;

export const readStarts = (...components) =>
  readEvents(...components)
    .map(({ start }) => start.replace(":00.000", ""))
    .sort();
