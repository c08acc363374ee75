import { openApp, openSettings, pressButton } from "./support/app";
import { expect, test } from "./support/fixtures";

async function openSignOutConfirmation(page) {
  await pressButton(page, "Dana's profile");
  await pressButton(page, "Sign out");
  await page.getByRole("dialog", { name: "Sign out?" }).waitFor();
}

test("the browser's Back cancels a screen's confirmation", async ({ page, server, parent }) => {
  await parent.post("/members", { displayName: "Sam" });
  await openApp(page, server, parent);
  await openSettings(page);
  const memberRow = page.getByRole("button", { name: /^Sam Child/ });
  await memberRow.click();
  await pressButton(page, "Remove from family");
  await page.getByRole("dialog", { name: "Remove Sam?" }).waitFor();
  await page.goBack();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(memberRow).toBeVisible();
});

test("the browser's Back closes a sheet with its confirmation", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openSignOutConfirmation(page);
  await page.goBack();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByText("Nothing planned today")).toBeVisible();
});

test("a confirmation closes when the session is revoked", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openSignOutConfirmation(page);
  await parent.post("/auth/sign-out-everywhere");
  await page.getByText("Email me a code").waitFor();

  await expect(page.getByRole("dialog")).toHaveCount(0);
});
