import { createDayRange, eventCollection, formatTimeSpan, listOccurrences } from "../calendar";
import {
  generateFutureInstances,
  isTaskDueBy,
  isTaskOutstanding,
  redemptionCollection,
  taskCollection,
} from "../chores";
import type { Task } from "../chores";
import { isAdult, listMemberNames, selectMembers } from "../family";
import { findNextRepeat, reminderCollection, scheduleReminders } from "../reminders";
import { joinDetails } from "../text";
import {
  addDays,
  combineDayAndTime,
  DAY_MS,
  formatTime,
  getDayAt,
  getDayOf,
  getDayStart,
  isDay,
  MINUTE_MS,
  type Day,
} from "../time";
import type { NotificationSources, PlannedNotification } from "./notification";

/** Android keeps 50 pending notifications for an app, and iOS 64. */
const MAX_SCHEDULED_COUNT = 45;
/** Tried in order until one fills the schedule, so that a busy family's distant days are never expanded. */
const HORIZON_DAY_COUNTS = [2, 10, 45];
/** Kept short, so that daily chores do not take the whole schedule from later events. */
const FUTURE_INSTANCE_DAY_COUNT = 7;
/** When something that has a day but no time is announced. */
const ALL_DAY_ALERT_TIME = "09:00";

type Planning = NotificationSources & { today: Day };
/** The body is built only for the candidates that are kept, because formatting a time is slow on a phone. */
type Candidate = Omit<PlannedNotification, "id" | "body"> & { getBody: () => string };

function getAlertTime(dayOrInstant: string, timeZone: string): number {
  return Date.parse(
    isDay(dayOrInstant) ? combineDayAndTime(dayOrInstant, ALL_DAY_ALERT_TIME, timeZone) : dayOrInstant,
  );
}

/** What is for nobody, or for someone who cannot sign in to a device, goes to the adults. */
function isAddressedToMember({ currentMember, members }: Planning, memberIds: (string | null)[]): boolean {
  const addressees = selectMembers(members, memberIds);
  const needsAdult = addressees.length === 0 || addressees.some((member) => member.userId === null);
  return memberIds.includes(currentMember.id) || (needsAdult && isAdult(currentMember));
}

function buildBody(
  { currentMember, members }: Planning,
  memberIds: (string | null)[],
  ...details: (string | null)[]
): string {
  const otherIds = memberIds.filter((id) => id !== currentMember.id);
  return joinDetails(...details, listMemberNames(members, otherIds).join(", "));
}

function planReminders(planning: Planning, dayCount: number): Candidate[] {
  const { today, family } = planning;
  // The extra day covers an instant whose UTC date is later than its date in the zone.
  const latestDay = addDays(today, dayCount + 1);
  const ownReminders = planning.reminders.filter((reminder) =>
    isAddressedToMember(planning, reminder.memberIds),
  );
  return scheduleReminders(ownReminders, today, family.timeZone).flatMap((reminder) => {
    const dueTimes = new Set(reminder.isDone || reminder.dueAt === null ? [] : [reminder.dueAt]);
    let repeat = findNextRepeat(reminder, today, family.timeZone);
    while (repeat !== null && repeat < latestDay) {
      dueTimes.add(repeat);
      repeat = findNextRepeat(reminder, getDayOf(repeat, family.timeZone), family.timeZone);
    }
    return [...dueTimes].map((dueAt) => ({
      kind: "reminders",
      fireAtMs: getAlertTime(dueAt, family.timeZone),
      title: reminder.title,
      getBody: () => buildBody(planning, reminder.memberIds, "Reminder"),
      link: { collectionName: reminderCollection.name, recordId: reminder.id },
    }));
  });
}

function planEvents(planning: Planning, dayCount: number): Candidate[] {
  const { today, family, events } = planning;
  const maxReminderMinutes = events.reduce((max, event) => Math.max(max, event.reminderMinutes ?? 0), 0);
  // The extra day covers a clock change between a notification and its event.
  const range = createDayRange(today, dayCount + Math.ceil((maxReminderMinutes * MINUTE_MS) / DAY_MS) + 1);
  return listOccurrences(events, range, family.timeZone).flatMap((occurrence) => {
    if (occurrence.reminderMinutes === null || !isAddressedToMember(planning, occurrence.memberIds))
      return [];
    const fireAtMs = getAlertTime(occurrence.start, family.timeZone) - occurrence.reminderMinutes * MINUTE_MS;
    const getTimeText = () => formatTimeSpan(occurrence, getDayAt(fireAtMs, family.timeZone), family);
    return {
      kind: "events",
      fireAtMs,
      title: occurrence.title,
      getBody: () => buildBody(planning, occurrence.memberIds, getTimeText(), occurrence.location),
      link: {
        collectionName: eventCollection.name,
        recordId: occurrence.id,
        originalDay: occurrence.originalDay,
      },
    };
  });
}

