import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Alert } from "react-native";
import { createFamily, joinFamily, renderApp } from "../support/renderApp";

async function openSettings(user, adapterOverrides = {}) {
  await renderApp(user, adapterOverrides);
  await userEvent.press(screen.getByText("More"));
  await userEvent.press(await screen.findByText("Family & Settings"));
}

async function startNewMember(parent) {
  await openSettings(parent);
  await userEvent.press(await screen.findByText("Add member"));
  await userEvent.paste(await screen.findByLabelText("Name"), "Sam");
}

test("a birthday chosen in the native picker reaches the server as that day", async () => {
  const parent = await createFamily();
  await startNewMember(parent);
  await userEvent.press(screen.getByText("Add a date"));
  fireEvent(screen.getByLabelText("Birthday date"), "change", {
    nativeEvent: { timestamp: Date.parse("2018-05-04T12:00:00Z") },
  });
  await userEvent.press(screen.getByText("Save"));
  await waitFor(async () =>
    expect((await parent.get("/members")).items[1]).toMatchObject({
      displayName: "Sam",
      birthday: "2018-05-04",
    }),
  );
});

test("leaving a form with typed text asks first", async () => {
  const alertSpy = jest.spyOn(Alert, "alert");
  await startNewMember(await createFamily());
  await userEvent.press(screen.getByLabelText("Back"));
  expect(alertSpy.mock.lastCall[0]).toBe("Discard your changes?");
  expect(screen.getByDisplayValue("Sam")).toBeOnTheScreen();
});

test("an adult is not offered the parent role", async () => {
  await startNewMember(await joinFamily(await createFamily(), "adult", "Alex"));
  expect(screen.getByRole("radio", { name: "Adult" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Parent" })).toBeNull();
});

test("a child is not offered Family & Settings", async () => {
  await renderApp(await joinFamily(await createFamily(), "child", "Sam"));
  await userEvent.press(screen.getByText("More"));
  await screen.findByRole("heading", { name: "More" });
  expect(screen.queryByText("Family & Settings")).toBeNull();
});

test("the pairing form shows the wall address that the entry hands in", async () => {
  await openSettings(await createFamily(), { wallUrl: "http://localhost:8082" });
  await userEvent.press(await screen.findByText("Wall screens"));
  await userEvent.press(await screen.findByText("Pair a screen"));
  expect(await screen.findByText("http://localhost:8082")).toBeOnTheScreen();
});

test("a form with an invalid field says so beside its Save button", async () => {
  await startNewMember(await createFamily());
  await userEvent.clear(screen.getByLabelText("Name"));
  await userEvent.press(screen.getByText("Save"));
  expect(await screen.findByText("Not saved yet. Correct 1 field above.")).toBeOnTheScreen();
});

test("Invite offers a member who has no sign-in yet", async () => {
  const parent = await createFamily();
  await parent.post("/members", { displayName: "Sam" });
  await openSettings(parent);
  await userEvent.press(await screen.findByText("Invite"));
  await userEvent.press(await screen.findByText("Invite Sam"));
  expect(await screen.findByText(/Sam gets their own sign-in/)).toBeOnTheScreen();
});
