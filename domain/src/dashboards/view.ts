import { eventCollection, type Occurrence } from "../calendar";
import { taskCollection, type Task } from "../chores";
import { familyCollection, memberCollection, type Member } from "../family";
import { mealSlotCollection, recipeCollection } from "../meals";
import { getHintName } from "../records";
import { reminderCollection, type ScheduledReminder } from "../reminders";
import type { Day, RegionalSettings } from "../time";

/** Today and the next three days. */
export const DASHBOARD_DAY_COUNT = 4;
/** More rows than any panel has room for. */
export const MAX_DASHBOARD_ROWS = 20;

/** The socket hints after which the view may have changed. */
export const DASHBOARD_VIEW_HINTS = [
  familyCollection,
  memberCollection,
  eventCollection,
  taskCollection,
  reminderCollection,
  mealSlotCollection,
  recipeCollection,
].map(getHintName);

/** `pointsBalance` is null for an adult. */
export type DashboardMember = Pick<Member, "id" | "displayName" | "color"> & { pointsBalance: number | null };
/** `id` is the occurrence's key. */
export type DashboardEvent = Pick<Occurrence, "id" | "title" | "start" | "end" | "location" | "memberIds">;
export type DashboardTask = Pick<Task, "id" | "title" | "assigneeId" | "dueAt" | "points">;
type DashboardReminder = Pick<ScheduledReminder, "id" | "title" | "dueAt" | "memberIds">;

/** The first MAX_DASHBOARD_ROWS of `totalCount` items. */
interface TruncatedList<Item> {
  items: Item[];
  totalCount: number;
}

/** All that a wall screen shows. Anyone in the room can read it, so it holds no field that is not drawn. */
export interface DashboardView {
  family: RegionalSettings;
  members: DashboardMember[];
  days: { day: Day; events: DashboardEvent[]; dinner: string | null }[];
  tasks: TruncatedList<DashboardTask>;
  reminders: TruncatedList<DashboardReminder>;
}
