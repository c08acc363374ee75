import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createFamily, joinFamily, renderApp } from "../support/renderApp";

let parent;
let child;
beforeEach(async () => {
  parent = await createFamily();
  child = await joinFamily(parent, "child", "Mia");
});

async function finishChore(title) {
  const fields = { title, assigneeId: child.member.id, points: 5, requiresApproval: true };
  const task = await parent.post("/tasks", fields);
  await child.post(`/tasks/${task.id}/complete`);
}

async function openNeedsYou() {
  await renderApp(parent);
  await userEvent.press(await screen.findByText("2 things need you"));
}

test("Approve all credits every chore that waits", async () => {
  await finishChore("Dishes");
  await finishChore("Laundry");
  await openNeedsYou();
  await userEvent.press(await screen.findByText("Approve all 2 chores"));
  await screen.findByText("You're all caught up");
  expect((await child.get("/me")).member.pointsBalance).toBe(10);
});

test("the refusal of a redemption is withdrawn when the balance changes", async () => {
  await finishChore("Dishes");
  const reward = await parent.post("/rewards", { name: "Ice cream", cost: 5 });
  await child.post("/redemptions", { rewardId: reward.id });
  await openNeedsYou();
  await userEvent.press(await screen.findByLabelText("Approve Ice cream"));
  await screen.findByText(/not enough points/);

  await userEvent.press(screen.getByLabelText("Approve Dishes"));
  await screen.findByText(/Has 5 points/);
  expect(screen.queryByText(/not enough points/)).toBeNull();
});

test("a weekly chore that is dated today starts on its chosen weekday", async () => {
  await renderApp(parent);
  await userEvent.press(await screen.findByText("Add task"));
  await userEvent.paste(await screen.findByLabelText("Title"), "Tidy bedroom");
  for (const text of ["Weekly", "Sat", "Save"]) await userEvent.press(await screen.findByText(text));
  await waitFor(async () =>
    expect((await parent.get("/tasks")).items).toMatchObject([{ dueAt: "2027-03-13" }]),
  );
});

test("a new chore that is also for a sibling creates one task for each child", async () => {
  const sibling = await parent.post("/members", { displayName: "Sam" });
  await renderApp(parent);
  await userEvent.press(await screen.findByText("Add task"));
  await userEvent.paste(await screen.findByLabelText("Title"), "Make bed");
  await userEvent.press(screen.getByRole("radio", { name: "Mia" }));
  await userEvent.press(await screen.findByRole("checkbox", { name: "Sam" }));
  await userEvent.press(screen.getByText("Save"));
  await waitFor(async () =>
    expect((await parent.get("/tasks")).items).toMatchObject([
      { assigneeId: child.member.id },
      { assigneeId: sibling.id },
    ]),
  );
});

test("a past instance offers the current one in place of a delete that would end the series", async () => {
  const task = await parent.post("/tasks", { title: "Dishes", repeat: "daily" });
  await parent.post(`/tasks/${task.id}/skip`);
  await renderApp(parent);
  await userEvent.press(screen.getByText("Tasks"));
  await userEvent.press(await screen.findByText("By date"));
  await userEvent.press(await screen.findByText(/^Skipped/));
  const link = await screen.findByText(/Open the current one/);
  expect(screen.queryByLabelText("Delete task")).toBeNull();

  await userEvent.press(link);
  expect(await screen.findByLabelText("Delete task")).toBeOnTheScreen();
});

test("Today lists the adults' tasks and the reminders above the children's chores", async () => {
  await parent.post("/tasks", { title: "Make bed", dueAt: "2027-03-10", assigneeId: child.member.id });
  await parent.post("/tasks", { title: "Pay rent", dueAt: "2027-03-10" });
  await parent.post("/reminders", { title: "Call the plumber" });
  await renderApp(parent);
  const listLabels = () => screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);
  await waitFor(() => expect(listLabels()).toEqual(["Pay rent", "Call the plumber", "Make bed"]));
});

test("a reminder is checked off from Today", async () => {
  await parent.post("/reminders", { title: "Call the plumber" });
  await renderApp(parent);
  await userEvent.press(await screen.findByLabelText("Call the plumber"));
  await waitFor(async () =>
    expect((await parent.get("/reminders")).items).toMatchObject([{ doneAt: expect.any(String) }]),
  );
});
