import { createAppleProvider } from "../backend/src/adapters/identity/appleProvider";
import { createTestClock } from "../backend/tests/support/testServer";
import { startOpenIdServer } from "../dev/standIns/identity/openIdServer";
import { createTokenSigner } from "../dev/standIns/identity/tokenSigner";
import { fillField, openApp, openSettings, pressButton } from "./support/app";
import { test as base, expect, expectAccessibleScreen } from "./support/fixtures";

const GMAIL_ADDRESS = "new.user@gmail.com";
const WORK_ADDRESS = "dana@example.com";

const test = base.extend({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  serverOptions: async ({}, provide) => {
    const signer = createTokenSigner(createTestClock());
    const provider = await startOpenIdServer(signer, { emails: [GMAIL_ADDRESS, WORK_ADDRESS] });
    const adapters = provider.createAdapters();
    adapters.identityProviders.apple = createAppleProvider(["app.wrenhouse.phone"], undefined, provider.url);
    await provide({ adapters });
    await provider.stop();
  },
});

async function chooseInPopup(page, linkName) {
  const [popup] = await Promise.all([page.waitForEvent("popup"), pressButton(page, "Continue with Google")]);
  await popup.getByRole("link", { name: linkName }).click();
}

test("a browser offers the OpenID provider and not Apple", async ({ page, server }) => {
  await openApp(page, server);
  await expect(page.getByRole("button", { name: /^Continue with/ })).toHaveText([/Google/]);
  await expectAccessibleScreen(page, "welcome-providers");
});

base("a server with no provider offers only email", async ({ page, server }) => {
  await Promise.all([page.waitForResponse("**/auth/providers"), openApp(page, server)]);
  await expect(page.getByRole("button")).toHaveText(["Email me a code"]);
});

test("a Gmail user signs in without a code", async ({ page, server }) => {
  await openApp(page, server);
  await chooseInPopup(page, GMAIL_ADDRESS);
  await expect(page.getByText(`You're signed in as ${GMAIL_ADDRESS}.`)).toBeVisible();
});

test("an unproven address reaches its family after an emailed code", async ({ page, server }) => {
  await server.createFamily({ email: WORK_ADDRESS });
  await openApp(page, server);
  await chooseInPopup(page, WORK_ADDRESS);
  await expect(page.getByRole("textbox", { name: "Email address" })).toHaveValue(WORK_ADDRESS);
  await expectAccessibleScreen(page, "confirm-email");
  await pressButton(page, "Email me a code");
  await page.getByText("Check your email").waitFor();
  await fillField(page, "Code", server.getEmailedCode(WORK_ADDRESS));
  await pressButton(page, "Sign in");

  await expect(page.getByRole("button", { name: "Dana's profile" })).toBeVisible();
});

test("a cancelled sign-in can be started again", async ({ page, server }) => {
  await openApp(page, server);
  await chooseInPopup(page, "Cancel");
  await expect(page.getByRole("progressbar")).toBeHidden();
  await chooseInPopup(page, GMAIL_ADDRESS);
  await expect(page.getByText("Set up your home")).toBeVisible();
});

test("a user with no family deletes their account from the set-up screen", async ({ page, server }) => {
  const otherDevice = server.signIn(GMAIL_ADDRESS);
  await openApp(page, server);
  await chooseInPopup(page, GMAIL_ADDRESS);
  await page.getByText("Set up your home").waitFor();
  await expectAccessibleScreen(page, "family-setup");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete");

  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
  expect((await otherDevice.send("GET", "/me")).status).toBe(401);
});

test("a member unlinks the provider under Your data", async ({ page, server }) => {
  const parent = await server.createFamily({ email: GMAIL_ADDRESS });
  await openApp(page, server);
  await chooseInPopup(page, GMAIL_ADDRESS);
  await openSettings(page);
  await pressButton(page, /^Your data/);
  await page.getByText("Google sign-in").waitFor();
  await expectAccessibleScreen(page, "linked-provider");
  await pressButton(page, "Unlink Google");
  await pressButton(page, "Unlink");

  await expect(page.getByText("Google sign-in")).toBeHidden();
  expect(await parent.get("/me/providers")).toEqual({ providers: [] });
});
