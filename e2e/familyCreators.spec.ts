import { fillField, openApp, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const UNLISTED_EMAIL = "alex@example.com";

test.use({ serverOptions: { settings: { FAMILY_CREATORS: "dana@example.com" } } });

test("an account that may not start a family is told to use an invite", async ({ page, server }) => {
  await openApp(page, server);
  await fillField(page, "Email address", UNLISTED_EMAIL);
  await pressButton(page, "Email me a code");
  await page.getByText("Check your email").waitFor();
  await fillField(page, "Code", server.getEmailedCode(UNLISTED_EMAIL));
  await pressButton(page, "Sign in");
  await fillField(page, "Your name", "Alex");
  await fillField(page, "Family name", "Test Home");
  await pressButton(page, "Create family");

  await expect(page.getByText("This server isn't open to new families.")).toBeVisible();
  await expectAccessibleScreen(page, "setup-restricted");
});
