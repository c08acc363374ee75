import { fillField, openApp, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";
import { waitForServiceWorker } from "./support/serviceWorker";

const getTask = (page, name) => page.getByRole("checkbox", { name, exact: true });

async function openTasks(page, server, client) {
  await openApp(page, server, client);
  await openTab(page, "Tasks");
  await page.getByText("No tasks yet").waitFor();
}

async function addTask(page, title) {
  await pressButton(page, "Add task");
  await fillField(page, "Title", title);
  await pressButton(page, "Save");
  await expect(getTask(page, title)).toBeVisible();
}

test("acceptance 9: a task added offline shows at once, and on a second device after reconnecting", async ({
  page,
  secondPage,
  server,
  parent,
}) => {
  await openTasks(page, server, parent);
  await openTasks(secondPage, server, await server.joinFamily(parent, "adult", "Alex"));
  await page.context().setOffline(true);
  await addTask(page, "Buy milk");
  await expect(page.getByRole("status")).toContainText("Offline. 1 change will sync");
  await expectAccessibleScreen(page, "offline");
  await expect(getTask(secondPage, "Buy milk")).toBeHidden();

  await page.context().setOffline(false);
  await expect(getTask(secondPage, "Buy milk")).toBeVisible();
  await expect(page.getByRole("status")).toBeHidden();
});

test("a phone with no socket catches up when it comes to the foreground", async ({
  page,
  server,
  parent,
}) => {
  await page.routeWebSocket(/socket\.io/, () => {});
  await openTasks(page, server, parent);
  await parent.post("/tasks", { title: "Buy milk" });
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(getTask(page, "Buy milk")).toBeVisible();
});

test("a second tab takes over the first tab's unsent edit, and sends it once", async ({
  page,
  server,
  parent,
}) => {
  await openTasks(page, server, parent);
  await page.route("**/tasks", (route) => route.abort());
  await addTask(page, "Buy milk");

  const secondTab = await page.context().newPage();
  await secondTab.goto(server.url);
  await expect(page.getByText("Wrenhouse is open in another tab.")).toBeVisible();
  await expect.poll(() => parent.list("/tasks")).toHaveLength(1);

  await pressButton(page, "Use it here");
  await openTab(page, "Tasks");
  await expect(getTask(page, "Buy milk")).toHaveCount(1);
});

test("the strip counts the edits that a busy server has not taken", async ({ page, server, parent }) => {
  await openTasks(page, server, parent);
  const headers = { "x-server-time": String(server.clock.now()) };
  await page.route("**/tasks", (route) => route.fulfill({ status: 429, headers, json: {} }));
  await addTask(page, "Buy milk");
  await expect(page.getByRole("status")).toContainText("1 change waiting to sync.");
});

test("a refused edit is explained, and its text can be copied", async ({ page, server, parent }) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await openTasks(page, server, parent);
  await page.context().setOffline(true);
  await addTask(page, "Book the dentist for the week after spring break");
  const otherParent = await server.joinFamily(parent, "parent", "Alex");
  await otherParent.patch(`/members/${parent.member.id}`, { role: "child" });
  await page.context().setOffline(false);

  await expect(page.getByRole("button", { name: "Add task" })).toBeHidden();
  await pressButton(page, /1 change couldn't be saved/);
  await expect(page.getByRole("alert")).toContainText("Ask a grown-up to do this.");
  await expectAccessibleScreen(page, "refused");
  await pressButton(page, "Copy text");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain("Book the dentist");
});

test("dismissing a refused edit asks before its text is lost", async ({ page, server, parent }) => {
  await openTasks(page, server, parent);
  await page.context().setOffline(true);
  await addTask(page, "Buy milk");
  const headers = { "x-server-time": String(server.clock.now()) };
  await page.route("**/tasks", (route) => route.fulfill({ status: 409, headers, json: {} }));
  await page.context().setOffline(false);
  await pressButton(page, /1 change couldn't be saved/);
  await pressButton(page, "Dismiss");
  await expect(page.getByText("Discard this text?")).toBeVisible();
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("a reload with no network opens signed in, with pulled records and unsent edits", async ({
    page,
    server,
    parent,
  }) => {
    await openTasks(page, server, parent);
    await parent.post("/tasks", { title: "Pulled" });
    await expect(getTask(page, "Pulled")).toBeVisible();
    await waitForServiceWorker(page);
    await page.context().setOffline(true);
    await addTask(page, "Unsent");

    await page.reload();
    await openTab(page, "Tasks");
    await expect(getTask(page, "Pulled")).toBeVisible();
    await expect(getTask(page, "Unsent")).toBeVisible();
  });
});
