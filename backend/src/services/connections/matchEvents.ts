import type { CalendarEvent } from "@wrenhouse/domain";
import { getContentKey, type ExternalEvent } from "../../reading/calendars/externalEvent";

interface EventMatches {
  pairs: { stored: CalendarEvent; incoming: ExternalEvent }[];
  addedEvents: ExternalEvent[];
  removedEvents: CalendarEvent[];
}

/** Pairs events by external id, and the rest by title and times, because some feeds change every UID on each fetch. */
export function matchEvents(storedEvents: CalendarEvent[], incomingEvents: ExternalEvent[]): EventMatches {
  const incomingIds = new Set<string | null>(incomingEvents.map((event) => event.externalId));
  const storedById = new Map(storedEvents.map((event) => [event.externalId, event]));

  const unmatchedByContent = new Map<string, CalendarEvent[]>();
  for (const stored of storedEvents.filter((event) => !incomingIds.has(event.externalId))) {
    const group = unmatchedByContent.get(getContentKey(stored)) ?? [];
    group.push(stored);
    unmatchedByContent.set(getContentKey(stored), group);
  }

  const pairs: EventMatches["pairs"] = [];
  const addedEvents: ExternalEvent[] = [];
  for (const incoming of incomingEvents) {
    const stored =
      storedById.get(incoming.externalId) ?? unmatchedByContent.get(getContentKey(incoming))?.shift();
    if (stored) pairs.push({ stored, incoming });
    else addedEvents.push(incoming);
  }
  return { pairs, addedEvents, removedEvents: [...unmatchedByContent.values()].flat() };
}
