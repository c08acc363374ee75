import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { defineTask } from "expo-task-manager";
import { registerBackgroundSync } from "../../src/notifications/backgroundSync";
import { createNodeTransport } from "../support/nodeTransport";
import { createFamily, renderApp } from "../support/renderApp";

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

let parent;
let task;
beforeEach(async () => {
  triggersById.clear();
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) =>
    triggersById.set(notification.id, { ...notification, trigger }),
  );
  notifee.cancelTriggerNotification.mockImplementation(async (id) => triggersById.delete(id));
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...triggersById.keys()]);
  setExactAlarmSetting(AndroidNotificationSetting.ENABLED);
  parent = await createFamily();
  task = await parent.post("/tasks", { title: "Pay the water bill", dueAt: DUE_AT });
});

async function renderUntilScheduled(adapterOverrides = {}) {
  const device = await renderApp(parent, adapterOverrides);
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

test("tapping a notification opens its record", async () => {
  await renderUntilScheduled();
  const [notification] = triggersById.values();
  await notifee.onBackgroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });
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
