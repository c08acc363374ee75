import { formatTime, getWallTime, type RegionalSettings } from "@wrenhouse/domain";

const NIGHT_START = "22:00";
const NIGHT_END = "06:00";

export function isNight(now: string, timeZone: string): boolean {
  const wallTime = getWallTime(now, timeZone);
  return wallTime >= NIGHT_START || wallTime < NIGHT_END;
}

/** Splits the digits from the day period, which a locale writes before them, after them or not at all. */
export function splitClockText(now: string, regional: RegionalSettings) {
  const [prefix, digits, suffix] = formatTime(now, regional).split(/(\p{Nd}.*\p{Nd})/u);
  return { prefix, digits, suffix };
}
