import { APP_OAUTH_RETURN_URL, MINUTE_MS } from "@wrenhouse/domain";
import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { startProviderServer } from "../../../dev/standIns/calendars/providerServer";
import { signInAtStandIn } from "../../../dev/standIns/calendars/standInSignIn";
import { setUpServer } from "../support/setUpServer";
import { startTestServer, TEST_NOW, TEST_TIME_ZONE } from "../support/testServer";
import {
  connectCalendar,
  CONNECTION_TEST_SETTINGS,
  dumpDatabase,
  editConnection,
  listEventTitles,
  resyncCalendar,
  waitForSync,
} from "./support";

const MEETING = {
  id: "meeting",
  title: "Meeting",
  start: "2027-03-16T20:00:00.000Z",
  end: "2027-03-16T21:00:00.000Z",
};
const HOLIDAY = { id: "holiday", title: "Holiday", start: "2027-02-15", end: "2027-02-16" };

let providers;
let parent;
const server = setUpServer(async () => {
  providers = await startProviderServer(Date.parse(TEST_NOW), TEST_TIME_ZONE);
  return { settings: CONNECTION_TEST_SETTINGS, adapters: providers.adapters };
});
beforeEach(async () => {
  parent = await server.createFamily();
});
afterEach(() => providers.stop());

describe.each([
  ["Google", "oauth_a"],
  ["Microsoft", "oauth_b"],
])("%s", (_name, provider) => {
  let account;
  const connectAccount = async () => connectCalendar(parent, await signInAtStandIn(parent, provider));

  beforeEach(() => {
    account = providers.accounts[provider];
    account.calendars[0].events = [MEETING];
    account.calendars[1].events = [HOLIDAY];
  });

  test("reads only the primary calendar at first", async () => {
    await connectAccount();
    expect(await parent.list("/events")).toMatchObject([
      { title: "Meeting", start: MEETING.start, end: MEETING.end, memberIds: [parent.member.id] },
    ]);
  });

  test("replaces the events when another calendar is chosen", async () => {
    const connection = await connectAccount();
    await editConnection(parent, connection, { calendarIds: [connection.calendars[1].id] });
    expect(await parent.list("/events")).toMatchObject([
      { title: "Holiday", start: "2027-02-15", end: "2027-02-16", allDay: true },
    ]);
  });

  test("removes the events of a calendar that is switched off while access is revoked", async () => {
    const connection = await connectAccount();
    await editConnection(parent, connection, { calendarIds: connection.calendars.map(({ id }) => id) });
    account.revokeAccess();
    await editConnection(parent, connection, { calendarIds: [connection.calendars[1].id] });
    expect(await listEventTitles(parent)).toEqual(["Holiday"]);
  });

  test("follows every page, including an empty one", async () => {
    account.calendars[0].events = Array.from({ length: 25 }, (_, index) => ({
      ...MEETING,
      id: `event-${index}`,
    }));
    expect((await connectAccount()).eventCount).toBe(25);
  });

  test("an event that ends in the year 9000 costs no other", async () => {
    account.calendars[0].events = [MEETING, { ...HOLIDAY, end: "9000-01-01" }];
    await connectAccount();
    expect(await listEventTitles(parent)).toContain("Meeting");
  });

  test("removes a cancelled event", async () => {
    const connection = await connectAccount();
    account.calendars[0].events = [{ ...MEETING, isCancelled: true }];
    await resyncCalendar(parent, connection);
    expect(await listEventTitles(parent)).toEqual([]);
  });

  test("shows a private event as busy", async () => {
    account.calendars[0].events = [{ ...MEETING, isPrivate: true }];
    await connectAccount();
    expect(await listEventTitles(parent)).toEqual(["Busy"]);
  });

  test("refreshes with the latest refresh token that was issued", async () => {
    const connection = await connectAccount();
    account.accessTokens.clear();
    await resyncCalendar(parent, connection);
    const latestToken = account.issuedRefreshTokens.at(-1);
    account.accessTokens.clear();
    expect((await resyncCalendar(parent, connection)).state).toBe("active");
    expect(account.receivedRefreshTokens).toEqual([account.issuedRefreshTokens[0], latestToken]);
  });

  test("keeps tokens out of responses and out of the database's bytes", async () => {
    const exposedText = JSON.stringify(await connectAccount()) + dumpDatabase(server);
    expect(
      [...account.accessTokens, ...account.issuedRefreshTokens].map((token) => exposedText.includes(token)),
    ).toEqual([false, false]);
  });

  test("invalid_grant revokes the connection and keeps its events", async () => {
    const connection = await connectAccount();
    account.revokeAccess();
    expect((await resyncCalendar(parent, connection)).state).toBe("revoked");
    expect(await listEventTitles(parent)).toEqual(["Meeting"]);
  });

  test("reconnecting keeps the chosen calendars", async () => {
    const connection = await connectAccount();
    account.revokeAccess();
    await editConnection(parent, connection, { calendarIds: connection.calendars.map(({ id }) => id) });
    await parent.post(
      `/connections/${connection.id}/reconnect`,
      await signInAtStandIn(parent, provider, true),
    );
    await waitForSync(parent, connection);
    expect(await listEventTitles(parent)).toEqual(["Holiday", "Meeting"]);
  });

  test("a 429 is an error that is retried after Retry-After", async () => {
    const connection = await connectAccount();
    account.retryAfterSeconds = 3600;
    await resyncCalendar(parent, connection);
    account.retryAfterSeconds = undefined;
    server.clock.advance(59 * MINUTE_MS);
    await server.runJobs();
    expect((await waitForSync(parent, connection)).state).toBe("error");
    server.clock.advance(MINUTE_MS);
    await server.runJobs();
    expect((await waitForSync(parent, connection)).state).toBe("active");
  });

  test("a wrong client secret is an error and revokes nothing", async () => {
    const connection = await connectAccount();
    account.clientSecret = "a newer secret";
    account.accessTokens.clear();
    expect(await resyncCalendar(parent, connection)).toMatchObject({
      state: "error",
      error: expect.stringContaining("set up"),
    });
  });

  test("a sign-in without the calendar scope is refused", async () => {
    account.grantsCalendarScope = false;
    await expect(connectAccount()).rejects.toThrow("Calendar access wasn't allowed");
  });
});

