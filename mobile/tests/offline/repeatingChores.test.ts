import {
  DAY_MS,
  HOUR_MS,
  isTaskOutstanding,
  listChildTasksForToday,
  taskCollection,
} from "@wrenhouse/domain";
import { sendAction, setUpChores } from "../../../backend/tests/chores/setUpChores";
import { TEST_TIME_ZONE } from "../../../backend/tests/support/testServer";
import { buildDeleteEffect } from "../../src/offline/outboxEntry";
import { buildCompleteCommand, buildReopenCommand, buildSkipCommand } from "../../src/offline/taskCommands";
import { NETWORKS, startDevice } from "./support/testDevice";

const [WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = ["2027-03-10", "2027-03-11", "2027-03-12", "2027-03-13"];
const CHANGED_NOTICE = "This didn't count, because the chore was changed or deleted in the meantime.";

const home = setUpChores();

const addDailyTask = (fields = {}) => home.addTask({ repeat: "daily", dueAt: WEDNESDAY, ...fields });
const addRotatingTask = () =>
  addDailyTask({ assigneeId: null, rotation: [home.mia.member.id, home.sam.member.id] });

/** Sets the clock of the server and of every device to the morning of `day`. */
const setDay = (day) => home.server.clock.set(`${day}T16:00:00Z`);
const setDayAndRunJobs = (day) => home.runJobsAt(`${day}T16:00:00Z`);

async function startOfflineDevice(client) {
  const device = await startDevice(home.server, client);
  device.network = NETWORKS.offline;
  return device;
}

const findInstance = (device, day) => device.listRecords().find((task) => task.dueAt.startsWith(day));
const listOutstandingDueDates = (device) =>
  device
    .listRecords()
    .filter(isTaskOutstanding)
    .map((task) => task.dueAt);

function enqueueTransition(device, buildCommand, day) {
  const { client, engine } = device;
  const nowMs = engine.connection.getServerTime();
  return engine.writer.enqueueCommand(
    buildCommand(findInstance(device, day), client.family, client.member, nowMs),
  );
}

const completeInstance = (device, day) => enqueueTransition(device, buildCompleteCommand, day);

async function completeEachDay(device, days, startDay = setDayAndRunJobs) {
  for (const day of days) {
    await startDay(day);
    await completeInstance(device, day);
  }
}

describe("an offline device", () => {
  test("shows a child the new day's chore in place of yesterday's", async () => {
    await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    setDay(THURSDAY);
    expect(listChildTasksForToday(tablet.listRecords(), THURSDAY, TEST_TIME_ZONE)).toMatchObject([
      { dueAt: THURSDAY, status: "open" },
    ]);
  });

  test.each([
    ["daily", {}],
    ["daily at a time", { dueAt: "2027-03-10T23:00:00Z" }],
    ["on chosen weekdays", { repeat: "weekly", weekdays: [1, 3, 5] }],
    ["weekly", { repeat: "weekly" }],
  ])("derives the same instances as a running server: %s", async (_schedule, fields) => {
    await addDailyTask(fields);
    const tablet = await startOfflineDevice(home.sam);
    for (let dayCount = 0; dayCount < 10; dayCount += 1) {
      home.server.clock.advance(DAY_MS);
      await home.server.runJobs();
    }
    expect(new Set(tablet.listRecords())).toEqual(new Set(await home.sam.list("/tasks")));
  });

  test("still shows today's chore after its slow clock is corrected", async () => {
    await addDailyTask();
    const tablet = await startDevice(home.server, home.sam, { clockSkewMs: -DAY_MS });
    tablet.network = NETWORKS.offline;
    tablet.clockSkewMs = 0;
    expect(listOutstandingDueDates(tablet)).toEqual([WEDNESDAY]);
  });

  test("keeps a Done across a restart", async () => {
    await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    await completeEachDay(tablet, [FRIDAY]);
    await tablet.restart();
    expect(findInstance(tablet, FRIDAY).status).toBe("done");
  });

  test("shows no turn of a series that was deleted during a sibling's turn", async () => {
    const { id } = await addRotatingTask();
    const tablet = await startDevice(home.server, home.sam);
    await home.parent.delete(`/tasks/${id}`);
    await tablet.engine.synchronize();
    setDay(THURSDAY);
    expect(tablet.listRecords()).toEqual([]);
  });
});

describe.each([
  ["kept running", setDayAndRunJobs],
  ["was off", setDay],
])("after days offline, while the server %s", (_serverState, startDay) => {
  test("each Done pays once, although the first replies are lost", async () => {
    await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    await completeEachDay(tablet, [THURSDAY, SATURDAY], startDay);
    tablet.network = NETWORKS.losingReplies;
    await tablet.engine.synchronize();
    await tablet.reconnect();
    expect(await home.getBalance()).toBe(20);
    expect(await home.listDueDates("done")).toEqual([THURSDAY, SATURDAY]);
  });

  test("an undone Done pays nothing", async () => {
    await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    await completeEachDay(tablet, [WEDNESDAY, THURSDAY], startDay);
    await enqueueTransition(tablet, buildReopenCommand, THURSDAY);
    await completeEachDay(tablet, [FRIDAY], startDay);
    await tablet.reconnect();
    expect(await home.getBalance()).toBe(20);
    expect(listOutstandingDueDates(tablet)).toEqual([SATURDAY]);
  });

  test("each Done that needs approval pays when it is approved", async () => {
    await addDailyTask({ requiresApproval: true });
    const tablet = await startOfflineDevice(home.sam);
    await completeEachDay(tablet, [THURSDAY, FRIDAY], startDay);
    await tablet.reconnect();
    expect(await home.getBalance()).toBe(0);
    for (const task of await home.listTasks("awaiting_approval"))
      await sendAction(home.parent, task, "approve");
    expect(await home.getBalance()).toBe(20);
  });

  test("children who take turns are each paid for their own days", async () => {
    await addRotatingTask();
    const [samTablet, miaTablet] = await Promise.all([home.sam, home.mia].map(startOfflineDevice));
    await completeEachDay(samTablet, [THURSDAY], startDay);
    await completeEachDay(miaTablet, [FRIDAY], startDay);
    await completeEachDay(samTablet, [SATURDAY], startDay);
    await samTablet.reconnect();
    await miaTablet.reconnect();
    expect([await home.getBalance(home.sam), await home.getBalance(home.mia)]).toEqual([20, 10]);
  });

  test("an instance that two devices completed pays once", async () => {
    await addDailyTask();
    const devices = await Promise.all([home.sam, home.parent].map(startOfflineDevice));
    for (const device of devices) await completeEachDay(device, [FRIDAY], startDay);
    for (const device of devices) await device.reconnect();
    expect(await home.getBalance()).toBe(10);
  });

  test("an adult's skip reaches the instance that was skipped", async () => {
    await addDailyTask();
    const phone = await startOfflineDevice(home.parent);
    await startDay(FRIDAY);
    await enqueueTransition(phone, buildSkipCommand, FRIDAY);
    await phone.reconnect();
    expect(await home.listDueDates("skipped")).toEqual([FRIDAY]);
  });

  test("an adult's edit reaches the current instance", async () => {
    await addDailyTask();
    const phone = await startOfflineDevice(home.parent);
    await startDay(FRIDAY);
    await phone.editTask(findInstance(phone, FRIDAY).id, { title: "Feed the cat" });
    await phone.reconnect();
    expect(await home.listTasks("open")).toMatchObject([{ dueAt: FRIDAY, title: "Feed the cat" }]);
  });

  test("an adult's delete of the current instance ends the series", async () => {
    await addDailyTask();
    const phone = await startOfflineDevice(home.parent);
    await startDay(FRIDAY);
    const { id } = findInstance(phone, FRIDAY);
    const effects = [buildDeleteEffect(taskCollection, id)];
    await phone.engine.writer.enqueueCommand({
      method: "DELETE",
      path: `/tasks/${id}`,
      label: "Delete",
      effects,
    });
    expect(listOutstandingDueDates(phone)).toEqual([]);
    await phone.reconnect();
    expect(await home.listTasks("open")).toEqual([]);
  });

  test("a series that was postponed offline pays for its new days", async () => {
    const { id } = await addDailyTask();
    const phone = await startOfflineDevice(home.parent);
    await phone.editTask(id, { dueAt: FRIDAY });
    await completeEachDay(phone, [FRIDAY, SATURDAY], startDay);
    await phone.reconnect();
    expect(await home.listDueDates("done")).toEqual([FRIDAY, SATURDAY]);
  });

  test("an overdue one-off that was made daily pays from the day of that edit", async () => {
    const { id } = await home.addTask({ dueAt: WEDNESDAY });
    const phone = await startOfflineDevice(home.parent);
    await startDay(FRIDAY);
    await phone.editTask(id, { repeat: "daily" });
    await completeEachDay(phone, [FRIDAY, SATURDAY], startDay);
    await phone.reconnect();
    expect(await home.listDueDates("done")).toEqual([FRIDAY, SATURDAY]);
  });

  test("a series that was added offline pays for each day", async () => {
    const phone = await startOfflineDevice(home.parent);
    await phone.addTask("Dishes", {
      assigneeId: home.sam.member.id,
      points: 10,
      repeat: "daily",
      dueAt: WEDNESDAY,
    });
    await completeEachDay(phone, [WEDNESDAY, THURSDAY, FRIDAY], startDay);
    await phone.reconnect();
    expect(await home.getBalance()).toBe(30);
  });
});

describe("when an adult changes the series while a child is offline", () => {
  test.each([
    ["deletes it", (id) => home.parent.delete(`/tasks/${id}`)],
    ["makes it weekly", (id) => home.parent.patch(`/tasks/${id}`, { repeat: "weekly" })],
    ["stops its repeats", (id) => home.parent.patch(`/tasks/${id}`, { repeat: "none" })],
    ["gives it to a sibling", (id) => home.parent.patch(`/tasks/${id}`, { assigneeId: home.mia.member.id })],
  ])("and %s, each later Done becomes a notice and pays nobody", async (_change, changeSeries) => {
    const { id } = await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    await changeSeries(id);
    await completeEachDay(tablet, [THURSDAY, FRIDAY]);
    await tablet.reconnect();
    expect(await home.parent.list("/point-entries")).toEqual([]);
    expect(tablet.listRefusals()).toMatchObject([
      { label: "Finish Feed the dog (Thu, Mar 11)", refusalReason: CHANGED_NOTICE },
      { label: "Finish Feed the dog (Fri, Mar 12)", refusalReason: CHANGED_NOTICE },
    ]);
  });

  test("a later Done pays the points that the adult set", async () => {
    const { id } = await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    await home.parent.patch(`/tasks/${id}`, { points: 3 });
    await completeEachDay(tablet, [THURSDAY]);
    await tablet.reconnect();
    expect(await home.getBalance()).toBe(3);
  });

  test("a Done from a day before the series was deleted still pays", async () => {
    await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    await completeEachDay(tablet, [THURSDAY, FRIDAY]);
    await home.parent.delete(`/tasks/${findInstance(tablet, FRIDAY).id}`);
    await tablet.reconnect();
    expect(await home.listDueDates("done")).toEqual([THURSDAY]);
  });

  test("a Done from before its instance was postponed still pays", async () => {
    await addDailyTask();
    const tablet = await startOfflineDevice(home.sam);
    await completeEachDay(tablet, [THURSDAY]);
    home.server.clock.advance(HOUR_MS);
    await home.parent.patch(`/tasks/${findInstance(tablet, THURSDAY).id}`, { dueAt: SATURDAY });
    await tablet.reconnect();
    expect(await home.getBalance()).toBe(10);
  });
});

describe("a child who changes the device's clock", () => {
  let tablet;
  beforeEach(async () => {
    await addDailyTask();
    tablet = await startOfflineDevice(home.sam);
  });

  test("sees today's chore again after setting it forward and back", async () => {
    tablet.clockSkewMs = 30 * DAY_MS;
    await tablet.engine.synchronize();
    tablet.clockSkewMs = 0;
    await tablet.restart();
    expect(listOutstandingDueDates(tablet)).toEqual([WEDNESDAY]);
  });

  test("cannot reopen a chore that the server has marked as missed by setting it back", async () => {
    await setDayAndRunJobs(SATURDAY);
    await tablet.reconnect();
    tablet.clockSkewMs = -2 * DAY_MS;
    await tablet.restart();
    expect(listOutstandingDueDates(tablet)).toEqual([SATURDAY]);
  });

  test("is not paid for days that have not come", async () => {
    for (const [dayOffset, day] of [WEDNESDAY, THURSDAY, FRIDAY].entries()) {
      tablet.clockSkewMs = dayOffset * DAY_MS;
      await completeInstance(tablet, day);
    }
    await tablet.reconnect();
    expect(await home.listDueDates("done")).toEqual([WEDNESDAY]);
  });

  test("sees today's chore again once the server has answered", async () => {
    tablet.clockSkewMs = 2 * DAY_MS;
    await tablet.engine.synchronize();
    await tablet.reconnect();
    expect(listOutstandingDueDates(tablet)).toEqual([WEDNESDAY]);
  });
});
