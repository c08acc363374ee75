import path from "node:path";
import { DAY_MS, MINUTE_MS } from "@wrenhouse/domain";
import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { setUpServer } from "../support/setUpServer";
import { startTestServer } from "../support/testServer";
import {
  buildCalendar,
  buildEvent,
  connectCalendar,
  CONNECTION_TEST_SETTINGS,
  dumpDatabase,
  editConnection,
  listEventTitles,
  resyncCalendar,
  waitForSync,
} from "./support";

const GAME = buildEvent("UID:game", "SUMMARY:Cup final", "LOCATION:North field", "DTSTART:20270313T160000Z");
const PICNIC = buildEvent("UID:picnic", "SUMMARY:Picnic", "DTSTART;VALUE=DATE:20270320");
const FEED = buildCalendar(GAME, PICNIC);
const LARGE_FEED = buildCalendar(buildEvent("UID:lunch", "DTSTART:20200101", "RRULE:FREQ=DAILY"));

const serverOptions = { settings: CONNECTION_TEST_SETTINGS };
const server = setUpServer(serverOptions);
let feedServer;
let handleFeedRequest;
let parent;

const publishFeed = (text) => (handleFeedRequest = (_request, response) => response.end(text));
const holdFeedRequest = () =>
  new Promise((resolve) => (handleFeedRequest = (_request, response) => resolve(response)));
const buildFeedBody = (fields = {}) => ({
  provider: "ics_feed",
  url: `${feedServer.url}/secret-path.ics`,
  displayName: "Soccer",
  ...fields,
});
const connectFeed = (fields = {}, client = parent) => connectCalendar(client, buildFeedBody(fields));

beforeAll(async () => {
  feedServer = await startLoopbackServer((request, response) => handleFeedRequest(request, response));
});
afterAll(() => feedServer.stop());
beforeEach(async () => {
  publishFeed(FEED);
  parent = await server.createFamily();
});

describe("connecting", () => {
  test("stores the feed's events for the chosen members", async () => {
    const child = await parent.post("/members", { displayName: "Sam", role: "child" });
    const connection = await connectFeed({ memberIds: [child.id] });
    expect(connection).toMatchObject({
      state: "active",
      eventCount: 2,
      lastSyncAt: "2027-03-10T15:00:00.000Z",
    });
    expect(await parent.list("/events")).toMatchObject([
      {
        title: "Cup final",
        source: "external",
        sourceName: "Soccer",
        connectionId: connection.id,
        memberIds: [child.id],
      },
      { title: "Picnic", start: "2027-03-20", end: "2027-03-21", allDay: true },
    ]);
  });

  test("keeps 12 months back to 18 months ahead", async () => {
    publishFeed(LARGE_FEED);
    await connectFeed();
    const events = await parent.list("/events");
    expect([events[0].start, events.at(-1).end]).toEqual(["2026-03-10", "2028-09-10"]);
  });

  test("accepts a pasted webcal address", async () => {
    const url = ` <${feedServer.url.replace("http", "WEBCAL")}/team.ics>\n`;
    expect((await connectFeed({ url })).eventCount).toBe(2);
  });

  test("sends the user name and password of an address as Basic authorization", async () => {
    handleFeedRequest = (request, response) =>
      response.end(request.headers.authorization === `Basic ${btoa("dana:p@ss")}` ? FEED : "");
    expect((await connectFeed({ url: feedServer.url.replace("//", "//dana:p%40ss@") })).state).toBe("active");
  });

  test("keeps the address out of responses and out of the database's bytes", async () => {
    expect(JSON.stringify(await connectFeed()) + dumpDatabase(server)).not.toContain("secret-path");
  });

  test("the free plan refuses a second connection", async () => {
    await connectFeed();
    expect(await parent.send("POST", "/connections", buildFeedBody())).toMatchObject({
      status: 402,
      body: { limit: "connections" },
    });
  });

  test("a repeated Idempotency-Key gets the connection as it is now", async () => {
    const sendCreate = () =>
      parent.send("POST", "/connections", buildFeedBody(), { "idempotency-key": "connect-soccer" });
    await waitForSync(parent, (await sendCreate()).body);
    expect((await sendCreate()).body.state).toBe("active");
  });

  test("a repeated create adds no connection", async () => {
    const id = crypto.randomUUID();
    await connectFeed({ id });
    await connectFeed({ id });
    expect(await parent.list("/connections")).toHaveLength(1);
  });
});

