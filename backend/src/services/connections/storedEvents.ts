import { randomUUID } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { buildNewRecord, compareStrings, eventCollection, isDay } from "@wrenhouse/domain";
import type { CalendarConnection, CalendarEvent } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { NotFoundError } from "../../errors";
import { connectionTable, listConnectionEvents } from "../../models/connections";
import { BUSY_DETAILS, type ExternalEvent } from "../../reading/calendars/externalEvent";
import { eventRules } from "../calendar/eventRules";
import { writeInBatches } from "../records/batchedWrites";
import { insertRecords, removeRecord, updateRecord } from "../records/recordStore";
import { matchEvents } from "./matchEvents";

const READ_PAGE_SIZE = 500;
const WRITE_BATCH_SIZE = 50;

/** One sync of one connection. `signal` aborts it when the connection is edited or removed, or the server stops. */
export interface SyncScope extends FamilyScope {
  connectionId: string;
  signal: AbortSignal;
}

/** Throws once the sync must write nothing more. */
export function getCurrentConnection({
  database,
  family,
  connectionId,
  signal,
}: SyncScope): CalendarConnection {
  signal.throwIfAborted();
  const connection = connectionTable.find(database, family.id, connectionId);
  if (!connection) throw new NotFoundError("connection");
  return connection;
}

async function listStoredEvents(scope: SyncScope): Promise<CalendarEvent[]> {
  const events: CalendarEvent[] = [];
  let page: CalendarEvent[];
  do {
    await yieldToEventLoop();
    page = listConnectionEvents(
      scope.database,
      getCurrentConnection(scope),
      events.at(-1)?.id ?? null,
      READ_PAGE_SIZE,
    );
    events.push(...page);
  } while (page.length === READ_PAGE_SIZE);
  return events;
}

function writeEventsInBatches<Item>(
  scope: SyncScope,
  items: Item[],
  writeBatch: (batch: Item[], connection: CalendarConnection) => void,
): Promise<void> {
  return writeInBatches(scope.database, items, WRITE_BATCH_SIZE, (batch) =>
    writeBatch(batch, getCurrentConnection(scope)),
  );
}

/** Returns the fields of an event that its provider decides. */
function getProviderFields({ calendarId, title, start, end, location, notes }: ExternalEvent) {
  return { calendarId, title, start, end, allDay: isDay(start), location, notes };
}

/** Returns the fields of an event that the settings of its connection decide. */
function getSettingFields({ displayName, memberIds, detail }: CalendarConnection) {
  return { sourceName: displayName, memberIds, ...(detail === "busy" && BUSY_DETAILS) };
}

function updateIfChanged(scope: SyncScope, stored: CalendarEvent, fields: Partial<CalendarEvent>): void {
  const isChanged = (Object.keys(fields) as (keyof CalendarEvent)[]).some(
    (field) => !isDeepStrictEqual(stored[field], fields[field]),
  );
  if (isChanged) updateRecord(scope, eventRules, stored, fields);
}

function buildEvent(
  scope: SyncScope,
  connection: CalendarConnection,
  id: string,
  incoming: ExternalEvent,
): CalendarEvent {
  const { familyId, memberId } = connection;
  const { calendarId, externalId } = incoming;
  const event = buildNewRecord(
    eventCollection,
    { memberIds: connection.memberIds, reminderMinutes: null, rrule: null, ...getProviderFields(incoming) },
    { id, familyId, memberId, source: "external", nowMs: scope.clock.now() },
  );
  return Object.assign(
    event,
    { connectionId: connection.id, calendarId, externalId },
    getSettingFields(connection),
  );
}

async function insertEvents(scope: SyncScope, incomingEvents: ExternalEvent[]): Promise<void> {
  // With ids and ends both ascending, a commit writes a few adjacent pages of their indexes instead of most pages.
  const ids = incomingEvents.map(() => randomUUID()).sort();
  const entries = incomingEvents
    .toSorted((left, right) => compareStrings(left.end, right.end))
    .map((incoming, index) => ({ id: ids[index] as string, incoming }));
  await writeEventsInBatches(scope, entries, (batch, connection) => {
    const events = batch.map(({ id, incoming }) => buildEvent(scope, connection, id, incoming));
    insertRecords(scope, eventRules, events);
  });
}

/** Needs no provider, so what the owner stops sharing is erased even while the provider is down. */
export async function applyConnectionSettings(scope: SyncScope): Promise<void> {
  await writeEventsInBatches(scope, await listStoredEvents(scope), (batch, connection) => {
    for (const stored of batch) {
      const isChosen = connection.calendarIds.some((id) => id === stored.calendarId);
      if (isChosen) updateIfChanged(scope, stored, getSettingFields(connection));
      else removeRecord(scope, eventRules, stored);
    }
  });
}

/** Makes the stored events equal to `incomingEvents`, writing only the rows that differ. */
export async function reconcileEvents(scope: SyncScope, incomingEvents: ExternalEvent[]): Promise<void> {
  const { pairs, addedEvents, removedEvents } = matchEvents(await listStoredEvents(scope), incomingEvents);
  await writeEventsInBatches(scope, removedEvents, (batch) => {
    for (const stored of batch) removeRecord(scope, eventRules, stored);
  });
  await writeEventsInBatches(scope, pairs, (batch, connection) => {
    for (const { stored, incoming } of batch)
      updateIfChanged(scope, stored, { ...getProviderFields(incoming), ...getSettingFields(connection) });
  });
  await insertEvents(scope, addedEvents);
}
