import { DAY_MS } from "@wrenhouse/domain";
import ICAL from "ical.js";
import type { ProviderEvent } from "./externalEvent";
import { findProperty, getValue, listProperties, type IcsComponent, type IcsProperty } from "./icsDocument";
import { parseRecurrenceRule, type RecurrenceRule } from "./recurrenceRule";
import { getDateWallMs, getEpochMs, parseIcsTime, UTC_ZONE, type IcsTime, type Zone } from "./wallClock";
import type { ZoneResolver } from "./zoneResolver";

/** Days keep the wall time across a clock change, and `exactMs` is elapsed time (RFC 5545, section 3.3.6). */
interface EventDuration {
  dayCount: number;
  exactMs: number;
}

/** A time, with a duration if it was written as a PERIOD. */
export interface ListedTime extends IcsTime {
  duration?: EventDuration;
}

/** One VEVENT: a single event, a series, or the override of the instance that `recurrenceId` names. */
export interface IcsEvent {
  uid: string;
  sequence: number;
  isCancelled: boolean;
  details: Pick<ProviderEvent, "title" | "location" | "notes" | "isPrivate">;
  start: IcsTime;
  duration: EventDuration;
  rules: RecurrenceRule[];
  addedTimes: ListedTime[];
  exclusionRules: RecurrenceRule[];
  excludedTimes: IcsTime[];
  recurrenceId: IcsTime | undefined;
  overridesLaterInstances: boolean;
}

const ZERO_DURATION: EventDuration = { dayCount: 0, exactMs: 0 };
const PRIVATE_CLASSES = ["PRIVATE", "CONFIDENTIAL"];

function parseDuration(text: string): EventDuration | undefined {
  if (text === "") return undefined;
  try {
    const duration = ICAL.Duration.fromString(text.toUpperCase());
    if (duration.isNegative) return undefined;
    const dayCount = duration.weeks * 7 + duration.days;
    return { dayCount, exactMs: duration.toSeconds() * 1000 - dayCount * DAY_MS };
  } catch {
    return undefined;
  }
}

function measureDuration(start: IcsTime, end: IcsTime | undefined): EventDuration | undefined {
  if (!end) return undefined;
  const exactMs = start.isDate ? end.wallMs - start.wallMs : getEpochMs(end) - getEpochMs(start);
  return exactMs > 0 ? { dayCount: 0, exactMs } : undefined;
}

/** An unquoted TZID such as "(UTC+01:00) Oslo" ends at its own colon, which leaves its remainder in the value. */
function splitTzidFromValue({ parameters: { tzid }, value }: IcsProperty) {
  const match = tzid && /^(.+):(\d{8}.*)$/s.exec(value);
  if (!match) return { tzid, value };
  const [, tzidRemainder, times = ""] = match;
  return { tzid: `${tzid}:${tzidRemainder}`, value: times };
}

function parseListedTime(text: string, zone: Zone): ListedTime | undefined {
  if (!text.includes("/")) return parseIcsTime(text, zone);
  const [startText = "", periodText = ""] = text.split("/");
  const time = parseIcsTime(startText, zone);
  if (!time) return undefined;
  const duration = measureDuration(time, parseIcsTime(periodText, zone)) ?? parseDuration(periodText);
  return { ...time, duration };
}

function parseTimes(properties: IcsProperty[], zones: ZoneResolver, fallbackZone: Zone): ListedTime[] {
  const times: ListedTime[] = [];
  for (const property of properties) {
    const { tzid, value } = splitTzidFromValue(property);
    const zone = (tzid === undefined ? undefined : zones.findZone(tzid)) ?? fallbackZone;
    for (const text of value.split(",")) {
      const time = parseListedTime(text, zone);
      if (time) times.push(time);
    }
  }
  return times;
}

/** A local time other than midnight stays as it is. */
function convertToDate(time: IcsTime, zone: Zone): IcsTime {
  const wallMs = getDateWallMs(time);
  return time.zone === UTC_ZONE || wallMs === time.wallMs ? { wallMs, isDate: true, zone } : time;
}

/** Returns undefined if `component` has no valid start. Its other floating times take the zone of its start. */
export function parseEvent(component: IcsComponent, zones: ZoneResolver): IcsEvent | undefined {
  const listTimes = (name: string, fallbackZone: Zone) =>
    parseTimes(listProperties(component, name), zones, fallbackZone);
  // Outlook can write an all-day event as the midnights of its author's zone, with this flag.
  const isFlaggedAllDay = getValue(component, "x-microsoft-cdo-alldayevent").toUpperCase() === "TRUE";
  const findBound = (name: string, fallbackZone: Zone) => {
    const [time] = listTimes(name, fallbackZone);
    return time && isFlaggedAllDay ? convertToDate(time, zones.defaultZone) : time;
  };
  // An override that only cancels or renames its instance may have no DTSTART.
  const start = findBound("dtstart", zones.defaultZone) ?? findBound("recurrence-id", zones.defaultZone);
  if (!start) return undefined;
  const end = findBound("dtend", start.zone);
  const listRules = (name: string) =>
    listProperties(component, name).flatMap(({ value }) => parseRecurrenceRule(value, start) ?? []);

  return {
    uid: getValue(component, "uid"),
    sequence: Number(getValue(component, "sequence")) || 0,
    isCancelled: /^CANCELL?ED$/i.test(getValue(component, "status")),
    details: {
      title: getValue(component, "summary"),
      location: getValue(component, "location"),
      notes: getValue(component, "description"),
      isPrivate: PRIVATE_CLASSES.includes(getValue(component, "class").toUpperCase()),
    },
    start,
    duration: measureDuration(start, end) ?? parseDuration(getValue(component, "duration")) ?? ZERO_DURATION,
    rules: listRules("rrule"),
    addedTimes: listTimes("rdate", start.zone),
    exclusionRules: listRules("exrule"),
    excludedTimes: listTimes("exdate", start.zone),
    recurrenceId: listTimes("recurrence-id", start.zone)[0],
    overridesLaterInstances:
      findProperty(component, "recurrence-id")?.parameters.range?.toUpperCase() === "THISANDFUTURE",
  };
}
