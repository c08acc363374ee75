import { combineDayAndTime, getWallClock, HOUR_MS, toInstant, type Day } from "@wrenhouse/domain";
import { useDevice } from "../../../hooks/useDevice";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";

const DEFAULT_START_TIME = "09:00";

/** Returns a function that suggests a start: the next full hour for today, and DEFAULT_START_TIME for other days. */
export function useDefaultStart(): (day?: Day) => string {
  const { clock } = useDevice();
  const { timeZone } = useHousehold().family;
  const today = useToday();
  return (day = today) => {
    if (day !== today) return combineDayAndTime(day, DEFAULT_START_TIME, timeZone);
    const nextHour = getWallClock(toInstant(clock.now() + HOUR_MS), timeZone);
    return combineDayAndTime(
      today,
      nextHour.day === today ? `${nextHour.time.slice(0, 2)}:00` : "23:00",
      timeZone,
    );
  };
}
