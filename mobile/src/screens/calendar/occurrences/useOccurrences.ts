import { eventCollection, findOccurrence, listSchedule } from "@wrenhouse/domain";
import type { DayRange, Occurrence } from "@wrenhouse/domain";
import { useMemo } from "react";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { useRecord, useRecords } from "../../../hooks/useRecords";
import type { OccurrenceParams } from "../../../routeParams";

export function getOccurrenceParams({ id, seriesId, originalDay }: Occurrence): OccurrenceParams {
  return { eventId: seriesId ?? id, originalDay: originalDay ?? undefined };
}

/** Returns, in order, the occurrences and birthdays that touch `range`. */
export function useOccurrences({ from, to }: DayRange): Occurrence[] {
  const events = useRecords(eventCollection);
  const { family, members } = useHousehold();
  return useMemo(
    () => listSchedule(events, members, { from, to }, family.timeZone),
    [events, members, from, to, family.timeZone],
  );
}

export function useOccurrence({ eventId, originalDay }: Partial<OccurrenceParams>): Occurrence | undefined {
  const events = useRecords(eventCollection);
  const event = useRecord(eventCollection, eventId);
  const { timeZone } = useHousehold().family;
  const today = useToday();
  return useMemo(
    () => event && findOccurrence(events, event, { originalDay, today, timeZone }),
    [events, event, originalDay, today, timeZone],
  );
}
