import { connectCalendar, resyncCalendar } from "../backend/tests/connections/support";
import { TEST_NOW, TEST_TIME_ZONE } from "../backend/tests/support/testServer";
import { startProviderServer } from "../dev/standIns/calendars/providerServer";
import { signInAtStandIn } from "../dev/standIns/calendars/standInSignIn";
import { fillField, openApp, openSettings, pressButton } from "./support/app";
import { test as base, expect, expectAccessibleScreen } from "./support/fixtures";

const test = base.extend({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  providers: async ({}, provide) => {
    const providers = await startProviderServer(Date.parse(TEST_NOW), TEST_TIME_ZONE);
    await provide(providers);
    await providers.stop();
  },
  serverOptions: ({ providers: { settings, adapters } }, provide) =>
    provide({ settings: { ...settings, DEFAULT_PLAN: "premium" }, adapters }),
});

async function openConnections(page, server, parent) {
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, /Connected Calendars/);
}

async function answerConsentPage(page, buttonName, answer) {
  const [popup] = await Promise.all([page.waitForEvent("popup"), pressButton(page, buttonName)]);
  await popup.getByRole("link", { name: answer }).click();
}

const getVisibleText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const listDistinctTitles = async (parent) =>
  [...new Set((await parent.list("/events")).map(({ title }) => title))].sort();

test("a pasted link becomes a child's events", async ({ page, server, parent, providers }) => {
  const child = await parent.post("/members", { displayName: "Sam", role: "child" });
  await openConnections(page, server, parent);
  await expectAccessibleScreen(page, "connections-empty");
  await pressButton(page, /Calendar link/);
  await fillField(page, "Link", providers.feedUrl);
  await fillField(page, "Name", "Hawks");
  await page.getByRole("checkbox", { name: /Sam/ }).click();
  await expectAccessibleScreen(page, "connect-feed");
  await pressButton(page, "Connect");

  await expect(getVisibleText(page, "Connected")).toBeVisible();
  expect((await parent.list("/events"))[0]).toMatchObject({ sourceName: "Hawks", memberIds: [child.id] });
});

test("an OAuth popup connects an account whose calendars can then be chosen", async ({
  page,
  server,
  parent,
}) => {
  await openConnections(page, server, parent);
  await pressButton(page, /Google Calendar/);
  await answerConsentPage(page, "Continue with Google", "Allow");
  await page.getByRole("switch", { name: "Book club" }).click();

  await expect.poll(() => listDistinctTitles(parent)).toEqual(["Book club", "Yoga"]);
  await expectAccessibleScreen(page, "connection-detail");
});

test("denying access stays on the form and says so", async ({ page, server, parent }) => {
  await openConnections(page, server, parent);
  await pressButton(page, /Outlook/);
  await answerConsentPage(page, "Continue with Microsoft", "Deny");

  await expect(page.getByRole("alert")).toContainText("nothing was connected");
});

test("a server that is not CalDAV is reported beside its field", async ({
  page,
  server,
  parent,
  providers,
}) => {
  await openConnections(page, server, parent);
  await pressButton(page, /Calendar account/);
  await page.getByText("Other", { exact: true }).click();
  await fillField(page, "Server", providers.feedUrl);
  await fillField(page, "Email or user name", "dana");
  await page.getByLabel("App password").fill("app-password");
  await pressButton(page, "Connect");

  await expect(page.getByRole("alert")).toContainText("CalDAV");
  await expectAccessibleScreen(page, "connect-caldav");
});

test("Today leads from a revoked connection to reconnecting it", async ({
  page,
  server,
  parent,
  providers,
}) => {
  const connection = await connectCalendar(parent, {
    ...(await signInAtStandIn(parent, "oauth_b")),
    displayName: "Work",
  });
  providers.accounts.oauth_b.revokeAccess();
  await resyncCalendar(parent, connection);
  await openApp(page, server, parent);
  await pressButton(page, /Reconnect Work/);
  await expectAccessibleScreen(page, "connection-revoked");
  await answerConsentPage(page, "Reconnect", "Allow");

  await expect(getVisibleText(page, "Connected")).toBeVisible();
});

test("a failing link can be replaced", async ({ page, server, parent, providers }) => {
  await connectCalendar(parent, await signInAtStandIn(parent, "oauth_a"));
  const displayName = "Oakwood Elementary School events, holidays and early days";
  await connectCalendar(parent, { provider: "ics_feed", url: `${providers.feedUrl}.old`, displayName });
  await openConnections(page, server, parent);
  await expectAccessibleScreen(page, "connections");
  await pressButton(page, /Oakwood/);
  await expectAccessibleScreen(page, "connection-error");
  await pressButton(page, "Change link");
  await fillField(page, "Link", providers.feedUrl);
  await expectAccessibleScreen(page, "reconnect-feed");
  await pressButton(page, "Connect");

  await expect.poll(() => listDistinctTitles(parent)).toContain("Basketball training");
});

test("choosing Busy only hides the titles", async ({ page, server, parent, providers }) => {
  await connectCalendar(parent, { provider: "ics_feed", url: providers.feedUrl, displayName: "Hawks" });
  await openConnections(page, server, parent);
  await pressButton(page, /Hawks/);
  await pressButton(page, /Full details/);
  await page.getByRole("radio", { name: "Busy only" }).click();
  await expectAccessibleScreen(page, "connection-editor");
  await pressButton(page, "Save");

  await expect.poll(() => listDistinctTitles(parent)).toEqual(["Busy"]);
});

test("removing a connection removes its events", async ({ page, server, parent, providers }) => {
  await connectCalendar(parent, { provider: "ics_feed", url: providers.feedUrl, displayName: "Hawks" });
  await openConnections(page, server, parent);
  await pressButton(page, /Hawks/);
  expect(await listDistinctTitles(parent)).not.toEqual([]);
  await pressButton(page, "Remove");
  await expect(page.getByText("Every calendar in one place")).toBeVisible();
  await page.clock.fastForward("00:06");

  await expect.poll(() => listDistinctTitles(parent)).toEqual([]);
});
