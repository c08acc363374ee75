import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

export const buildEvent = (...lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"].join("\r\n");

export const buildCalendar = (...components) =>
  ["BEGIN:VCALENDAR", "VERSION:2.0", ...components, "END:VCALENDAR", ""].join("\r\n");

/** Returns the connection once its state is no longer "syncing". */
export async function waitForSync(client, { id }) {
  for (;;) {
    const connection = (await client.list("/connections")).find((candidate) => candidate.id === id);
    if (connection.state !== "syncing") return connection;
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function connectCalendar(client, body) {
  return waitForSync(client, await client.post("/connections", body));
}

export async function resyncCalendar(client, { id }) {
  return waitForSync(client, await client.post(`/connections/${id}/resync`));
}

export async function editConnection(client, { id }, changes) {
  return waitForSync(client, await client.patch(`/connections/${id}`, changes));
}

export async function listEventTitles(client) {
  return (await client.list("/events")).map((event) => event.title).sort();
}

/** Returns every byte of the database, including its free pages. */
export function dumpDatabase(server) {
  return server.context.database.connection.serialize().toString("latin1");
}

/** Polling for a sync must not meet the rate limit on a slow machine. */
export const CONNECTION_TEST_SETTINGS = { FETCH_ALLOW_HOSTS: "127.0.0.1", RATE_LIMIT_PER_MINUTE: "100000" };
