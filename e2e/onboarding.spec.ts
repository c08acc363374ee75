import { fillField, openApp, openSettings, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

async function signInByEmail(page, server, email) {
  await fillField(page, "Email address", email);
  await pressButton(page, "Email me a code");
  await expect(page.getByText("Check your email")).toBeVisible();
  await fillField(page, "Code", server.getEmailedCode(email));
  await pressButton(page, "Sign in");
}

test("acceptance 1: a new family has an empty Today and one parent", async ({ page, server }) => {
  await openApp(page, server);
  await expectAccessibleScreen(page, "welcome");
  await signInByEmail(page, server, "dana@example.com");
  await fillField(page, "Your name", "Dana");
  await fillField(page, "Family name", "Test Home");
  await expectAccessibleScreen(page, "setup");
  await pressButton(page, "Create family");
  await expect(page.getByText("Nothing planned today")).toBeVisible();
  await expectAccessibleScreen(page, "today-empty");

  await openSettings(page);
  await expect(page.getByRole("button", { name: /Parent|Adult|Child/ })).toHaveText([/Dana.*Parent/]);
  await expectAccessibleScreen(page, "settings");
});

test("a second adult joins with an invite code, and appears on the first phone", async ({
  page,
  secondPage,
  server,
  parent,
}) => {
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, "Invite");
  await pressButton(page, "Create invite code");
  const code = await page.getByText(/^[A-Z0-9]{6}$/).textContent();
  await expectAccessibleScreen(page, "invite");
  await pressButton(page, "Back");

  await openApp(secondPage, server);
  await signInByEmail(secondPage, server, "alex@example.com");
  await secondPage.getByRole("radio", { name: "Join with a code" }).click();
  await fillField(secondPage, "Your name", "Alex");
  await fillField(secondPage, "Invite code", code.toLowerCase());
  await pressButton(secondPage, "Join family");

  await expect(page.getByRole("button", { name: "Alex Adult" })).toBeVisible();
});

test("a member with no name gets a message beside the field", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, "Add member");
  await pressButton(page, "Add a date");
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Enter a name");
  await expectAccessibleScreen(page, "member");
});

test("removing a member can be undone", async ({ page, server, parent }) => {
  await parent.post("/members", { displayName: "Sam" });
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, /^Sam Child/);
  await pressButton(page, "Remove from family");
  await expectAccessibleScreen(page, "dialog");
  await pressButton(page, "Remove");
  await expect(page.getByRole("button", { name: /^Sam Child/ })).toBeHidden();
  await page.getByText("Undo").click();
  await expect(page.getByRole("button", { name: /^Sam Child/ })).toBeVisible();
});

test("the family's zone is found by a city's name", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, /^Test Home/);
  await pressButton(page, /Central Time/);
  await fillField(page, "Search by city or country", " sao paulo");
  await expectAccessibleScreen(page, "family");
  await pressButton(page, /Sao Paulo, Brazil/);
  await pressButton(page, "Save");
  await expect.poll(async () => (await parent.get("/me")).family.timeZone).toBe("America/Sao_Paulo");
});

test("signing out returns to Welcome and revokes the token", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await pressButton(page, "Dana's profile");
  await expectAccessibleScreen(page, "profile");
  await pressButton(page, "Sign out");
  await pressButton(page.getByRole("dialog", { name: "Sign out?" }), "Sign out");
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
  await expect.poll(async () => (await parent.send("GET", "/me")).status).toBe(401);
});

test("a removed member's phone returns to Welcome", async ({ page, server, parent }) => {
  const adult = await server.joinFamily(parent, "adult", "Alex");
  await openApp(page, server, adult);
  await parent.delete(`/members/${adult.member.id}`);
  await expect(page.getByRole("button", { name: "Email me a code" })).toBeVisible();
});
