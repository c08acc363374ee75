import { openApp, openSettings, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const fillPin = (page, label, pin) => page.getByLabel(label, { exact: true }).fill(pin);

async function startHandOver(page) {
  await pressButton(page, "Dana's profile");
  await pressButton(page, "Hand over to Mia");
  await fillPin(page, "Choose a 4-digit PIN", "4417");
}

async function unlockWithPin(page, pin) {
  await pressButton(page, "Mia's profile");
  await pressButton(page, "Leave child mode");
  await fillPin(page, "Grown-up's PIN", pin);
  await pressButton(page, "Unlock");
}

test.beforeEach(async ({ page, server, parent }) => {
  await parent.post("/members", { displayName: "Mia" });
  await parent.post("/tasks", { title: "Buy Mia's present", dueAt: "2027-03-10" });
  await openApp(page, server, parent);
});

test("child mode hides the adult's tasks until the adult's PIN is entered", async ({ page }) => {
  await startHandOver(page);
  await pressButton(page, "Hand over");
  await expect(page.getByText("No jobs today")).toBeVisible();
  await expect(page.getByText("Buy Mia's present")).toHaveCount(0);

  await page.reload();
  await unlockWithPin(page, "4417");
  await expect(page.getByRole("checkbox", { name: "Buy Mia's present" })).toBeVisible();
});

test("a wrong PIN keeps the phone in child mode", async ({ page }) => {
  await startHandOver(page);
  await pressButton(page, "Hand over");
  await unlockWithPin(page, "1234");
  await expect(page.getByText("That PIN isn't right")).toBeVisible();
  await expectAccessibleScreen(page, "leave-child-mode");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Hi, Mia" })).toBeVisible();
});

test("a child's PIN from Settings is asked for at the hand-over", async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /Mia's PIN/);
  await fillPin(page, "New 4-digit PIN", "2580");
  await expectAccessibleScreen(page, "pin-editor");
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Mia's PIN Set" }).waitFor();

  await page.reload();
  await startHandOver(page);
  await fillPin(page, "Mia's PIN", "2580");
  await expectAccessibleScreen(page, "hand-over");
  await pressButton(page, "Hand over");
  await expect(page.getByRole("heading", { name: "Hi, Mia" })).toBeVisible();
});
