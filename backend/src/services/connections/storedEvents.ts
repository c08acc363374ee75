import { randomUUID } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { buildNewRecord, eventCollection, isDay } from "@wrenhouse/domain";
import type { CalendarConnection, CalendarEvent } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { NotFoundError } from "../../errors";
import { connectionTable, listConnectionEvents } from "../../models/connections";
import { BUSY_DETAILS, type ExternalEvent } from "../../reading/calendars/externalEvent";
import { eventRules } from "../calendar/eventRules";
import { insertRecord, removeRecord, updateRecord } from "../records/recordStore";
import { matchEvents, type EventMatch } from "./matchEvents";

const READ_PAGE_SIZE = 500;
const MAX_TRANSACTION_MS = 10;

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

/** Calls `write` for every item, in short transactions between which the server answers other requests. */
async function writeInBatches<Item>(
  scope: SyncScope,
  items: Item[],
  write: (item: Item, connection: CalendarConnection) => void,
): Promise<void> {
  const remainingItems = items.toReversed();
  while (remainingItems.length > 0) {
    await yieldToEventLoop();
    scope.database.transaction(() => {
      const connection = getCurrentConnection(scope);
      const deadlineMs = performance.now() + MAX_TRANSACTION_MS;
      while (remainingItems.length > 0 && performance.now() < deadlineMs)
        write(remainingItems.pop() as Item, connection);
    });
  }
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

function writeMatch(
  scope: SyncScope,
  connection: CalendarConnection,
  { stored, incoming }: EventMatch,
): void {
  if (!incoming) return stored && removeRecord(scope, eventRules, stored);
  const { calendarId, externalId, title, start, end, location, notes } = incoming;
  const fields = {
    calendarId,
    title,
    start,
    end,
    allDay: isDay(start),
    location,
    notes,
    ...getSettingFields(connection),
  };
  if (stored) return updateIfChanged(scope, stored, fields);

  const event = buildNewRecord(
    eventCollection,
    { ...fields, reminderMinutes: null, rrule: null },
    {
      id: randomUUID(),
      familyId: connection.familyId,
      memberId: connection.memberId,
      source: "external",
      nowMs: scope.clock.now(),
    },
  );
  insertRecord(scope, eventRules, {
    ...event,
    connectionId: connection.id,
    calendarId,
    externalId,
    sourceName: fields.sourceName,
  });
}

/** Needs no provider, so what the owner stops sharing is erased even while the provider is down. */
export async function applyConnectionSettings(scope: SyncScope): Promise<void> {
  await writeInBatches(scope, await listStoredEvents(scope), (stored, connection) => {
    const isChosen = connection.calendarIds.some((id) => id === stored.calendarId);
    if (isChosen) updateIfChanged(scope, stored, getSettingFields(connection));
    else removeRecord(scope, eventRules, stored);
  });
}

/** Makes the stored events equal to `incomingEvents`, writing only the rows that differ. */
export async function reconcileEvents(scope: SyncScope, incomingEvents: ExternalEvent[]): Promise<void> {
  const matches = matchEvents(await listStoredEvents(scope), incomingEvents);
  await writeInBatches(scope, matches, (match, connection) => writeMatch(scope, connection, match));
}
