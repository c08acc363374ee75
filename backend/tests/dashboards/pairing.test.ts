import { HOUR_MS, MINUTE_MS } from "@wrenhouse/domain";
import { RestClient } from "../../../dev/restClient";
import { pairDashboard } from "../support/dashboards";
import { setUpServer } from "../support/setUpServer";
import { connectSocket, waitForSocketEvent } from "../support/sockets";

const server = setUpServer();
let parent;
let pairing;
beforeEach(async () => {
  parent = await server.createFamily();
  pairing = await server.anonymous.post("/dashboards/pairing");
});

const requestView = (token) => new RestClient(server.url, token).send("GET", "/dashboards/view");
const enterCode = (client, code, fields = {}) =>
  client.send("POST", "/dashboards", { code, name: "Kitchen", ...fields });

test("the token reads nothing before its code is entered", async () => {
  expect(await requestView(pairing.token)).toMatchObject({
    status: 401,
    body: { error: { code: "pairing_pending" } },
  });
  await expect(connectSocket(server.url, pairing.token)).rejects.toThrow("unauthorized");
});

test("a code typed in lower case with a space pairs the screen", async () => {
  await enterCode(parent, ` ${pairing.code.slice(0, 3)} ${pairing.code.slice(3)}`.toLowerCase());
  expect((await requestView(pairing.token)).status).toBe(200);
});

test("a code works once", async () => {
  await enterCode(parent, pairing.code);
  expect((await enterCode(await server.createFamily(), pairing.code)).status).toBe(404);
});

test("a code expires after ten minutes", async () => {
  server.clock.advance(10 * MINUTE_MS);
  expect((await enterCode(parent, pairing.code)).status).toBe(404);
  expect((await requestView(pairing.token)).body.error.code).toBe("unauthorized");
});

test("a repeated request with the same id returns the screen that it paired", async () => {
  const id = crypto.randomUUID();
  await enterCode(parent, pairing.code, { id });
  expect(await enterCode(parent, pairing.code, { id })).toMatchObject({ status: 200, body: { id } });
});

test("ten wrong guesses block an account for an hour", async () => {
  for (let guessCount = 0; guessCount < 10; guessCount += 1) await enterCode(parent, "000000");
  expect((await enterCode(parent, pairing.code)).status).toBe(429);
  server.clock.advance(HOUR_MS);
  expect((await pairDashboard(parent)).dashboard.name).toBe("Kitchen");
});

test("the free plan refuses a second screen without using up its code", async () => {
  const { dashboard } = await pairDashboard(parent);
  expect(await enterCode(parent, pairing.code)).toMatchObject({ status: 402, body: { limit: "dashboards" } });
  await parent.delete(`/dashboards/${dashboard.id}`);
  expect((await enterCode(parent, pairing.code)).status).toBe(200);
});

test("a paired screen's socket receives a hint with no data", async () => {
  const socket = await connectSocket(server.url, (await pairDashboard(parent)).token);
  const hint = waitForSocketEvent(socket, "task.changed");
  await parent.post("/tasks", { title: "Feed the dog" });
  expect(await hint).toEqual([]);
});

test("removing a screen disconnects it and revokes its token", async () => {
  const { token, dashboard } = await pairDashboard(parent);
  const disconnection = waitForSocketEvent(await connectSocket(server.url, token), "disconnect");
  await parent.delete(`/dashboards/${dashboard.id}`);
  expect((await disconnection)[0]).toBe("io server disconnect");
  expect((await requestView(token)).status).toBe(401);
});

test("lastSeenAt advances at most every five minutes", async () => {
  const { token } = await pairDashboard(parent);
  const seenTimes = [];
  for (const minuteCount of [0, 4, 1]) {
    server.clock.advance(minuteCount * MINUTE_MS);
    await requestView(token);
    seenTimes.push((await parent.list("/dashboards"))[0].lastSeenAt);
  }
  expect(seenTimes).toEqual([
    "2027-03-10T15:00:00.000Z",
    "2027-03-10T15:00:00.000Z",
    "2027-03-10T15:05:00.000Z",
  ]);
});
