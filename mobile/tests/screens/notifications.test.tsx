import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native";
import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS, noteCollection, taskCollection } from "@wrenhouse/domain";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { App } from "../../src/App";
import { createNativeNotifications } from "../../src/device/notifications/nativeNotifications";
import { registerBackgroundSync } from "../../src/notifications/backgroundSync";
import { mountedApp } from "../../src/notifications/mountedApp";
import { createNodeTransport } from "../support/nodeTransport";
import { createFamily, joinFamily, renderApp } from "../support/renderApp";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: {} }));

const DUE_AT = "2027-03-10T18:00:00.000Z";
const triggersById = new Map();
const listScheduledTitles = () => [...triggersById.values()].map(({ title }) => title);

function setExactAlarmSetting(alarm) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm },
  });
}

function denyPermission() {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
    android: {},
  });
}

let nowMs;
const clock = { now: () => nowMs };

let parent;
let task;
beforeEach(async () => {
  nowMs = Date.parse(DUE_AT) - HOUR_MS;
  triggersById.clear();
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) =>
    triggersById.set(notification.id, { ...notification, trigger }),
  );
  notifee.cancelTriggerNotification.mockImplementation(async (id) => triggersById.delete(id));
  notifee.getTriggerNotifications.mockImplementation(async () =>
    [...triggersById.values()].map(({ trigger, ...notification }) => ({ notification, trigger })),
  );
  notifee.onBackgroundEvent.mockClear();
  AppState.addEventListener.mockClear();
  setExactAlarmSetting(AndroidNotificationSetting.ENABLED);
  parent = await createFamily();
  task = await parent.post("/tasks", { title: "Pay the water bill", dueAt: DUE_AT });
});

function emitAppState(state) {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === "change") listener(state);
  }
}

const getScheduler = () => mountedApp.getState().scheduler;

async function renderUntilScheduled(adapterOverrides = {}) {
  const device = await renderApp(parent, {
    clock,
    notifications: createNativeNotifications(clock),
    ...adapterOverrides,
  });
  await waitFor(() => expect(getScheduler()).toBeDefined());
  // Skips the start-up delay.
  emitAppState("background");
  await waitFor(() => expect(listScheduledTitles()).toEqual(["Pay the water bill"]));
  return device;
}

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])("with exact alarm setting %i, a due task gets alarm type %i", async (setting, expectedType) => {
  setExactAlarmSetting(setting);
  await renderUntilScheduled();
  expect([...triggersById.values()][0].trigger).toMatchObject({
    timestamp: Date.parse(DUE_AT),
    alarmManager: { type: expectedType },
  });
});

test("a task finished on another phone no longer alarms after a background run", async () => {
  registerBackgroundSync(await renderUntilScheduled());
  screen.unmount();
  await parent.post(`/tasks/${task.id}/complete`);
  expect(listScheduledTitles()).toHaveLength(1);
  await defineTask.mock.lastCall[1]();
  expect(listScheduledTitles()).toEqual([]);
});

test("a background run sends no request of its own while the app is still loading", async () => {
  const device = await renderUntilScheduled();
  screen.unmount();
  await parent.post(`/tasks/${task.id}/complete`);
  const backgroundTransport = jest.fn(device.transport);
  registerBackgroundSync({ ...device, transport: backgroundTransport });

  // The run starts while the app reads its cache.
  let backgroundRun;
  function listKeys() {
    backgroundRun ??= defineTask.mock.lastCall[1]();
    return device.storage.listKeys();
  }
  render(<App device={{ ...device, storage: { ...device.storage, listKeys } }} />);
  await screen.findByText("More");
  await backgroundRun;
  expect(listScheduledTitles()).toEqual([]);
  expect(backgroundTransport).not.toHaveBeenCalled();
});

test.each([
  { overdueMs: 5 * MINUTE_MS, expectedTitles: ["Pay the water bill"] },
  { overdueMs: 2 * HOUR_MS, expectedTitles: [] },
])(
  "a refresh $overdueMs ms after an undelivered alarm leaves $expectedTitles",
  async ({ overdueMs, expectedTitles }) => {
    await renderUntilScheduled();
    nowMs = Date.parse(DUE_AT) + overdueMs;
    await getScheduler().refresh();
    expect(listScheduledTitles()).toEqual(expectedTitles);
  },
);

