import { hash } from "node:crypto";
import { addDays, getDayOf, getDayStart, getDefaultEnd, isDay } from "@wrenhouse/domain";
import { assertEventCount } from "./calendarContentError";
import { cleanEventText } from "./eventText";
import { BUSY_DETAILS, getContentKey } from "./externalEvent";
import type { CalendarContent, ExternalEvent, ProviderEvent, SyncWindow } from "./externalEvent";
import { readIcs } from "./readIcs";

const EXTERNAL_ID_LENGTH = 22;

interface ReadRequest {
  contents: CalendarContent[];
  window: SyncWindow;
  /** Shows every event only as "Busy". */
  isBusyOnly: boolean;
  /** Shows an event that its owner marked as private only as "Busy". */
  hidesPrivateEvents: boolean;
}

/** An event without a duration gets the default one, cut at midnight so that a deadline stays on its day. */
function resolveEnd({ start, end }: ProviderEvent, timeZone: string): string {
  if (end > start) return end;
  const defaultEnd = getDefaultEnd(start);
  if (isDay(start)) return defaultEnd;
  const dayEnd = getDayStart(addDays(getDayOf(start, timeZone), 1), timeZone);
  return defaultEnd < dayEnd ? defaultEnd : dayEnd;
}

/** Drops exact duplicates. An event whose id is missing or already used is identified by its content as well. */
function indexByUniqueId(events: ProviderEvent[]): Map<string, ProviderEvent> {
  const eventsById = new Map<string, ProviderEvent>();
  for (const event of events) {
    const holder = eventsById.get(event.externalId);
    const isIdUsable = event.externalId !== "" && (!holder || getContentKey(holder) === getContentKey(event));
    eventsById.set(isIdUsable ? event.externalId : `${event.externalId} ${getContentKey(event)}`, event);
  }
  return eventsById;
}

/** Reads the calendars of one connection into the events to store. */
export function readCalendars({ contents, window, isBusyOnly, hidesPrivateEvents }: ReadRequest) {
  const results = contents.map((content) =>
    "icsBytes" in content ? readIcs(content.icsBytes, window) : { ...content, skippedCount: 0 },
  );
  const eventsById = indexByUniqueId(results.flatMap((result) => result.events));
  assertEventCount(eventsById.size);

  const events = [...eventsById].map(([id, event]): ExternalEvent => ({
    // Hashed, because an id can contain the title that a busy-only connection must not store.
    externalId: hash("sha256", id, "base64url").slice(0, EXTERNAL_ID_LENGTH),
    start: event.start,
    end: resolveEnd(event, window.timeZone),
    ...(isBusyOnly || (event.isPrivate && hidesPrivateEvents) ? BUSY_DETAILS : cleanEventText(event)),
  }));
  return { events, skippedCount: results.reduce((total, result) => total + result.skippedCount, 0) };
}
