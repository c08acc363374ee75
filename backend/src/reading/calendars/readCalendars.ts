import { hash } from "node:crypto";
import { addDays, getDayOf, getDayStart, getDefaultEnd, isDay } from "@wrenhouse/domain";
import { assertEventCount } from "./calendarContentError";
import { createTextCleaner } from "./eventText";
import { BUSY_DETAILS, getContentKey } from "./externalEvent";
import type { CalendarContent, ExternalEvent, ProviderEvent, SyncWindow } from "./externalEvent";
import { readIcs } from "./readIcs";
import { readMultistatus } from "./readMultistatus";

const EXTERNAL_ID_LENGTH = 22;

export interface ReadRequest {
  contents: (CalendarContent & { calendarId: string })[];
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
function indexByUniqueId<Entry extends { event: ProviderEvent }>(entries: Entry[]): Map<string, Entry> {
  const entriesById = new Map<string, Entry>();
  for (const entry of entries) {
    const { event } = entry;
    const existing = entriesById.get(event.externalId)?.event;
    const isIdUsable =
      event.externalId !== "" && (!existing || getContentKey(existing) === getContentKey(event));
    entriesById.set(isIdUsable ? event.externalId : `${event.externalId} ${getContentKey(event)}`, entry);
  }
  return entriesById;
}

function readContent(content: CalendarContent, window: SyncWindow) {
  if ("icsBytes" in content) return readIcs(content.icsBytes, window);
  if ("multistatusBytes" in content) return readMultistatus(content.multistatusBytes, window);
  return { events: content.events, skippedCount: 0 };
}

/** Reads the calendars of one connection into the events to store. */
export function readCalendars({ contents, window, isBusyOnly, hidesPrivateEvents }: ReadRequest) {
  const results = contents.map((content) => ({
    calendarId: content.calendarId,
    ...readContent(content, window),
  }));
  const eventsById = indexByUniqueId(
    results.flatMap(({ calendarId, events }) => events.map((event) => ({ calendarId, event }))),
  );
  assertEventCount(eventsById.size);

  const cleanText = createTextCleaner();
  const events = [...eventsById].map(([id, { calendarId, event }]): ExternalEvent => ({
    calendarId,
    // Hashed, because an id can contain the title that a busy-only connection must not store.
    externalId: hash("sha256", id, "base64url").slice(0, EXTERNAL_ID_LENGTH),
    start: event.start,
    end: resolveEnd(event, window.timeZone),
    ...(isBusyOnly || (event.isPrivate && hidesPrivateEvents) ? BUSY_DETAILS : cleanText(event)),
  }));
  return { events, skippedCount: results.reduce((total, result) => total + result.skippedCount, 0) };
}
