import { DAY_MS } from "@wrenhouse/domain";
import { chooseOption, fillField, openApp, openSettings, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const getBalanceButton = (page, points) =>
  page.getByRole("button", { name: new RegExp(`^${points} points`) });

let sam;
test.beforeEach(async ({ server, parent }) => {
  sam = await server.joinFamily(parent, "child", "Sam");
});

function addTask(parent, fields = {}) {
  const task = { title: "Tidy bedroom", assigneeId: sam.member.id, dueAt: "2027-03-10", points: 10 };
  return parent.post("/tasks", { ...task, ...fields });
}

async function openTasks(page, server, parent) {
  await openApp(page, server, parent);
  await openTab(page, "Tasks");
}

test("acceptance 6: a chore's points arrive only after approval", async ({
  page,
  secondPage,
  server,
  parent,
}) => {
  await addTask(parent, { requiresApproval: true });
  await openApp(page, server, sam);
  await pressButton(page, "Done: Tidy bedroom");
  await openTasks(secondPage, server, parent);
  await expect(secondPage.getByText("Sam finished Tidy bedroom")).toBeVisible();
  await expect(getBalanceButton(page, 0)).toBeVisible();
  expect((await sam.get("/me")).member.pointsBalance).toBe(0);
  await expectAccessibleScreen(secondPage, "approval-queue");

  await pressButton(secondPage, "Approve Tidy bedroom");
  await expect(getBalanceButton(page, 10)).toBeVisible();
});

test("acceptance 7: a redemption that the child cannot afford is refused", async ({
  page,
  secondPage,
  server,
  parent,
}) => {
  await parent.post("/point-entries", { memberId: sam.member.id, delta: 5 });
  await parent.post("/rewards", { name: "Ice cream", cost: 20 });
  await openApp(page, server, sam);
  await pressButton(page, "Redeem Ice cream");
  await openTasks(secondPage, server, parent);
  await pressButton(secondPage, "Approve Ice cream");

  await expect(secondPage.getByRole("alert").filter({ hasText: "not enough points" })).toBeVisible();
  await expect(getBalanceButton(page, 5)).toBeVisible();
  expect((await sam.get("/me")).member.pointsBalance).toBe(5);
});

test("a rejected chore returns to the child with the reason", async ({
  page,
  secondPage,
  server,
  parent,
}) => {
  await sam.post(`/tasks/${(await addTask(parent, { requiresApproval: true })).id}/complete`);
  await openTasks(page, server, parent);
  await pressButton(page, "Reject Tidy bedroom");
  await fillField(page, "What still needs doing?", "Under the bed too");
  await expectAccessibleScreen(page, "rejection");
  await pressButton(page, "Send back");

  await openApp(secondPage, server, sam);
  await expect(secondPage.getByText("Try again: Under the bed too")).toBeVisible();
  await expectAccessibleScreen(secondPage, "child-today");
});

test("a child's Done works offline and pays after reconnecting", async ({ page, server, parent }) => {
  await addTask(parent);
  await openApp(page, server, sam);
  await page.getByText("Tidy bedroom").waitFor();
  await page.context().setOffline(true);
  await pressButton(page, "Done: Tidy bedroom");
  await expect(page.getByText("That's everything for today")).toBeVisible();

  await page.context().setOffline(false);
  await expect(getBalanceButton(page, 10)).toBeVisible();
});

test("a tablet that is offline for two nights shows each day's chore, and each Done pays", async ({
  page,
  server,
  parent,
}) => {
  await addTask(parent, { repeat: "daily" });
  await openApp(page, server, sam);
  await page.getByText("Tidy bedroom").waitFor();
  await page.context().setOffline(true);
  for (const morning of ["2027-03-11T15:00:00Z", "2027-03-12T15:00:00Z"]) {
    await pressButton(page, "Done: Tidy bedroom");
    await expect(page.getByText("That's everything for today")).toBeVisible();
    server.clock.set(morning);
    await server.runJobs();
    await page.clock.fastForward(DAY_MS);
  }
  await pressButton(page, "Done: Tidy bedroom");

  await page.context().setOffline(false);
  await expect(getBalanceButton(page, 30)).toBeVisible();
});

test("skipping a chore that takes turns brings the next member's instance", async ({
  page,
  server,
  parent,
}) => {
  await openTasks(page, server, parent);
  await expectAccessibleScreen(page, "tasks-empty");
  await pressButton(page, "Add task");
  await fillField(page, "Title", "Feed the dog");
  await chooseOption(page, "Daily");
  for (const name of ["Sam", "Dana"]) await page.getByRole("checkbox", { name }).click();
  await expectAccessibleScreen(page, "task-form");
  await pressButton(page, "Save");

  await pressButton(page, /Today · Takes turns with Dana/);
  await expectAccessibleScreen(page, "task-detail");
  await pressButton(page, "Skip this time");
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /Tomorrow · Takes turns with Sam/ })).toBeVisible();
});

test("a parent adds a reward and redeems it for a child", async ({ page, server, parent }) => {
  await parent.post("/point-entries", { memberId: sam.member.id, delta: 50 });
  await openTasks(page, server, parent);
  await pressButton(page, "Rewards");
  await pressButton(page, "Add reward");
  await fillField(page, "Name", "Pick the movie");
  await fillField(page, "Cost in points", "30");
  await expectAccessibleScreen(page, "reward-form");
  await pressButton(page, "Save");
  await pressButton(page, "Redeem Pick the movie");
  await expectAccessibleScreen(page, "rewards");
  await pressButton(page, "Approve Pick the movie");
  await expect(getBalanceButton(page, 20)).toBeVisible();
});

test("an adjustment appears in the history with its note", async ({ page, server, parent }) => {
  await openTasks(page, server, parent);
  await pressButton(page, "Rewards");
  await pressButton(page, "History");
  await pressButton(page, "Adjust points");
  await chooseOption(page, "Take points away");
  await fillField(page, "What for", "Left the bike out");
  await expectAccessibleScreen(page, "adjustment");
  await pressButton(page, "Save");
  await expect(page.getByText("Left the bike out")).toBeVisible();
  await expectAccessibleScreen(page, "history");
  await expect.poll(() => sam.list("/point-entries")).toMatchObject([{ delta: -5 }]);
});

test("a long task list stays virtualized while other screens cover it", async ({ page, server, parent }) => {
  await Promise.all(
    Array.from({ length: 150 }, (_, index) => addTask(parent, { title: `Job ${index}`, dueAt: null })),
  );
  await openTasks(page, server, parent);
  await pressButton(page, /^Job 0/);
  await pressButton(page, "Mark as done");
  await pressButton(page, "Back");
  await openSettings(page);
  expect(await page.getByRole("checkbox", { includeHidden: true }).count()).toBeLessThan(50);
});