describe("a later sync", () => {
  test("runs by itself after 15 minutes and not before", async () => {
    await connectFeed();
    publishFeed(buildCalendar(GAME));
    server.clock.advance(14 * MINUTE_MS);
    await server.runJobs();
    expect(await listEventTitles(parent)).toEqual(["Cup final", "Picnic"]);
    server.clock.advance(MINUTE_MS);
    await server.runJobs();
    expect(await listEventTitles(parent)).toEqual(["Cup final"]);
  });

  test("moves the window with the date", async () => {
    publishFeed(LARGE_FEED);
    const { eventCount } = await connectFeed();
    server.clock.advance(DAY_MS);
    await server.runJobs();
    const events = await parent.list("/events");
    expect([events[0].start, events.length]).toEqual(["2026-03-11", eventCount]);
  });

  test("does not parse an unchanged feed again", async () => {
    const connection = await connectFeed();
    const runTask = jest.spyOn(server.context.adapters.workerPool, "run");
    expect(await resyncCalendar(parent, connection)).toMatchObject({ state: "active", eventCount: 2 });
    expect(runTask).not.toHaveBeenCalled();
  });

  test("keeps the id of a moved event", async () => {
    const connection = await connectFeed();
    const { items, cursor } = await parent.get("/events");
    publishFeed(FEED.replace("20270313", "20270314"));
    await resyncCalendar(parent, connection);
    expect((await parent.get(`/events?since=${cursor}`)).items).toMatchObject([
      { id: items[0].id, start: "2027-03-14T16:00:00.000Z" },
    ]);
  });

  test.each([
    ["is unchanged", FEED],
    ["has changed every UID", FEED.replaceAll("UID:", "UID:new-")],
    ["has dropped its UIDs", FEED.replaceAll(/UID:.*\r\n/g, "")],
  ])("changes no event when the feed %s", async (_description, text) => {
    const connection = await connectFeed();
    const { cursor } = await parent.get("/events");
    publishFeed(text);
    expect((await resyncCalendar(parent, connection)).state).toBe("active");
    expect(await parent.get(`/events?since=${cursor}`)).toMatchObject({ items: [], removed: [] });
  });

  test.each([
    ["a web page", (response) => response.end("<html><body>Please log in</body></html>"), /not a calendar/],
    ["an empty body", (response) => response.end(), /not a calendar/],
    [
      "a truncated calendar",
      (response) => response.end(FEED.slice(0, FEED.indexOf("UID:picnic"))),
      /cut off/,
    ],
    ["a reset connection", (response) => response.destroy(), /couldn't be reached/],
    ["a 404", (response) => response.writeHead(404).end(), /no calendar at that address/],
    ["a 500 with a calendar", (response) => response.writeHead(500).end(buildCalendar()), /error 500/],
  ])("deletes nothing and gives the reason after %s", async (_description, respond, expectedError) => {
    const connection = await connectFeed();
    handleFeedRequest = (_request, response) => respond(response);
    expect(await resyncCalendar(parent, connection)).toMatchObject({
      state: "error",
      error: expect.stringMatching(expectedError),
    });
    expect(await listEventTitles(parent)).toEqual(["Cup final", "Picnic"]);
  });

  test("recovers from an error by itself", async () => {
    publishFeed("");
    await connectFeed();
    publishFeed(FEED);
    server.clock.advance(15 * MINUTE_MS);
    await server.runJobs();
    expect(await parent.list("/connections")).toMatchObject([{ state: "active", error: null }]);
  });

  test("asks for a new sign-in when the stored credential cannot be decrypted", async () => {
    const connection = await connectFeed();
    server.context.settings.APP_SECRET = "another secret that is long enough to be valid";
    expect((await resyncCalendar(parent, connection)).state).toBe("revoked");
  });
});

test("a sync that a shutdown interrupts is resumed at the next start", async () => {
  const options = {
    ...serverOptions,
    databasePath: path.join(server.context.settings.DATA_DIR, "restart.sqlite"),
  };
  const firstServer = await startTestServer(options);
  const owner = await firstServer.createFamily();
  const pendingResponse = holdFeedRequest();
  const connection = await owner.post("/connections", buildFeedBody());
  await pendingResponse;
  await firstServer.stop();

  publishFeed(FEED);
  const secondServer = await startTestServer(options);
  const resumed = await waitForSync(secondServer.signIn(owner.email), connection);
  await secondServer.stop();
  expect(resumed).toMatchObject({ state: "active", eventCount: 2 });
});

describe("busy only", () => {
  test("stores no detail", async () => {
    await connectFeed({ detail: "busy" });
    expect(await listEventTitles(parent)).toEqual(["Busy", "Busy"]);
    expect(dumpDatabase(server)).not.toMatch(/Cup final|North field|picnic/i);
  });

  test("erases stored details even while the feed is down", async () => {
    const connection = await connectFeed();
    publishFeed("");
    await editConnection(parent, connection, { detail: "busy" });
    expect(dumpDatabase(server)).not.toMatch(/Cup final|North field/);
  });

  test("restores the erased details of an unchanged feed when it is switched off", async () => {
    const connection = await connectFeed();
    handleFeedRequest = (_request, response) => response.writeHead(500).end();
    await editConnection(parent, connection, { detail: "busy" });
    publishFeed(FEED);
    await editConnection(parent, connection, { detail: "full" });
    expect(await listEventTitles(parent)).toEqual(["Cup final", "Picnic"]);
  });

  test("applies to a download that is already running", async () => {
    const pendingResponse = holdFeedRequest();
    const connection = await parent.post("/connections", buildFeedBody());
    await pendingResponse;
    publishFeed(FEED);
    await editConnection(parent, connection, { detail: "busy" });
    expect(await listEventTitles(parent)).toEqual(["Busy", "Busy"]);
  });

  test("cannot be switched off by another adult", async () => {
    const adult = await server.joinFamily(parent, "adult", "Alex");
    const { id } = await connectFeed({ detail: "busy" }, adult);
    expect((await parent.send("PATCH", `/connections/${id}`, { detail: "full" })).status).toBe(403);
  });
});

describe("removal", () => {
  const countCredentials = () =>
    server.context.database.prepare("SELECT count(*) FROM connection_credentials").pluck().get();

  test("of a connection deletes its events and its credential", async () => {
    await parent.delete(`/connections/${(await connectFeed()).id}`);
    expect([await parent.list("/events"), countCredentials()]).toEqual([[], 0]);
  });

  test("of a connection that spans several batches deletes every event", async () => {
    publishFeed(LARGE_FEED);
    await parent.delete(`/connections/${(await connectFeed()).id}`);
    expect(await parent.list("/events")).toEqual([]);
  });

  test("of a member ends that member's connections", async () => {
    const adult = await server.joinFamily(parent, "adult", "Alex");
    await connectFeed({}, adult);
    await parent.delete(`/members/${adult.member.id}`);
    expect([await parent.list("/connections"), await parent.list("/events"), countCredentials()]).toEqual([
      [],
      [],
      0,
    ]);
  });

  test("during a download stores no event", async () => {
    const pendingResponse = holdFeedRequest();
    const { id } = await parent.post("/connections", buildFeedBody());
    const response = await pendingResponse;
    await parent.delete(`/connections/${id}`);
    response.end(FEED);
    await server.runJobs();
    expect(await parent.list("/events")).toEqual([]);
  });
});
