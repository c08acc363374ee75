import { DateTime } from "luxon";
import { combineDayAndTime, getWallClock, listDays, moveSpanToDay } from "../src";

// These days contain a clock change in each of the zones.
const DAYS = listDays("2027-03-10", 30);
const WALL_TIMES = ["00:00", "01:45", "02:30", "23:30"];

const formatInstant = (dateTime) => dateTime.toUTC().toISO();

describe.each(["America/Los_Angeles", "America/Santiago", "Europe/London", "Pacific/Chatham"])(
  "in %s",
  (timeZone) => {
    const listDateTimes = (time) => DAYS.map((day) => DateTime.fromISO(`${day}T${time}`, { zone: timeZone }));

    test.each(WALL_TIMES)("the instant of %s agrees with luxon", (time) => {
      expect(DAYS.map((day) => combineDayAndTime(day, time, timeZone))).toEqual(
        listDateTimes(time).map(formatInstant),
      );
    });

    test("the wall clock of an instant agrees with luxon", () => {
      const dateTimes = WALL_TIMES.flatMap(listDateTimes);
      expect(dateTimes.map((dateTime) => getWallClock(formatInstant(dateTime), timeZone))).toEqual(
        dateTimes.map((dateTime) => ({ day: dateTime.toISODate(), time: dateTime.toFormat("HH:mm") })),
      );
    });

    test.each(WALL_TIMES)("a span at %s starts at that time on every day", (time) => {
      const start = combineDayAndTime("2027-01-01", time, timeZone);
      expect(DAYS.map((day) => moveSpanToDay({ start, end: start }, day, timeZone).start)).toEqual(
        listDateTimes(time).map(formatInstant),
      );
    });
  },
);
