import { randomUUID } from "node:crypto";
import { DAY_MS } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import {
  deleteSession,
  findSession,
  insertSession,
  listSessionIdsOfUser,
  setSessionExpiry,
  type Session,
} from "../../models/sessions";
import { skipOnStorageFault } from "../../models/storageFaults";
import { generateToken, hashToken } from "./secrets";

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

/** Returns the new session's token. Only its hash is stored. */
export function startSession(
  { database, clock }: AppContext,
  userId: string,
  actingMemberId: string | null = null,
): string {
  const token = generateToken();
  insertSession(database, {
    id: randomUUID(),
    tokenHash: hashToken(token),
    userId,
    actingMemberId,
    expiresAtMs: clock.now() + SESSION_IDLE_TIMEOUT_MS,
  });
  return token;
}

function extendSession({ database, clock }: AppContext, session: Session): void {
  const expiresAtMs = clock.now() + SESSION_IDLE_TIMEOUT_MS;
  // Extended at most once a day, so that reads do not each cost a disk write.
  if (expiresAtMs - session.expiresAtMs <= DAY_MS) return;
  skipOnStorageFault(() => setSessionExpiry(database, session.id, expiresAtMs));
}

export function resumeSession(context: AppContext, token: string): Session | undefined {
  const session = findSession(context.database, hashToken(token), context.clock.now());
  if (session) extendSession(context, session);
  return session;
}

export function revokeSession({ database, realtime }: AppContext, sessionId: string): void {
  deleteSession(database, sessionId);
  database.afterCommit(`disconnect ${sessionId}`, () => realtime.disconnectDevice(sessionId));
}

export function revokeUserSessions(context: AppContext, userId: string): void {
  for (const sessionId of listSessionIdsOfUser(context.database, userId)) revokeSession(context, sessionId);
}
