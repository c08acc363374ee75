import { createDayRange, parseRrule } from "@wrenhouse/domain";
import { DateTime } from "luxon";
import { CalendarContentError } from "../calendars/calendarContentError";
import { cleanEventText } from "../calendars/eventText";
import { getValue, parseComponents } from "../calendars/icsDocument";
import { parseEvent, type IcsEvent } from "../calendars/icsEvent";
import { formatTimes } from "../calendars/readIcs";
import { createZoneResolver } from "../calendars/zoneResolver";
import type { Finding } from "../prose";
import { getReferenceDay, type ReadingContext } from "../text";

/** How far ahead the time zone rules of an invitation are worked out. */
const ZONE_WINDOW_DAYS = 730;
const ICS_DATE = /\d{8}/;
const UTC_UNTIL = /(?<=UNTIL=)\d{8}T\d{6}Z/i;
const UNSUPPORTED_REPEAT_WARNING = {
  field: "rrule",
  message: "This repeats in an unusual way. Only its first date is here.",
};

function describeUpdate(event: IcsEvent, isCancellation: boolean): Finding["update"] {
  const { recurrenceId, sequence, start } = event;
  const { start: previousStart } = formatTimes({ event, start: recurrenceId ?? start });
  if (isCancellation || event.isCancelled) return { action: "cancel", previousStart, hasStatedEnd: true };
  const isRevision = sequence > 0 || recurrenceId !== undefined;
  return isRevision
    ? { action: "change", previousStart: recurrenceId && previousStart, hasStatedEnd: true }
    : undefined;
}

/** Rewrites the parts that Outlook and Google Calendar add, and that a family's own repeats lack. */
function simplifyRrule(rrule: string, timeZone: string): string {
  const localRrule = rrule.replace(UTC_UNTIL, (instant) =>
    DateTime.fromISO(instant, { zone: timeZone }).toFormat("yyyyMMdd"),
  );
  // RFC 5545, 3.3.10: the start of the week matters only to a weekly rule with an interval and a list of days.
  const needsWeekStart = /INTERVAL=(?!1\b)/i.test(rrule) && /BYDAY=\w+,/i.test(rrule);
  return needsWeekStart ? localRrule : localRrule.replace(/;WKST=\w+/i, "");
}

function listFindings(icsText: string, context: ReadingContext): Finding[] {
  const components = parseComponents(Buffer.from(icsText));
  const isCancellation = components.some(
    (component) => getValue(component, "method").toUpperCase() === "CANCEL",
  );
  const window = createDayRange(getReferenceDay(context), ZONE_WINDOW_DAYS);
  const zones = createZoneResolver(components, { ...window, timeZone: context.timeZone });

  return components.flatMap((component) => {
    const event = component.name === "vevent" && parseEvent(component, zones);
    if (!event) return [];
    const { start, end } = formatTimes({ event, start: event.start });
    const { title, location } = cleanEventText(event.details);
    const statedRrule = simplifyRrule(getValue(component, "rrule"), context.timeZone);
    const rrule = parseRrule(statedRrule) && statedRrule;
    return {
      kind: "event",
      payload: { title, location, rrule, start, end: end > start ? end : null },
      rawText: `Calendar invitation: ${title}`,
      warnings: statedRrule && !rrule ? [UNSUPPORTED_REPEAT_WARNING] : [],
      update: describeUpdate(event, isCancellation),
    };
  });
}

/** False for a calendar file that is truncated, or has no event with a date. */
export function hasDatedEvent(icsBytes: Uint8Array): boolean {
  try {
    return parseComponents(icsBytes)
      .filter(({ name }) => name === "vevent")
      .some((event) => ICS_DATE.test(getValue(event, "dtstart") || getValue(event, "recurrence-id")));
  } catch (error) {
    if (error instanceof CalendarContentError) return false;
    throw error;
  }
}

/** A damaged invitation gives nothing, which leaves the text of its email to be read. */
export function readInvitation(icsText: string, context: ReadingContext): Finding[] {
  try {
    return listFindings(icsText, context);
  } catch (error) {
    if (error instanceof CalendarContentError || error instanceof RangeError) return [];
    throw error;
  }
}
