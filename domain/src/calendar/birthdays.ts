import type { Member } from "../family";
import { buildNewRecord } from "../records";
import { createRule, listRecurrenceDays, type DayRange } from "../recurrence";
import type { Day } from "../time";
import { eventCollection, type CalendarEvent } from "./event";
import { listOccurrences, sortOccurrences, type Occurrence } from "./occurrences";

function buildBirthdayOccurrence(member: Member, birthday: Day, day: Day): Occurrence {
  const { id, familyId, displayName, createdAt } = member;
  const fields = eventCollection.fieldsSchema.parse({ title: `${displayName}'s birthday`, start: day });
  return {
    ...buildNewRecord(eventCollection, fields, {
      id,
      familyId,
      memberId: id,
      source: "app",
      nowMs: Date.parse(createdAt),
    }),
    memberIds: [id],
    key: `${id}/${day}`,
    birthdayAge: new Date(day).getUTCFullYear() - new Date(birthday).getUTCFullYear(),
  };
}

/** Returns the members' birthdays in `range` as all-day occurrences. */
export function listBirthdays(members: readonly Member[], range: DayRange): Occurrence[] {
  return members.flatMap((member) => {
    const { birthday } = member;
    if (birthday === null) return [];
    return listRecurrenceDays(createRule("yearly"), birthday, range).map((day) =>
      buildBirthdayOccurrence(member, birthday, day),
    );
  });
}

/** Lists, in order, what a calendar shows for `range`: occurrences and birthdays. */
export function listSchedule(
  events: readonly CalendarEvent[],
  members: readonly Member[],
  range: DayRange,
  timeZone: string,
): Occurrence[] {
  const birthdays = listBirthdays(members, range);
  const occurrences = listOccurrences(events, range, timeZone);
  return birthdays.length === 0 ? occurrences : sortOccurrences([...birthdays, ...occurrences], timeZone);
}
