import { addDays, combineDayAndTime, getDayAt, getWeekday, listDays } from "@wrenhouse/domain";
import type { StandInCalendar, StandInEvent } from "./standInAccount";

const PAST_DAY_COUNT = 28;
const TOTAL_DAY_COUNT = 120;

/** Its series have floating times and no end, so it fits any zone and any day. */
export const TEAM_FEED = `BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Wrenhouse//Sample feed//EN
BEGIN:VEVENT
UID:training
SUMMARY:Basketball training
LOCATION:Community gym
DTSTART:20240101T170000
DTEND:20240101T180000
RRULE:FREQ=WEEKLY;BYDAY=MO
END:VEVENT
BEGIN:VEVENT
UID:games
SUMMARY:Hawks home game
LOCATION:Community gym
DESCRIPTION:Arrive 20 minutes early. Wear the white jersey.
DTSTART:20240107T140000
DTEND:20240107T151500
RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=SU
END:VEVENT
END:VCALENDAR
`.replaceAll("\n", "\r\n");

function createWeeklyEventBuilder(nowMs: number, timeZone: string) {
  const days = listDays(addDays(getDayAt(nowMs, timeZone), -PAST_DAY_COUNT), TOTAL_DAY_COUNT);
  return (title: string, weekday: number, startTime: string, endTime: string): StandInEvent[] =>
    days
      .filter((day) => getWeekday(day) === weekday)
      .map((day) => ({
        id: `${title} ${day}`,
        title,
        start: combineDayAndTime(day, startTime, timeZone),
        end: combineDayAndTime(day, endTime, timeZone),
      }));
}

export function createPersonalCalendars(nowMs: number, timeZone: string): StandInCalendar[] {
  const buildWeeklyEvents = createWeeklyEventBuilder(nowMs, timeZone);
  return [
    { id: "personal@example.com", name: "Personal", events: buildWeeklyEvents("Yoga", 3, "06:30", "07:15") },
    {
      id: "books#club@example.com",
      name: "Book club",
      events: buildWeeklyEvents("Book club", 4, "20:00", "21:30"),
    },
  ];
}

export function createWorkCalendars(nowMs: number, timeZone: string): StandInCalendar[] {
  const buildWeeklyEvents = createWeeklyEventBuilder(nowMs, timeZone);
  const meetings = [
    ...buildWeeklyEvents("Planning", 1, "09:30", "11:00"),
    ...buildWeeklyEvents("Client review", 4, "13:00", "14:30"),
  ];
  return [
    { id: "AAMk/work=", name: "Calendar", events: meetings },
    { id: "AAMk/social=", name: "Team social", events: buildWeeklyEvents("Team lunch", 5, "12:00", "13:00") },
  ];
}
