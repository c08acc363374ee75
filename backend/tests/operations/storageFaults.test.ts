import { DAY_MS } from "@wrenhouse/domain";
import * as sessions from "../../src/models/sessions";
import { pairDashboard } from "../support/dashboards";
import { setUpServer } from "../support/setUpServer";
import { connectSocket } from "../support/sockets";

jest.mock("../../src/models/sessions", () => {
  const actual = jest.requireActual("../../src/models/sessions");
  return { ...actual, setSessionExpiry: jest.fn(actual.setSessionExpiry) };
});

const server = setUpServer();
let parent;

beforeEach(async () => {
  parent = await server.createFamily();
  jest.spyOn(server.context.logger, "error").mockImplementation(() => {});
});

/** SQLite never sets the limit below the current size, and reports reaching it as a full disk. */
const setMaxPageCount = (pageCount) =>
  server.context.database.connection.pragma(`max_page_count = ${pageCount}`);
const makeDatabaseReadOnly = () => server.context.database.connection.pragma("query_only = ON");
const postLargeRecipe = () =>
  parent.send("POST", "/recipes", { title: "Stew", steps: Array(20).fill("Stir. ".repeat(80)) });

test("a write to a full disk gets 507", async () => {
  setMaxPageCount(1);
  expect(await postLargeRecipe()).toMatchObject({ status: 507, body: { error: { code: "storage_full" } } });
});

test("a write to a full disk is logged", async () => {
  setMaxPageCount(1);
  await postLargeRecipe();
  expect(server.context.logger.error.mock.calls[0][0]).toMatchObject({
    route: "/recipes",
    err: { code: "SQLITE_FULL" },
  });
});

test("writes work again without a restart once there is space", async () => {
  setMaxPageCount(1);
  await postLargeRecipe();
  setMaxPageCount(1_000_000);
  await postLargeRecipe();
  expect(await parent.list("/recipes")).toHaveLength(1);
});

test("a read works although its session cannot be extended", async () => {
  sessions.setSessionExpiry.mockImplementationOnce(() => {
    throw Object.assign(new Error("database or disk is full"), { code: "SQLITE_FULL" });
  });
  server.clock.advance(2 * DAY_MS);
  expect((await parent.send("GET", "/notes")).status).toBe(200);
});

test("a write to a database that has become read-only gets 503, so that phones retry it", async () => {
  makeDatabaseReadOnly();
  expect((await postLargeRecipe()).status).toBe(503);
});

test("a socket connects although its session cannot be extended", async () => {
  server.clock.advance(2 * DAY_MS);
  makeDatabaseReadOnly();
  const socket = await connectSocket(server.url, parent.token);
  expect(socket.connected).toBe(true);
});

test("a wall gets its view although its last-seen time cannot be stored", async () => {
  const wall = await pairDashboard(parent);
  makeDatabaseReadOnly();
  expect((await wall.send("GET", "/dashboards/view")).status).toBe(200);
});
