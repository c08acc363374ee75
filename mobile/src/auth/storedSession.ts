import type { SecretStorage } from "@wrenhouse/client";
import type { Account } from "@wrenhouse/domain";

export const SESSION_KEY = "wrenhouse.session";

/** Only ids are kept here, because some iOS versions refuse keychain values over 2 KB. */
export interface StoredSession {
  token: string;
  email: string;
  /** Null until the user creates or joins a family. */
  membership: { memberId: string; familyId: string } | null;
  isChildMode: boolean;
}

export function buildSession(token: string, { user, member, isChildMode }: Account): StoredSession {
  return {
    token,
    email: user.email,
    membership: member && { memberId: member.id, familyId: member.familyId },
    isChildMode,
  };
}

export async function readStoredSession(secretStorage: SecretStorage): Promise<StoredSession | null> {
  return JSON.parse((await secretStorage.get(SESSION_KEY)) ?? "null") as StoredSession | null;
}

/** Tells a sign-out from other unmounts: Android also unmounts the app whenever it destroys its activity. */
export async function hasSessionEnded(secretStorage: SecretStorage, memberId: string): Promise<boolean> {
  return (await readStoredSession(secretStorage))?.membership?.memberId !== memberId;
}

export function writeStoredSession(
  secretStorage: SecretStorage,
  session: StoredSession | null,
): Promise<void> {
  return session
    ? secretStorage.set(SESSION_KEY, JSON.stringify(session))
    : secretStorage.remove(SESSION_KEY);
}
