import {
  formatCount,
  groupTasksByAssignee,
  groupTasksByPeriod,
  isAdult,
  isTaskFinished,
} from "@wrenhouse/domain";
import type { Day, Member, Task, TaskPeriod } from "@wrenhouse/domain";
import type { Household } from "../../hooks/useHousehold";
import { UNASSIGNED_LABEL } from "./describeTask";

export interface TaskSection {
  key: string;
  title: string;
  tasks: Task[];
  summary?: string;
  assignee?: Member;
  isSingleDay?: boolean;
}

const PERIOD_TITLES: Record<TaskPeriod, string> = {
  overdue: "Overdue",
  today: "Today",
  tomorrow: "Tomorrow",
  week: "Next 7 days",
  later: "Later",
  undated: "No date",
  history: "History",
};

function summarizeTasks(tasks: Task[], assignee?: Member): string {
  const finishedCount = tasks.filter(isTaskFinished).length;
  if (assignee && !isAdult(assignee)) {
    return `${finishedCount} of ${tasks.length} done · ${formatCount(assignee.pointsBalance, "point")}`;
  }
  return finishedCount === tasks.length ? "All done" : `${tasks.length - finishedCount} open`;
}

/** Children come first, then adults, then the unassigned tasks. */
export function buildSectionsByPerson(
  allTasks: readonly Task[],
  { family, members }: Household,
  today: Day,
): TaskSection[] {
  const groups = groupTasksByAssignee(allTasks, today, family.timeZone);
  const assignees = [...members.filter((member) => !isAdult(member)), ...members.filter(isAdult), undefined];
  return assignees.flatMap((assignee) => {
    const tasks = groups.get(assignee?.id ?? null);
    if (!tasks) return [];
    const title = assignee?.displayName ?? UNASSIGNED_LABEL;
    return {
      key: assignee?.id ?? "unassigned",
      title,
      tasks,
      assignee,
      summary: summarizeTasks(tasks, assignee),
    };
  });
}

export function buildSectionsByDate(
  allTasks: readonly Task[],
  { family }: Household,
  today: Day,
): TaskSection[] {
  return [...groupTasksByPeriod(allTasks, today, family.timeZone)].map(([period, tasks]) => ({
    key: period,
    title: PERIOD_TITLES[period],
    tasks,
    summary: period === "history" ? undefined : summarizeTasks(tasks),
    isSingleDay: period === "today" || period === "tomorrow",
  }));
}
