// A wall time is a local date and time, held as the epoch milliseconds of the same fields in UTC ("wallMs").
// Arithmetic on it is independent of clock changes and of the server's zone.
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@wrenhouse/domain";

export const SECOND_MS = 1000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const DATE_TIME_PATTERN =
  /^(\d{4})-?(0[1-9]|1[0-2])-?(?!00)([0-2]\d|3[0-2])(?:[T ]([01]\d|2[0-4]):?([0-5]\d):?([0-5]\d|60)?(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/i;

export interface Zone {
  toEpochMs: (wallMs: number) => number;
}

export const UTC_ZONE: Zone = { toEpochMs: (wallMs) => wallMs };

/** A DATE or DATE-TIME value. */
export interface IcsTime {
  wallMs: number;
  isDate: boolean;
  zone: Zone;
}

/** Wall times from `fromMs` up to, but not including, `toMs`. */
export interface WallRange {
  fromMs: number;
  toMs: number;
}

export function getEpochMs({ wallMs, zone }: IcsTime): number {
  return zone.toEpochMs(wallMs);
}

export function floorToUnit(wallMs: number, unitMs: number): number {
  return Math.floor(wallMs / unitMs) * unitMs;
}

/** Finds an offset such as "+0530", "-05:00", "+2" or "+5.5" in `text`. */
export function parseOffsetMs(text: string): number | undefined {
  const [, sign, hours, minutes = "0"] = /([+-])(\d\d?(?:\.7?5\b)?)[:.]?(\d\d)?/.exec(text) ?? [];
  if (!sign) return undefined;
  return (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS) * (sign === "-" ? -1 : 1);
}

/** A skipped or repeated wall time takes the offset from before the transition (RFC 5545, section 3.3.5). */
export function createZone(computeOffsetMs: (epochMs: number) => number): Zone {
  const offsetsByEpochMs = new Map<number, number>();

  // Cached, because each offset of an IANA zone costs an Intl call.
  function getOffsetMs(epochMs: number): number {
    let offsetMs = offsetsByEpochMs.get(epochMs);
    if (offsetMs === undefined) {
      offsetMs = computeOffsetMs(epochMs);
      offsetsByEpochMs.set(epochMs, offsetMs);
    }
    return offsetMs;
  }

  return {
    toEpochMs(wallMs) {
      const midnightMs = floorToUnit(wallMs, DAY_MS);
      const earlierOffsetMs = getOffsetMs(midnightMs - DAY_MS);
      const laterOffsetMs = getOffsetMs(midnightMs + 2 * DAY_MS);
      const isInEffect = (offsetMs: number) => getOffsetMs(wallMs - offsetMs) === offsetMs;
      const isAfterTransition =
        earlierOffsetMs !== laterOffsetMs && !isInEffect(earlierOffsetMs) && isInEffect(laterOffsetMs);
      return wallMs - (isAfterTransition ? laterOffsetMs : earlierOffsetMs);
    },
  };
}

function createSuffixZone(suffix: string): Zone {
  const offsetMs = parseOffsetMs(suffix);
  return offsetMs ? createZone(() => offsetMs) : UTC_ZONE;
}

/**
 * The form of `text` decides whether it is a date. `zone` applies unless a time ends in "Z" or an offset. A day
 * past the end of its month runs into the next, because publishers compute ends such as 20270132 and 20270631.
 */
export function parseIcsTime(text: string, zone: Zone): IcsTime | undefined {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, year, month, day, hour, minute = 0, second = 0, suffix] = match;
  // Date.UTC would take the year 1, which .NET writes for a missing date, as 1901.
  const midnightMs = new Date(0).setUTCFullYear(Number(year), Number(month) - 1, Number(day));
  const wallMs =
    midnightMs + Number(hour ?? 0) * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * SECOND_MS;
  const isDate = hour === undefined;
  return { wallMs, isDate, zone: suffix && !isDate ? createSuffixZone(suffix) : zone };
}

/**
 * Returns the midnight of the date that `time` names in an all-day series. Exchange and others write that date
 * as their local midnight converted to UTC, so a UTC time on a quarter hour goes to the nearest midnight.
 */
export function getDateWallMs({ wallMs, zone }: IcsTime): number {
  const isConvertedMidnight = zone === UTC_ZONE && wallMs % QUARTER_HOUR_MS === 0;
  return floorToUnit(isConvertedMidnight ? wallMs + DAY_MS / 2 - 1 : wallMs, DAY_MS);
}