test("a paging link to another origin is not followed", async () => {
  const handleRequest = jest.fn((_request, response) => response.end());
  const otherServer = await startLoopbackServer(handleRequest);
  providers.accounts.oauth_b.pagingOrigin = otherServer.url;
  const connection = await connectCalendar(parent, await signInAtStandIn(parent, "oauth_b"));
  await otherServer.stop();
  expect([connection.state, handleRequest.mock.calls.length]).toEqual(["error", 0]);
});

describe("the authorization", () => {
  const startAuthorization = (returnUrl, client = parent) =>
    client.send("POST", "/connections/authorizations", { provider: "oauth_a", returnUrl });

  test("returns to the app with the provider's code", async () => {
    const { state, redirectUri } = (await startAuthorization(APP_OAUTH_RETURN_URL)).body;
    const response = await fetch(`${redirectUri}?code=abc&state=${state}`, { redirect: "manual" });
    expect(response.headers.get("location")).toBe(`${APP_OAUTH_RETURN_URL}?state=${state}&code=abc`);
  });

  test("refuses a return address outside the app", async () => {
    expect((await startAuthorization("https://other.example")).status).toBe(400);
  });

  test("cannot be redeemed by another member", async () => {
    const adult = await server.joinFamily(parent, "adult", "Alex");
    await expect(adult.post("/connections", await signInAtStandIn(parent, "oauth_a"))).rejects.toThrow(
      "authorization_expired",
    );
  });

  test("cannot be redeemed twice", async () => {
    const signIn = await signInAtStandIn(parent, "oauth_a");
    await connectCalendar(parent, signIn);
    await expect(parent.post("/connections", signIn)).rejects.toThrow("authorization_expired");
  });

  test("expires after 15 minutes", async () => {
    const signIn = await signInAtStandIn(parent, "oauth_a");
    server.clock.advance(15 * MINUTE_MS);
    await expect(parent.post("/connections", signIn)).rejects.toThrow("authorization_expired");
  });

  test("is unavailable until the operator configures the provider", async () => {
    const defaultServer = await startTestServer();
    const response = await startAuthorization(APP_OAUTH_RETURN_URL, await defaultServer.createFamily());
    await defaultServer.stop();
    expect(response.body.error.code).toBe("provider_unavailable");
  });
});
