import {
  alignDueAtToWeekdays,
  buildNewRecord,
  buildNextInstance,
  groupTasksByAssignee,
  groupTasksByPeriod,
  isTaskOverdue,
  listChildTasksForToday,
  listTasksDueToday,
  omitPastInstances,
  taskCollection,
} from "../src";

const TIME_ZONE = "America/Chicago";
const TODAY = "2027-03-10";
const NOW = "2027-03-10T15:00:00.000Z";
const DONE = { status: "done", completedAt: NOW };

function buildTask({ title = "Dishes", ...values }) {
  const origin = { id: title, familyId: "family", memberId: "member", source: "app", nowMs: 0 };
  return {
    ...buildNewRecord(taskCollection, taskCollection.fieldsSchema.parse({ title }), origin),
    ...values,
  };
}

const completeInstance = (task) => buildNextInstance({ ...task, ...DONE }, Date.parse(NOW), TIME_ZONE);
const listTitles = (tasks) => tasks.map((task) => task.title);

describe("the next instance", () => {
  test("returns to its wall-clock time after a clock change skips that time", () => {
    const onClockChange = completeInstance(buildTask({ repeat: "daily", dueAt: "2027-03-13T08:30:00.000Z" }));
    expect(completeInstance(onClockChange).dueAt).toBe("2027-03-15T07:30:00.000Z");
  });

  test("is due tomorrow if the series was added after today's time", () => {
    const task = buildTask({ repeat: "daily", dueAt: "2027-03-05T13:00:00.000Z", createdAt: NOW });
    expect(completeInstance(task).dueAt).toBe("2027-03-11T13:00:00.000Z");
  });

  test("falls on the next chosen weekday", () => {
    const task = buildTask({ repeat: "weekly", weekdays: [1, 2, 3, 4, 5], dueAt: "2027-03-12" });
    expect(completeInstance(task).dueAt).toBe("2027-03-15");
  });

  test("follows an instance that was moved to another weekday", () => {
    const task = buildTask({ repeat: "weekly", seriesStart: "2027-03-01", dueAt: "2027-03-11" });
    expect(completeInstance(task).dueAt).toBe("2027-03-18");
  });
});

test("a task with only a day is overdue once that day ends in the family's zone", () => {
  const isOverdueAt = (instant) => isTaskOverdue(buildTask({ dueAt: TODAY }), Date.parse(instant), TIME_ZONE);
  expect(["2027-03-10T23:59:00-06:00", "2027-03-11T00:00:00-06:00"].map(isOverdueAt)).toEqual([false, true]);
});

test("a task due on the last valid date is not overdue", () => {
  expect(isTaskOverdue(buildTask({ dueAt: "9999-12-31" }), Date.parse(NOW), TIME_ZONE)).toBe(false);
});

describe("lists", () => {
  const tasks = [
    { title: "Undated" },
    { title: "Tomorrow", dueAt: "2027-03-11" },
    { title: "Done today", dueAt: TODAY, ...DONE },
    { title: "Tonight", dueAt: "2027-03-11T02:00:00.000Z" },
    { title: "Overdue", dueAt: "2027-03-01" },
    { title: "Missed", dueAt: "2027-03-08", status: "missed" },
    {
      title: "Done last night",
      dueAt: "2027-03-09",
      status: "done",
      completedAt: "2027-03-10T03:00:00.000Z",
    },
  ].map(buildTask);

  test("today's list holds what is overdue, due today or ticked today, earliest first", () => {
    expect(listTitles(listTasksDueToday(tasks, TODAY, TIME_ZONE))).toEqual([
      "Overdue",
      "Tonight",
      "Done today",
    ]);
  });

  test("grouping by period puts each task in one period, in display order", () => {
    const groups = [...groupTasksByPeriod(tasks, TODAY, TIME_ZONE)];
    expect(groups.map(([period, group]) => [period, ...listTitles(group)])).toEqual([
      ["overdue", "Overdue"],
      ["today", "Tonight", "Done today"],
      ["tomorrow", "Tomorrow"],
      ["undated", "Undated"],
      ["history", "Done last night", "Missed"],
    ]);
  });

  test("grouping by assignee lists a chore once after it is ticked", () => {
    const task = buildTask({ repeat: "daily", dueAt: TODAY, ...DONE });
    const next = completeInstance(task);
    const groups = groupTasksByAssignee([{ ...task, nextInstanceId: next.id }, next], TODAY, TIME_ZONE);
    expect(groups.get(null)).toMatchObject([{ id: task.id }]);
  });
});

test("the history lists an evening's chore below the next day's", () => {
  const tasks = [
    buildTask({ title: "Monday evening", dueAt: "2027-03-09T00:00:00.000Z", status: "missed" }),
    buildTask({ title: "Tuesday", dueAt: "2027-03-09", status: "missed" }),
  ];
  expect(listTitles(groupTasksByPeriod(tasks, TODAY, TIME_ZONE).get("history"))).toEqual([
    "Tuesday",
    "Monday evening",
  ]);
});

test("aligning to a weekday after a clock change keeps the wall-clock time", () => {
  const schedule = { repeat: "weekly", weekdays: [1], dueAt: NOW };
  expect(alignDueAtToWeekdays(schedule, TIME_ZONE)).toBe("2027-03-15T14:00:00.000Z");
});

test("omitting past instances keeps a series' current instance and a done one-off", () => {
  const tasks = [
    { title: "Past", status: "missed", nextInstanceId: "Current" },
    { title: "Current" },
    { title: "One-off", ...DONE },
  ].map(buildTask);
  expect(listTitles(omitPastInstances(tasks))).toEqual(["Current", "One-off"]);
});

describe("a chore that has awaited approval since yesterday", () => {
  const tasks = [
    {
      title: "Waiting",
      dueAt: "2027-03-09",
      status: "awaiting_approval",
      completedAt: "2027-03-09T15:00:00.000Z",
    },
    { title: "Open", dueAt: TODAY },
  ].map(buildTask);

  test("is left out of the adults' list for today", () => {
    expect(listTitles(listTasksDueToday(tasks, TODAY, TIME_ZONE))).toEqual(["Open"]);
  });

  test("comes last in the child's list", () => {
    expect(listTitles(listChildTasksForToday(tasks, TODAY, TIME_ZONE))).toEqual(["Open", "Waiting"]);
  });
});
