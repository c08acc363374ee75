import { readFileSync } from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import { fillField, openApp, openSettings, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

async function openYourData(page) {
  await openSettings(page);
  await pressButton(page, /^Your data/);
}

test("export downloads a zip of the family's records", async ({ page, server, parent }) => {
  await parent.post("/notes", { text: "Locker code 4417" });
  await openApp(page, server, parent);
  await openYourData(page);
  await expectAccessibleScreen(page, "your-data");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export everything"),
  ]);
  expect(strFromU8(unzipSync(readFileSync(await download.path()))["notes.json"])).toContain(
    "Locker code 4417",
  );
});

test("a child deletes their account from their avatar", async ({ page, server, parent }) => {
  await openApp(page, server, await server.joinFamily(parent, "child", "Sam"));
  await pressButton(page, "Sam's profile");
  await pressButton(page, "Your data");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete");
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
  expect(await parent.list("/members")).toMatchObject([{ displayName: "Dana" }]);
});

test("a parent deletes the family by typing its name", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openYourData(page);
  await pressButton(page, "Delete family");
  await expect(page.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  await fillField(page, "Type “Test Home” to confirm", "test home ");
  await expectAccessibleScreen(page, "delete-family");
  await pressButton(page, "Delete everything");
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
  expect((await server.signIn(parent.email).get("/me")).family).toBeNull();
});
