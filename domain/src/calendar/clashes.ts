import type { CalendarEvent } from "./event";
import type { Occurrence } from "./occurrences";

export type ClashSubject = Pick<CalendarEvent, "start" | "end" | "allDay" | "memberIds">;

export interface Clash {
  occurrence: Occurrence;
  /** The members who are in both events. */
  memberIds: string[];
}

/** Lists the `others` that need one of the same members at the same time. All-day events clash with nothing. */
export function findClashes(subject: ClashSubject, others: readonly Occurrence[]): Clash[] {
  if (subject.allDay) return [];
  return others
    .filter((other) => !other.allDay && other.start < subject.end && subject.start < other.end)
    .map((occurrence) => ({
      occurrence,
      memberIds: subject.memberIds.filter((id) => occurrence.memberIds.includes(id)),
    }))
    .filter((clash) => clash.memberIds.length > 0);
}
