import { DAY_MS, HOUR_MS, type CalendarConnection } from "@wrenhouse/domain";
import { revokeGrant } from "../../adapters/calendars/oauthAccount";
import type { AppContext } from "../../context";
import { hasConnectionToAccount } from "../../models/connections";
import {
  deleteGrantRevocation,
  insertGrantRevocation,
  listDueGrantRevocations,
  postponeGrantRevocation,
  type GrantRevocation,
} from "../../models/grantRevocations";
import { decryptCredential } from "./credentials";

const RETRY_INTERVAL_MS = HOUR_MS;
const RETRY_PERIOD_MS = 3 * DAY_MS;

function findRevocationUrl(
  { adapters }: AppContext,
  provider: CalendarConnection["provider"],
): string | undefined {
  if (provider === "ics_feed" || provider === "caldav") return undefined;
  return adapters.calendarOAuthClients[provider]?.endpoints.revocationUrl;
}

/** Call this in the transaction that deletes or replaces the connection's credential. */
export function requestGrantRevocation(context: AppContext, connection: CalendarConnection): void {
  if (findRevocationUrl(context, connection.provider))
    insertGrantRevocation(context.database, connection.id, context.clock.now() + RETRY_PERIOD_MS);
}

async function revokeUnusedGrant(context: AppContext, revocation: GrantRevocation): Promise<void> {
  const { connectionId, accountId, ciphertext } = revocation;
  // Google revokes all of an account's tokens together, which would cut off its other connections.
  if (accountId !== null && hasConnectionToAccount(context.database, accountId)) return;
  const credential = decryptCredential(context, connectionId, ciphertext);
  const revocationUrl = findRevocationUrl(context, credential.provider);
  if (revocationUrl && "refreshToken" in credential)
    await revokeGrant(revocationUrl, credential.refreshToken, context.adapters.guardedFetch);
}

export async function revokeDueGrants(context: AppContext): Promise<void> {
  const { database, clock, logger } = context;
  for (const revocation of listDueGrantRevocations(database, clock.now())) {
    try {
      await revokeUnusedGrant(context, revocation);
      deleteGrantRevocation(database, revocation.id);
    } catch (error) {
      logger.warn({ connectionId: revocation.connectionId, err: error }, "Revoking a calendar grant failed");
      postponeGrantRevocation(database, revocation.id, clock.now() + RETRY_INTERVAL_MS);
    }
  }
}
