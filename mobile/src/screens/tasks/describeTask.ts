import {
  countDaysBetween,
  describeRecurrence,
  formatRelativeDay,
  formatTime,
  getDayOf,
  getRepeatRule,
  isAdult,
  isDay,
  joinDetails,
} from "@wrenhouse/domain";
import type { Day, Family, Member, Task, TaskFields } from "@wrenhouse/domain";
import type { Household } from "../../hooks/useHousehold";

export const UNASSIGNED_LABEL = "Anyone";

interface DescriptionContext extends Household {
  today: Day;
  /** Set when a heading already says "Today" or "Tomorrow". */
  hidesDay?: boolean;
  hidesCadence?: boolean;
}

function listNames(memberIds: readonly string[], members: readonly Member[]): string[] {
  return memberIds.flatMap((id) => members.find((member) => member.id === id)?.displayName ?? []);
}

export function describeTurnOrder(rotation: readonly string[], members: readonly Member[]): string {
  return listNames(rotation, members).join(", then ");
}

export function describeTaskRepeat(task: TaskFields, { locale }: Family): string | undefined {
  const rule = getRepeatRule(task);
  return rule ? describeRecurrence(rule, locale) : undefined;
}

function describeDueAt(dueAt: string, { family, today, hidesDay }: DescriptionContext): string {
  const day = getDayOf(dueAt, family.timeZone);
  const dayText = formatRelativeDay(day, today, family.locale);
  if (day < today) return countDaysBetween(day, today) === 1 ? "Due yesterday" : `Due ${dayText}`;
  return [!hidesDay && dayText, !isDay(dueAt) && formatTime(dueAt, family)].filter(Boolean).join(" ");
}

function describeCadence(task: Task, { family, members }: DescriptionContext): string | undefined {
  const otherIds = task.rotation.filter((memberId) => memberId !== task.assigneeId);
  if (otherIds.length === 0) return describeTaskRepeat(task, family);
  return `Takes turns with ${listNames(otherIds, members).join(", ")}`;
}

/** Returns undefined for today. */
function describeCompletionDay(task: Task, { family, today }: DescriptionContext): string | undefined {
  const day = getDayOf(task.completedAt ?? today, family.timeZone);
  return day === today ? undefined : formatRelativeDay(day, today, family.locale);
}

/** Returns the second line of a task's row, which may be empty. */
export function describeTaskState(task: Task, context: DescriptionContext): string {
  const dueText = task.dueAt !== null && describeDueAt(task.dueAt, context);
  switch (task.status) {
    case "open":
      return joinDetails(dueText, !context.hidesCadence && describeCadence(task, context));
    case "awaiting_approval":
      return joinDetails(
        isAdult(context.currentMember) ? "Waiting for approval" : "Waiting for a grown-up",
        describeCompletionDay(task, context),
      );
    case "rejected":
      return task.rejectionReason === null ? "Try again" : `Try again: ${task.rejectionReason}`;
    case "missed":
      return joinDetails("Missed", dueText);
    case "skipped":
      return joinDetails("Skipped", dueText);
    case "done":
      return joinDetails("Done", describeCompletionDay(task, context));
  }
}
