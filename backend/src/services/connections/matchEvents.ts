import type { CalendarEvent } from "@wrenhouse/domain";
import { getContentKey, type ExternalEvent } from "../../reading/calendars/externalEvent";

/** `stored` is absent for a new event, and `incoming` for one that has left the calendar. */
export interface EventMatch {
  stored?: CalendarEvent;
  incoming?: ExternalEvent;
}

/** Pairs events by external id, and the rest by title and times, because some feeds change every UID on each fetch. */
export function matchEvents(storedEvents: CalendarEvent[], incomingEvents: ExternalEvent[]): EventMatch[] {
  const incomingIds = new Set<string | null>(incomingEvents.map((event) => event.externalId));
  const storedById = new Map(storedEvents.map((event) => [event.externalId, event]));

  const unmatchedByContent = new Map<string, CalendarEvent[]>();
  for (const stored of storedEvents.filter((event) => !incomingIds.has(event.externalId))) {
    const group = unmatchedByContent.get(getContentKey(stored)) ?? [];
    group.push(stored);
    unmatchedByContent.set(getContentKey(stored), group);
  }

  const matches = incomingEvents.map((incoming) => ({
    incoming,
    stored: storedById.get(incoming.externalId) ?? unmatchedByContent.get(getContentKey(incoming))?.shift(),
  }));
  const removals = [...unmatchedByContent.values()].flat().map((stored) => ({ stored }));
  return [...removals, ...matches];
}
