import {
  addDays,
  createDayRange,
  createRangeFilter,
  DASHBOARD_DAY_COUNT,
  getDayAt,
  getDayOf,
  getDayStart,
  isAdult,
  LAST_SEEN_INTERVAL_MS,
  listDays,
  MAX_DASHBOARD_ROWS,
  scheduleReminders,
  toInstant,
} from "@wrenhouse/domain";
import type { Dashboard, DashboardView, Day } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { countOpenTasks, listMostUrgentTasks } from "../../models/dashboardTasks";
import { listActiveReminders } from "../../models/reminders";
import { skipOnStorageFault } from "../../models/storageFaults";
import { listFamilySchedule } from "../calendar/occurrences";
import { listMembers } from "../family/memberRules";
import { listPlannedMeals } from "../meals/plannedMeals";
import { updateRecord } from "../records/recordStore";
import { dashboardRules } from "./dashboardRules";

function listDayPlans(scope: FamilyScope, today: Day): DashboardView["days"] {
  const range = createDayRange(today, DASHBOARD_DAY_COUNT);
  const events = listFamilySchedule(scope, range).map(({ key, title, start, end, location, memberIds }) => ({
    id: key,
    title,
    start,
    end,
    location,
    memberIds,
  }));
  const meals = listPlannedMeals(scope, range.from, range.to);
  return listDays(today, DASHBOARD_DAY_COUNT).map((day) => ({
    day,
    events: events.filter(createRangeFilter(createDayRange(day), scope.family.timeZone)),
    dinner: meals.find(({ date, meal }) => date === day && meal === "dinner")?.title ?? null,
  }));
}

function listOpenTasks({ database, family }: FamilyScope, today: Day): DashboardView["tasks"] {
  const tasks = listMostUrgentTasks(database, {
    familyId: family.id,
    today,
    tomorrowStart: getDayStart(addDays(today, 1), family.timeZone),
    limit: MAX_DASHBOARD_ROWS,
  });
  return {
    items: tasks.map(({ id, title, assigneeId, dueAt, points }) => ({
      id,
      title,
      assigneeId,
      dueAt,
      points,
    })),
    totalCount: countOpenTasks(database, family.id, today),
  };
}

/** Lists the reminders that are overdue, undated, or due on one of the days shown. */
function listOpenReminders({ database, family }: FamilyScope, today: Day): DashboardView["reminders"] {
  const { to } = createDayRange(today, DASHBOARD_DAY_COUNT);
  const reminders = scheduleReminders(
    listActiveReminders(database, family.id),
    today,
    family.timeZone,
  ).filter(({ isDone, dueAt }) => !isDone && (dueAt === null || getDayOf(dueAt, family.timeZone) < to));
  return {
    items: reminders
      .slice(0, MAX_DASHBOARD_ROWS)
      .map(({ id, title, dueAt, memberIds }) => ({ id, title, dueAt, memberIds })),
    totalCount: reminders.length,
  };
}

function updateLastSeen(scope: FamilyScope, dashboard: Dashboard): void {
  const nowMs = scope.clock.now();
  if (dashboard.lastSeenAt !== null && nowMs - Date.parse(dashboard.lastSeenAt) < LAST_SEEN_INTERVAL_MS)
    return;
  skipOnStorageFault(() => updateRecord(scope, dashboardRules, dashboard, { lastSeenAt: toInstant(nowMs) }));
}

export function getDashboardView(scope: FamilyScope, dashboard: Dashboard): DashboardView {
  const { timeZone, locale } = scope.family;
  const today = getDayAt(scope.clock.now(), timeZone);
  updateLastSeen(scope, dashboard);
  return {
    family: { timeZone, locale },
    members: listMembers(scope).map((member) => ({
      id: member.id,
      displayName: member.displayName,
      color: member.color,
      pointsBalance: isAdult(member) ? null : member.pointsBalance,
    })),
    days: listDayPlans(scope, today),
    tasks: listOpenTasks(scope, today),
    reminders: listOpenReminders(scope, today),
  };
}
