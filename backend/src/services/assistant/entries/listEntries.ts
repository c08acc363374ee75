import {
  addDays,
  formatShoppingItem,
  getReminderDueAt,
  isOpenItem,
  listSchedule,
  sortTasksByDeadline,
} from "@wrenhouse/domain";
import type { DayRange, DraftPayload, Occurrence } from "@wrenhouse/domain";
import type { EntryLink } from "../../../models/conversations";
import { memberTable } from "../../../models/members";
import { listActiveReminders } from "../../../models/reminders";
import {
  searchEvents,
  searchNotes,
  searchOutstandingTasks,
  type TextFilter,
} from "../../../models/textSearch";
import { choreRules } from "../../chores/choreRules";
import { listPlannedMeals } from "../../meals/plannedMeals";
import { recipeRules } from "../../meals/recipeRules";
import { shoppingItemRules } from "../../meals/shoppingItemRules";
import { noteRules } from "../../notes/noteRules";
import { canReadRecord } from "../../records/collectionRules";
import { listVisibleRecords } from "../../records/recordQueries";
import { reminderRules } from "../../reminders/reminderRules";
import type { Turn } from "../turn";

export type EntryKind = EntryLink["kind"];

/** A record that the asker may see, in the one shape that searching, describing and editing share. */
export interface Entry {
  link: EntryLink;
  searchText: string;
  memberIds: string[];
  start: string | null;
  end?: string;
  location?: string | null;
  points?: number;
  /** Shared by the occurrences of a repeating event. */
  seriesId?: string | null;
  /** The reply to a request to edit an entry that cannot be edited here. */
  readOnlyReason?: string;
  fields: DraftPayload;
}

interface EntryQuery {
  range: DayRange;
  /** Whether the speaker named `range`. If not, to-dos with any due date or none are listed. */
  isRangeStated?: boolean;
  /** Lets the large collections skip records early. The result may still hold records that fail it. */
  mayMatch: TextFilter;
}

function createEntry(
  kind: EntryKind,
  record: { id: string },
  label: string,
  details: Partial<Entry> = {},
): Entry {
  return {
    link: { kind, id: record.id, label },
    searchText: label,
    memberIds: [],
    start: null,
    fields: record,
    ...details,
  };
}

function describeReadOnly({ title, source, sourceName, birthdayAge }: Occurrence): string | undefined {
  if (birthdayAge !== undefined) return "A birthday is changed in Family & Settings.";
  return source === "external"
    ? `${title} comes from ${sourceName ?? "a connected calendar"}, so change it there.`
    : undefined;
}

function listEventEntries({ caller: { database, family } }: Turn, { range, mayMatch }: EntryQuery): Entry[] {
  const events = searchEvents(database, family.id, range, mayMatch);
  return listSchedule(events, memberTable.list(database, family.id), range, family.timeZone).map(
    (occurrence) => {
      const { id, title, originalDay, memberIds, start, end, location, seriesId } = occurrence;
      const link: EntryLink = { kind: "event", id, label: title, originalDay };
      return createEntry("event", occurrence, title, {
        link,
        searchText: [title, location].filter(Boolean).join(" "),
        readOnlyReason: describeReadOnly(occurrence),
        memberIds,
        start,
        end,
        location,
        seriesId,
      });
    },
  );
}

function listTaskEntries({ caller: { database, family, member } }: Turn, query: EntryQuery): Entry[] {
  // One more day covers every zone's offset from UTC.
  const dueBefore = query.isRangeStated ? addDays(query.range.to, 1) : null;
  const tasks = searchOutstandingTasks(database, family.id, dueBefore, query.mayMatch).filter((task) =>
    canReadRecord(member, choreRules, task),
  );
  return sortTasksByDeadline(tasks, family.timeZone).map((task) =>
    createEntry("task", task, task.title, {
      start: task.dueAt,
      points: task.points,
      memberIds: task.assigneeId ? [task.assigneeId] : [],
    }),
  );
}

/** Every member may read events and meals. The other kinds go through the role filter. */
const ENTRY_LISTERS: Record<EntryKind, (turn: Turn, query: EntryQuery) => Entry[]> = {
  event: listEventEntries,
  meal: ({ caller }, { range }) =>
    listPlannedMeals(caller, range.from, range.to).map((slot) =>
      createEntry("meal", slot, slot.title, { start: slot.date }),
    ),
  task: listTaskEntries,
  reminder: ({ caller }, { range }) =>
    listActiveReminders(caller.database, caller.family.id)
      .filter((reminder) => canReadRecord(caller.member, reminderRules, reminder))
      .map((reminder) => {
        const start = getReminderDueAt(reminder, range.from, caller.family.timeZone);
        return createEntry("reminder", reminder, reminder.title, { start, memberIds: reminder.memberIds });
      }),
  shopping: ({ caller }) =>
    listVisibleRecords(caller, shoppingItemRules)
      .filter(isOpenItem)
      .map((item) => createEntry("shopping", item, formatShoppingItem(item))),
  memory: ({ caller: { database, family, member } }, { mayMatch }) =>
    searchNotes(database, family.id, mayMatch)
      .filter((note) => canReadRecord(member, noteRules, note))
      .reverse()
      .map((note) =>
        createEntry("memory", note, note.text, { searchText: [note.text, ...note.tags].join(" ") }),
      ),
  recipe: ({ caller }) =>
    listVisibleRecords(caller, recipeRules).map((recipe) => createEntry("recipe", recipe, recipe.title)),
};

/** Lists the open records of `kind`. Events and meals are limited to `query.range`. */
export function listEntries(turn: Turn, kind: EntryKind, query: EntryQuery): Entry[] {
  return ENTRY_LISTERS[kind](turn, query);
}