test("a change of the phone's zone creates the triggers again", async () => {
  const regionalSettings = { timeZone: "America/Chicago", locale: "en-US" };
  await renderUntilScheduled({ getRegionalSettings: () => regionalSettings });
  notifee.createTriggerNotification.mockClear();
  regionalSettings.timeZone = "America/Denver";
  emitAppState("active");
  await waitFor(() => expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1));
});

test("leaving the app refreshes the schedule without waiting for a timer", async () => {
  await renderUntilScheduled();
  await parent.post(`/tasks/${task.id}/complete`);
  await getScheduler().engine.pull([taskCollection]);
  emitAppState("background");
  await new Promise(setImmediate);
  expect(listScheduledTitles()).toEqual([]);
});

test("a change to a collection that no notification reads leaves the plan current", async () => {
  await renderUntilScheduled();
  await parent.post("/notes", { text: "Locker code 4417" });
  await getScheduler().engine.pull([noteCollection]);
  expect(getScheduler().isStale()).toBe(false);
});

describe("an approval that is decided elsewhere", () => {
  async function pullAndRefresh() {
    await getScheduler().engine.synchronize();
    await getScheduler().refresh();
  }

  async function finishChoreAsChild() {
    const child = await joinFamily(parent, "child", "Mia");
    const chore = await parent.post("/tasks", {
      title: "Dishes",
      assigneeId: child.member.id,
      requiresApproval: true,
    });
    await child.post(`/tasks/${chore.id}/complete`);
    await pullAndRefresh();
    return chore;
  }

  test("leaves the notification center", async () => {
    await renderUntilScheduled();
    const chore = await finishChoreAsChild();
    const [{ id }] = notifee.displayNotification.mock.lastCall;
    await parent.post(`/tasks/${chore.id}/approve`);
    await pullAndRefresh();
    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(id);
  });

  test("loses its banner when notifications are denied", async () => {
    await renderUntilScheduled();
    denyPermission();
    const chore = await finishChoreAsChild();
    await screen.findByText("Waiting for your approval");
    await parent.post(`/tasks/${chore.id}/approve`);
    await pullAndRefresh();
    // Shorter than the banner's own duration.
    await waitFor(() => expect(screen.queryByText("Waiting for your approval")).toBeNull(), {
      timeout: 5000,
    });
  });
});

test("a task that comes due before the first refresh still gets its banner", async () => {
  denyPermission();
  await renderApp(parent, { clock });
  await waitFor(() => expect(getScheduler()).toBeDefined());
  nowMs = Date.parse(DUE_AT) + 1000;
  expect(await screen.findByText("Due at 12:00 PM")).toBeOnTheScreen();
});

test("tapping a notification opens its record", async () => {
  await renderUntilScheduled();
  const [notification] = triggersById.values();
  const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
  await emitBackgroundEvent({ type: EventType.PRESS, detail: { notification } });
  expect(await screen.findByRole("heading", { name: "Task" })).toBeOnTheScreen();
});

test("signing out removes scheduled and delivered notifications", async () => {
  await renderUntilScheduled({ dialogs: { confirm: async () => true, Host: () => null } });
  notifee.cancelDisplayedNotifications.mockClear();
  await userEvent.press(screen.getByLabelText("Dana's profile"));
  await userEvent.press(await screen.findByText("Sign out"));
  await waitFor(() => expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled());
  expect(listScheduledTitles()).toEqual([]);
});

test("a hand-over cancels the adult's alerts before the child's records have loaded", async () => {
  await parent.post("/members", { displayName: "Mia" });
  const transport = createNodeTransport(process.env.TEST_SERVER_URL);
  let isHandedOver = false;
  await renderUntilScheduled({
    transport(request) {
      isHandedOver ||= request.path === "/child-mode/enter";
      return isHandedOver && request.path.startsWith("/tasks") ? new Promise(() => {}) : transport(request);
    },
  });
  await userEvent.press(screen.getByLabelText("Dana's profile"));
  await userEvent.press(await screen.findByText("Hand over to Mia"));
  await userEvent.type(await screen.findByLabelText("Choose a 4-digit PIN"), "4417");
  await userEvent.press(screen.getByRole("button", { name: "Hand over" }));
  await waitFor(() => expect(listScheduledTitles()).toEqual([]));
});
