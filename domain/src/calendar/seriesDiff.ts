import { diffFields, pickFields } from "../records";
import { eventCollection, type CalendarEvent } from "./event";
import type { Series } from "./series";

interface SeriesDiff {
  created: CalendarEvent[];
  updated: { record: CalendarEvent; changes: Partial<CalendarEvent> }[];
  deleted: CalendarEvent[];
}

/** Returns the writes that turn `before` into `after`. */
export function diffSeries(before: Series, after: Series): SeriesDiff {
  const beforeIds = new Set(before.map((event) => event.id));
  const afterById = new Map(after.map((event) => [event.id, event]));
  return {
    created: after.filter((event) => !beforeIds.has(event.id)),
    updated: before.flatMap((record) => {
      const differences = diffFields(eventCollection, record, afterById.get(record.id) ?? record);
      const changes = pickFields(differences, (field) => field !== "editedAt");
      return Object.keys(changes).length === 0 ? [] : { record, changes };
    }),
    deleted: before.filter((event) => !afterById.has(event.id)),
  };
}