/** Lists the instances that do not exist yet, so that a device announces them even if it never syncs meanwhile. */
function listFutureInstances(planning: Planning, dayCount: number): Task[] {
  const { today, family, tasks } = planning;
  const lastDay = addDays(today, Math.min(dayCount, FUTURE_INSTANCE_DAY_COUNT));
  const latestInstances = tasks.filter(
    ({ repeat, nextInstanceId, assigneeId, rotation }) =>
      repeat !== "none" &&
      nextInstanceId === null &&
      isAddressedToMember(planning, [assigneeId, ...rotation]),
  );
  const futureInstances: Task[] = [];
  for (const task of latestInstances) {
    for (const instance of generateFutureInstances(task, family.timeZone)) {
      if (!isTaskDueBy(instance, lastDay, family.timeZone)) break;
      futureInstances.push(instance);
    }
  }
  return futureInstances;
}

function planTasks(planning: Planning, dayCount: number): Candidate[] {
  const { today, family } = planning;
  // Compared as strings with a day of slack, which is much cheaper than converting thousands of times to the zone.
  const [earliestDay, latestDay] = [addDays(today, -1), addDays(today, dayCount + 1)];
  return [...planning.tasks, ...listFutureInstances(planning, dayCount)].flatMap((task) => {
    const { dueAt, assigneeId } = task;
    if (dueAt === null || dueAt < earliestDay || dueAt > latestDay) return [];
    if (!isTaskOutstanding(task) || !isAddressedToMember(planning, [assigneeId])) return [];
    return {
      kind: "tasks",
      fireAtMs: getAlertTime(dueAt, family.timeZone),
      title: task.title,
      getBody: () =>
        buildBody(planning, [assigneeId], isDay(dueAt) ? "Due today" : `Due at ${formatTime(dueAt, family)}`),
      link: { collectionName: taskCollection.name, recordId: task.id },
    };
  });
}

function planApprovals({ currentMember, members, tasks, rewards, redemptions }: Planning): Candidate[] {
  if (!isAdult(currentMember)) return [];
  const getName = (memberId: string | null) =>
    members.find(({ id }) => id === memberId)?.displayName ?? "Someone";
  const finishedTasks = tasks
    .filter((task) => task.status === "awaiting_approval")
    .map((task) => ({
      fireAtMs: Date.parse(task.completedAt ?? task.createdAt),
      title: `${getName(task.assigneeId)} finished ${task.title}`,
      link: { collectionName: taskCollection.name, recordId: task.id },
    }));
  const requests = redemptions
    .filter(({ status, createdBy }) => status === "requested" && createdBy !== currentMember.id)
    .map((redemption) => ({
      fireAtMs: Date.parse(redemption.createdAt),
      title: `${getName(redemption.memberId)} would like ${rewards.find(({ id }) => id === redemption.rewardId)?.name ?? "a reward"}`,
      link: { collectionName: redemptionCollection.name, recordId: redemption.id },
    }));
  return [...finishedTasks, ...requests].map((approval) => ({
    ...approval,
    kind: "approvals",
    getBody: () => "Waiting for your approval",
  }));
}

function selectEnabled({ disabledKinds }: Planning, candidates: Candidate[]): Candidate[] {
  return candidates.filter(({ kind }) => !disabledKinds.includes(kind));
}

/** The result is complete for `dayCount` days, the first of which is today, and may hold some later candidates. */
function listCandidates(planning: Planning, dayCount: number): Candidate[] {
  const candidates = [planReminders, planEvents, planTasks].flatMap((planKind) =>
    planKind(planning, dayCount),
  );
  return selectEnabled(planning, candidates).filter(({ fireAtMs }) => fireAtMs > planning.nowMs);
}

function listNearestCandidates(planning: Planning): Candidate[] {
  let candidates: Candidate[] = [];
  for (const dayCount of HORIZON_DAY_COUNTS) {
    candidates = listCandidates(planning, dayCount);
    const horizonMs = Date.parse(getDayStart(addDays(planning.today, dayCount), planning.family.timeZone));
    if (candidates.filter(({ fireAtMs }) => fireAtMs < horizonMs).length >= MAX_SCHEDULED_COUNT) break;
  }
  return candidates.sort((left, right) => left.fireAtMs - right.fireAtMs).slice(0, MAX_SCHEDULED_COUNT);
}

function buildNotification({ getBody, ...candidate }: Candidate): PlannedNotification {
  const id = `${candidate.kind}.${candidate.link.recordId}.${candidate.fireAtMs}`;
  return { ...candidate, id, body: getBody() };
}

/**
 * Works out, from the cached records alone, what one member's device should announce: the nearest timed
 * notifications, and the approvals that wait now.
 */
export function planNotifications(sources: NotificationSources): {
  scheduled: PlannedNotification[];
  approvals: PlannedNotification[];
} {
  const planning = { ...sources, today: getDayAt(sources.nowMs, sources.family.timeZone) };
  return {
    scheduled: listNearestCandidates(planning).map(buildNotification),
    approvals: selectEnabled(planning, planApprovals(planning)).map(buildNotification),
  };
}
