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
} from "../tests/connections/support";
import { setUpServer } from "../tests/support/setUpServer";
import { startRadicale } from "./radicale";

const PASSWORD = "app-password";

const server = setUpServer({ settings: CONNECTION_TEST_SETTINGS });
let radicale;
let parent;
let signIn;

async function sendDavRequest(method, path, body = undefined) {
  const headers = { authorization: `Basic ${btoa(`${signIn.username}:${PASSWORD}`)}` };
  const response = await fetch(`${radicale.url}/${signIn.username}/${path}`, { method, headers, body });
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}`);
}

function createCollection(name, componentName = "VEVENT") {
  const body = `<C:mkcalendar xmlns="DAV:" xmlns:C="urn:ietf:params:xml:ns:caldav"><set><prop>
    <displayname>${name}</displayname>
    <C:supported-calendar-component-set><C:comp name="${componentName}"/></C:supported-calendar-component-set>
  </prop></set></C:mkcalendar>`;
  return sendDavRequest("MKCALENDAR", `${name}/`, body);
}

const buildDayEvent = (title, date = "20270402") =>
  buildEvent(`UID:${title}`, `SUMMARY:${title}`, `DTSTART;VALUE=DATE:${date}`);

beforeAll(async () => {
  radicale = await startRadicale();
});
afterAll(() => radicale.stop());
beforeEach(async () => {
  parent = await server.createFamily();
  signIn = { provider: "caldav", url: radicale.url, username: crypto.randomUUID(), password: PASSWORD };
  radicale.setUser(signIn.username, PASSWORD);
  await createCollection("Home");
  await sendDavRequest("PUT", "Home/dentist.ics", buildCalendar(buildDayEvent("Dentist")));
});

test("discovery from the server's root finds calendars and leaves out task lists", async () => {
  await createCollection("Errands", "VTODO");
  expect(await connectCalendar(parent, signIn)).toMatchObject({
    state: "active",
    calendars: [{ name: "Home" }],
    eventCount: 1,
  });
});

test("of several calendars, only the chosen ones are read", async () => {
  await createCollection("Work");
  await sendDavRequest("PUT", "Work/review.ics", buildCalendar(buildDayEvent("Review")));
  const connection = await connectCalendar(parent, signIn);
  expect(await listEventTitles(parent)).toEqual([]);
  await editConnection(parent, connection, {
    calendarIds: [connection.calendars.find(({ name }) => name === "Work").id],
  });
  expect(await listEventTitles(parent)).toEqual(["Review"]);
});

test("a series is expanded with its moved instance", async () => {
  const series = buildEvent(
    "UID:swim",
    "SUMMARY:Swim",
    "DTSTART;TZID=America/New_York:20270309T160000",
    "DURATION:PT1H",
    "RRULE:FREQ=WEEKLY;COUNT=3",
  );
  const override = buildEvent(
    "UID:swim",
    "SUMMARY:Swim",
    "RECURRENCE-ID:20270323T200000Z",
    "DTSTART:20270324T200000Z",
    "DURATION:PT1H",
  );
  await sendDavRequest("PUT", "Home/swim.ics", buildCalendar(series, override));
  await connectCalendar(parent, signIn);
  const { items } = await parent.get("/events/occurrences?from=2027-03-01&to=2027-04-01");
  expect(items.map(({ start }) => start)).toEqual([
    "2027-03-09T21:00:00.000Z",
    "2027-03-16T20:00:00.000Z",
    "2027-03-24T20:00:00.000Z",
  ]);
});

test("an object whose URL lacks .ics is read", async () => {
  await sendDavRequest("PUT", "Home/picnic", buildCalendar(buildDayEvent("Picnic & café")));
  await connectCalendar(parent, signIn);
  expect(await listEventTitles(parent)).toEqual(["Dentist", "Picnic & café"]);
});

test("a calendar of many objects is read completely", async () => {
  const events = Array.from({ length: 120 }, (_, index) => buildDayEvent(`Lesson-${index}`));
  await sendDavRequest("PUT", "Home/", buildCalendar(...events));
  expect((await connectCalendar(parent, signIn)).eventCount).toBe(120);
});

test("deleting the last object removes its event", async () => {
  const connection = await connectCalendar(parent, signIn);
  await sendDavRequest("DELETE", "Home/dentist.ics");
  await resyncCalendar(parent, connection);
  expect(await listEventTitles(parent)).toEqual([]);
});

test("the user name and password stay out of responses and out of the database's bytes", async () => {
  const exposedText = JSON.stringify(await connectCalendar(parent, signIn)) + dumpDatabase(server);
  expect([signIn.username, PASSWORD].filter((secret) => exposedText.includes(secret))).toEqual([]);
});

test("a wrong password is refused on the password field", async () => {
  const { status, body } = await parent.send("POST", "/connections", { ...signIn, password: "wrong" });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ["password"]]);
});

test("a changed password revokes the connection until it is reconnected", async () => {
  const connection = await connectCalendar(parent, signIn);
  radicale.setUser(signIn.username, "new-password");
  expect((await resyncCalendar(parent, connection)).state).toBe("revoked");
  await parent.post(`/connections/${connection.id}/reconnect`, { ...signIn, password: "new-password" });
  expect(await waitForSync(parent, connection)).toMatchObject({ state: "active", eventCount: 1 });
});
