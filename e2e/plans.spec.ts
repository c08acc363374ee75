import { spendAiActions } from "../backend/tests/support/usage";
import { fillField, openApp, openSettings, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

test("acceptance 11: at the free limit the mic opens the upgrade sheet, and Add event still works", async ({
  page,
  server,
  parent,
}) => {
  await spendAiActions(server, parent, 20);
  await openApp(page, server, parent);
  await page.waitForLoadState("networkidle");
  await pressButton(page, "Open the assistant");
  await expect(page.getByRole("dialog", { name: "Upgrade for more" })).toBeVisible();
  await expectAccessibleScreen(page, "upgrade");
  await page.keyboard.press("Escape");

  await pressButton(page, "Add event");
  await fillField(page, "Title", "Book club");
  await pressButton(page, "Save");
  await expect.poll(() => parent.list("/events")).toMatchObject([{ title: "Book club" }]);
});

test("Subscription shows usage, and says that a release with no store sells nothing", async ({
  page,
  server,
  parent,
}) => {
  await spendAiActions(server, parent, 6);
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, /^Subscription/);
  await expect(page.getByText("6 of 20")).toBeVisible();
  await expect(page.getByText("Purchases are unavailable")).toBeVisible();
  await expectAccessibleScreen(page, "subscription");
});
