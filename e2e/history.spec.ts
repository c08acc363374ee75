import { fillField, openApp, pressButton } from "./support/app";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await pressButton(page, "Add task");
  await page.getByRole("heading", { name: "New task" }).waitFor();
});

test("the browser's Back closes a screen and stays in the app", async ({ page }) => {
  await page.goBack();
  await expect(page.getByText("Nothing planned today")).toBeVisible();
});

test("the browser's Back asks before typed text is lost", async ({ page }) => {
  await fillField(page, "Title", "Buy milk");
  await page.goBack();
  await pressButton(page, "Keep editing");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Buy milk");
});

test("a reload asks before typed text is lost", async ({ page }) => {
  await fillField(page, "Title", "Buy milk");
  const dismissal = page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await dismissal;
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Buy milk");
});

test("a reload asks nothing once the form is saved", async ({ page }) => {
  await fillField(page, "Title", "Buy milk");
  await pressButton(page, "Save");
  await page.getByRole("checkbox", { name: "Buy milk" }).waitFor();
  page.on("dialog", (dialog) => dialog.dismiss());
  expect((await page.reload()).ok()).toBe(true);
});

test("a second tab asks before it takes over from a tab with typed text", async ({ page, server }) => {
  await fillField(page, "Title", "Buy milk");
  const secondTab = await page.context().newPage();
  await secondTab.goto(server.url);
  await expect(secondTab.getByText("Wrenhouse is open in another tab, with unsaved changes.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Buy milk");
});
