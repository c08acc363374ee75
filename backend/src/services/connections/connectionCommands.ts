import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { connectionCollection, connectionFieldsSchema, PROVIDER_NAMES } from "@wrenhouse/domain";
import type { CalendarConnection, CalendarSignIn } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { NotFoundError, parseOrThrow, ValidationError } from "../../errors";
import {
  connectionTable,
  getAccountId,
  listConnectionEvents,
  setAccountId,
  setContentHash,
} from "../../models/connections";
import { memberTable } from "../../models/members";
import { eventRules } from "../calendar/eventRules";
import { assertWithinPlan } from "../plans/planLimits";
import { commitWithKey } from "../records/idempotency";
import { createRecord, deleteRecord, editRecord, isDeleted } from "../records/recordCommands";
import { presentRecord } from "../records/collectionRules";
import { getRecord } from "../records/recordQueries";
import { removeRecord } from "../records/recordStore";
import { verifySignIn, type VerifiedAccount } from "./accounts";
import { assertConnectionOwner, connectionRules } from "./connectionRules";
import { saveCredential } from "./credentials";
import { requestGrantRevocation } from "./grantRevocations";
import { requestSync } from "./syncSchedule";

const REMOVAL_BATCH_SIZE = 250;

export function assertCanAddConnection(caller: Caller): void {
  assertWithinPlan(caller, "connections", connectionTable.list(caller.database, caller.family.id).length + 1);
}

/** Keeps the chosen calendars that `account` has, or else takes its default ones. */
function attachAccount(
  caller: Caller,
  connection: CalendarConnection,
  account: VerifiedAccount,
): CalendarConnection {
  const { credential, accountId, calendars, defaultCalendarIds } = account;
  const keptIds = connection.calendarIds.filter((id) => calendars.some((calendar) => calendar.id === id));
  const calendarIds = keptIds.length > 0 ? keptIds : defaultCalendarIds;
  const previousAccountId = getAccountId(caller.database, connection.id);
  if (previousAccountId !== null && previousAccountId !== accountId)
    requestGrantRevocation(caller, connection);
  setAccountId(caller.database, connection.id, accountId);
  saveCredential(caller, connection.id, credential);
  setContentHash(caller.database, connection.id, null);
  return requestSync(caller, { ...connection, provider: credential.provider, calendars, calendarIds });
}

/** Creating the same id again changes nothing and revives nothing. */
export async function createConnection(
  caller: Caller,
  signIn: CalendarSignIn,
  body: { id?: string },
): Promise<CalendarConnection | undefined> {
  const { database, family, member } = caller;
  if (body.id && isDeleted(caller, connectionCollection, body.id)) return undefined;
  const existing = body.id && connectionTable.find(database, family.id, body.id);
  if (existing) return presentRecord(member, connectionRules, existing);

  const defaults = { displayName: PROVIDER_NAMES[signIn.provider], memberIds: [member.id] };
  // Validated before the sign-in, which uses up its OAuth code.
  const fields = parseOrThrow(connectionFieldsSchema, { ...defaults, ...body });
  const account = await verifySignIn(caller, signIn);

  return commitWithKey(caller, () => {
    // The member may have been removed while the provider answered.
    if (!memberTable.find(database, family.id, member.id)) throw new NotFoundError("member");
    assertCanAddConnection(caller);
    const connection = createRecord(caller, connectionRules, { ...fields, id: body.id });
    assertConnectionOwner(caller, connection);
    return attachAccount(caller, connection, account);
  });
}

/** Replaces the credential, and keeps the connection's settings and events. */
export async function reconnectConnection(
  caller: Caller,
  id: string,
  signIn: CalendarSignIn,
): Promise<CalendarConnection> {
  const connection = getRecord(caller, connectionRules, id);
  assertConnectionOwner(caller, connection);
  if (signIn.provider !== connection.provider)
    throw new ValidationError({ provider: `Expected ${connection.provider}` });
  const account = await verifySignIn(caller, signIn);
  return commitWithKey(caller, () => attachAccount(caller, getRecord(caller, connectionRules, id), account));
}

export function editConnection(caller: Caller, id: string, body: object): CalendarConnection {
  const connection = editRecord(caller, connectionRules, id, body);
  setContentHash(caller.database, id, null);
  return requestSync(caller, connection);
}

export function resyncConnection(caller: Caller, id: string): CalendarConnection {
  return requestSync(caller, getRecord(caller, connectionRules, id));
}

/** Removes most events in short transactions first, so that a large calendar makes no other request wait. */
export async function deleteConnection(caller: Caller, id: string): Promise<void> {
  const { database, family } = caller;
  const listNextBatch = () =>
    listConnectionEvents(database, { id, familyId: family.id }, null, REMOVAL_BATCH_SIZE);
  for (let batch = listNextBatch(); batch.length === REMOVAL_BATCH_SIZE; batch = listNextBatch()) {
    // A running sync would write to the removed rows.
    void caller.adapters.calendarSyncQueue.abort(id);
    database.transaction(() => {
      setContentHash(database, id, null);
      for (const event of batch) removeRecord(caller, eventRules, event);
    });
    await yieldToEventLoop();
  }
  deleteRecord(caller, connectionRules, id);
}
