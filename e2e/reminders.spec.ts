import { fillField, openApp, openSettings, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const PHARMACY = { title: "Call the pharmacy", remindAt: "2027-03-10T15:30:00.000Z" };

test("a repeating reminder added by hand is listed with its next time", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openTab(page, "More");
  await pressButton(page, /^Reminders/);
  await expectAccessibleScreen(page, "reminders-empty");
  await pressButton(page, "Add reminder");
  await fillField(page, "Title", "Bins out");
  await pressButton(page, "Add a date");
  await pressButton(page, "Add a time");
  await page.getByLabel("When time").fill("19:00");
  await page.getByRole("radio", { name: "Weekly" }).click();
  await page.getByRole("checkbox", { name: "Thu" }).click();
  await expectAccessibleScreen(page, "reminder-form");
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: /Bins out Tomorrow · 7:00 PM/ })).toBeVisible();
});

test("snoozing a reminder moves it on Today", async ({ page, server, parent }) => {
  await parent.post("/reminders", PHARMACY);
  await openApp(page, server, parent);
  await pressButton(page, /^Call the pharmacy/);
  await expectAccessibleScreen(page, "reminder-detail");
  await pressButton(page, "1 hour");
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /Snoozed · Today · 10:30 AM/ })).toBeVisible();
});

test("with notifications denied, a due reminder shows a banner that opens it", async ({
  page,
  server,
  parent,
}) => {
  await parent.post("/reminders", PHARMACY);
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, "Notifications");
  await expect(page.getByText("You'll see a banner")).toBeVisible();
  await expectAccessibleScreen(page, "notifications");

  await page.clock.fastForward("31:00");
  await expectAccessibleScreen(page, "banner");
  await pressButton(page.getByRole("alert"), /Call the pharmacy/);
  await expect(page.getByRole("button", { name: "Mark as done" })).toBeVisible();
});

test.describe("on a phone in another zone", () => {
  test.use({ timezoneId: "Europe/London" });

  test("Today shows home times and says so", async ({ page, server, parent }) => {
    await parent.post("/reminders", PHARMACY);
    await openApp(page, server, parent);
    await expect(page.getByText("Times are home times")).toBeVisible();
    await expect(page.getByText("Today · 9:30 AM")).toBeVisible();
  });
});
