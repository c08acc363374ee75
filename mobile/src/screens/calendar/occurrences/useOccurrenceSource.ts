import {
  eventCollection,
  filterOccurrencesByMembers,
  listSchedule,
  memoize,
  type Day,
  type DayRange,
  type Occurrence,
} from "@wrenhouse/domain";
import { useMemo } from "react";
import { useHousehold } from "../../../hooks/useHousehold";
import { useRecords } from "../../../hooks/useRecords";

/** Lists, in order, the occurrences and birthdays that touch `range`. */
export type OccurrenceSource = (range: DayRange) => Occurrence[];

/** The source, and its result for each range, keep their identity until an event, a member or `memberIds` changes. */
export function useOccurrenceSource(memberIds: readonly string[]): OccurrenceSource {
  const events = useRecords(eventCollection);
  const { family, members } = useHousehold();
  return useMemo(() => {
    const listBetween = memoize((from: Day, to: Day) =>
      filterOccurrencesByMembers(listSchedule(events, members, { from, to }, family.timeZone), memberIds),
    );
    return ({ from, to }) => listBetween(from, to);
  }, [events, members, family.timeZone, memberIds]);
}
