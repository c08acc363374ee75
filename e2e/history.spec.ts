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
