import { DAY_MS, getDayAt, MINUTE_MS, toInstant, type CalendarConnection } from "@wrenhouse/domain";
import { DateTime } from "luxon";
import { CredentialRefusedError, ProviderError } from "../../adapters/calendars/calendarAccount";
import { FetchError } from "../../adapters/fetchError";
import { createTimeoutSignal } from "../../adapters/timeoutSignal";
import { HttpError } from "../../errors";
import { getContentHash, setAccountId, setNextSyncTime } from "../../models/connections";
import { isCalendarContentError } from "../../reading/calendars/calendarContentError";
import type { SyncWindow } from "../../reading/calendars/externalEvent";
import type { ReadRequest } from "../../reading/calendars/readCalendars";
import { updateRecord } from "../records/recordStore";
import { deriveAccountId, listRemoteCalendars, openAccount, presentCalendar } from "./accounts";
import { connectionRules } from "./connectionRules";
import { loadCredential, saveCredential } from "./credentials";
import { FEED_WORKER, storeContents } from "./storeContents";
import { applyConnectionSettings, getCurrentConnection, type SyncScope } from "./storedEvents";

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = DAY_MS;
const DOWNLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const PAST_MONTH_COUNT = 12;
const FUTURE_MONTH_COUNT = 18;

function getSyncWindow({ clock, family: { timeZone } }: SyncScope): SyncWindow {
  const now = DateTime.fromMillis(clock.now(), { zone: timeZone });
  const getDayAfterMonths = (months: number) => getDayAt(now.plus({ months }).toMillis(), timeZone);
  return { from: getDayAfterMonths(-PAST_MONTH_COUNT), to: getDayAfterMonths(FUTURE_MONTH_COUNT), timeZone };
}

async function downloadCalendars(
  scope: SyncScope,
  { id, calendarIds }: CalendarConnection,
  window: SyncWindow,
  signal: AbortSignal,
) {
  const account = await openAccount(scope, loadCredential(scope, id), signal, (credential) => {
    // A reconnect aborts this sync, and its credential must not be overwritten.
    if (!scope.signal.aborted) saveCredential(scope, id, credential);
  });
  const remoteCalendars = await listRemoteCalendars(account);
  if (!scope.signal.aborted) setAccountId(scope.database, id, deriveAccountId(scope, remoteCalendars));
  const contents: ReadRequest["contents"] = [];
  for (const calendar of remoteCalendars) {
    const calendarId = presentCalendar(scope, calendar).id;
    if (calendarIds.includes(calendarId)) {
      contents.push({ calendarId, ...(await account.fetchContent(calendar.remoteId, window)) });
    }
  }
  return { contents, calendars: remoteCalendars.map((calendar) => presentCalendar(scope, calendar)) };
}

/** Returns the changes to the connection. No event is written before every calendar has been read completely. */
async function pullEvents(scope: SyncScope): Promise<Partial<CalendarConnection>> {
  const connection = getCurrentConnection(scope);
  const window = getSyncWindow(scope);
  const { signal, clearTimer } = createTimeoutSignal(DOWNLOAD_TIMEOUT_MS, scope.signal);
  const { contents, calendars } = await downloadCalendars(scope, connection, window, signal).finally(
    clearTimer,
  );
  const counts = await storeContents(scope, {
    contents,
    window,
    isBusyOnly: connection.detail === "busy",
    // A feed contains only what its publisher chose to publish.
    hidesPrivateEvents: connection.provider !== "ics_feed",
  });
  return { calendars, ...counts, lastSyncAt: toInstant(scope.clock.now()) };
}

/** A null `delayMs` suspends the periodic sync. */
function saveOutcome(scope: SyncScope, changes: Partial<CalendarConnection>, delayMs: number | null): void {
  const { database, connectionId, clock } = scope;
  database.transaction(() => {
    updateRecord(scope, connectionRules, getCurrentConnection(scope), changes);
    setNextSyncTime(database, connectionId, delayMs === null ? null : clock.now() + delayMs);
  });
}

function describeFailure({ logger, connectionId }: SyncScope, error: Error): string {
  const hasUserMessage = [ProviderError, FetchError, HttpError].some(
    (errorClass) => error instanceof errorClass,
  );
  if (hasUserMessage || isCalendarContentError(error)) return error.message;
  logger.error({ connectionId, err: error }, "Calendar could not be read");
  return "This calendar couldn't be read.";
}

function saveFailure(scope: SyncScope, error: Error): void {
  if (error instanceof CredentialRefusedError)
    return saveOutcome(scope, { state: "revoked", error: error.message }, null);
  const retryAfterMs = error instanceof ProviderError ? Math.min(error.retryAfterMs, MAX_RETRY_DELAY_MS) : 0;
  saveOutcome(
    scope,
    { state: "error", error: describeFailure(scope, error) },
    Math.max(SYNC_INTERVAL_MS, retryAfterMs),
  );
}

/** Stores the outcome on the connection. An aborted sync rejects and stores none, so it stays due. */
export async function syncConnection(scope: SyncScope): Promise<void> {
  await scope.database.waitUntilWritable();
  try {
    // An edit sets this state and clears the hash.
    const mayBeEdited =
      getCurrentConnection(scope).state === "syncing" &&
      getContentHash(scope.database, scope.connectionId) === null;
    if (mayBeEdited) {
      // Without a hash the download is always read, so the worker can load while it arrives.
      scope.adapters.workerPool.warmUp(FEED_WORKER);
      await applyConnectionSettings(scope);
    }
    saveOutcome(scope, { ...(await pullEvents(scope)), state: "active", error: null }, SYNC_INTERVAL_MS);
  } catch (error) {
    scope.signal.throwIfAborted();
    // A compaction that started during the sync refuses its writes, so the sync restarts after it.
    if (scope.database.isReadOnly) return syncConnection(scope);
    saveFailure(scope, error as Error);
  }
}
