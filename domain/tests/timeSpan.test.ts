import { combineDayAndTime, getDayOf, getWallClock, getWallTime, listDays, moveSpanToDay } from "../src";

// These days contain a clock change in each of the zones.
const DAYS = listDays("2027-03-10", 30);
const WALL_TIMES = ["00:00", "01:45", "02:30", "23:30"];

describe.each(["America/Los_Angeles", "America/Santiago", "Europe/London", "Pacific/Chatham"])(
  "in %s",
  (timeZone) => {
    const listInstants = (time) => DAYS.map((day) => combineDayAndTime(day, time, timeZone));

    test("the cached wall clock agrees with luxon", () => {
      const instants = WALL_TIMES.flatMap(listInstants);
      expect(instants.map((instant) => getWallClock(instant, timeZone))).toEqual(
        instants.map((instant) => ({
          day: getDayOf(instant, timeZone),
          time: getWallTime(instant, timeZone),
        })),
      );
    });

    test.each(WALL_TIMES)("a span at %s starts at that time on every day", (time) => {
      const start = combineDayAndTime("2027-01-01", time, timeZone);
      expect(DAYS.map((day) => moveSpanToDay({ start, end: start }, day, timeZone).start)).toEqual(
        listInstants(time),
      );
    });
  },
);
