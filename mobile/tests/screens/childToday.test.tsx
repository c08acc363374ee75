import { screen, userEvent } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { createFamily, joinFamily, renderApp } from "../support/renderApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

async function pressDone() {
  const parent = await createFamily();
  const child = await joinFamily(parent, "child", "Mia");
  await parent.post("/tasks", { title: "Feed the dog", assigneeId: child.member.id, points: 5 });
  await renderApp(child);
  await userEvent.press(await screen.findByLabelText("Done: Feed the dog"));
}

test("Done plays the phone's success haptic", async () => {
  await pressDone();
  await screen.findByLabelText("Undo Feed the dog");
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

test("Done still works on a phone that has no haptics", async () => {
  notificationAsync.mockRejectedValueOnce(new Error("Haptics are unavailable"));
  await pressDone();
  expect(await screen.findByText(/Well done/)).toBeOnTheScreen();
});
