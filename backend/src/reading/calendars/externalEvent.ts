import type { Day } from "@wrenhouse/domain";

/** One occurrence in a connected calendar. `start` and the exclusive `end` are both days or both instants. */
export interface ExternalEvent {
  calendarId: string;
  externalId: string;
  title: string;
  start: string;
  end: string;
  location: string | null;
  notes: string;
}

/** An occurrence as its provider describes it: the text is unbounded and `end` may equal `start`. */
export interface ProviderEvent extends Omit<ExternalEvent, "calendarId"> {
  isPrivate: boolean;
}

/** The days from `from` up to, but not including, `to` in the family's `timeZone`. */
export interface SyncWindow {
  from: Day;
  to: Day;
  timeZone: string;
}

/** A calendar as it was downloaded: iCalendar text, a CalDAV response, or occurrences that the provider has expanded. */
export type CalendarContent =
  { icsBytes: Uint8Array } | { multistatusBytes: Uint8Array } | { events: ProviderEvent[] };

export const BUSY_DETAILS = { title: "Busy", location: null, notes: "" };

/** Identifies an event whose id cannot be relied on. */
export function getContentKey({ start, end, title }: Pick<ExternalEvent, "start" | "end" | "title">): string {
  return `${start} ${end} ${title}`;
}
