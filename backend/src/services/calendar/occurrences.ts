import { listOccurrences, listSchedule, type DayRange, type Occurrence } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { listEventsNearRange } from "../../models/events";
import { memberTable } from "../../models/members";

export function listFamilyOccurrences({ database, family }: FamilyScope, range: DayRange): Occurrence[] {
  return listOccurrences(listEventsNearRange(database, family.id, range), range, family.timeZone);
}

/** Like `listFamilyOccurrences`, with the members' birthdays. */
export function listFamilySchedule({ database, family }: FamilyScope, range: DayRange): Occurrence[] {
  const events = listEventsNearRange(database, family.id, range);
  return listSchedule(events, memberTable.list(database, family.id), range, family.timeZone);
}
