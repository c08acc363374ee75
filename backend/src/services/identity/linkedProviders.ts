import type { IdentityProviderId, IdentityProviderSummary } from "@wrenhouse/domain";
import { APPLE_ISSUER, isAppleRelayAddress } from "../../adapters/identity/appleProvider";
import type { AccountScope } from "../../context";
import { ConflictError } from "../../errors";
import { deleteIdentity, listIdentitiesOfUser, type LinkedIdentity } from "../../models/identities";
import { findSessionMember } from "../auth/principal";
import { saveIdempotencyKey } from "../records/idempotency";
import { createFamilyScope } from "../scopes";
import { revokeAppleGrants } from "./appleGrants";
import { listProviders } from "./providers";

function getProviderId({ issuer }: LinkedIdentity): IdentityProviderId {
  return issuer === APPLE_ISSUER ? "apple" : "openid";
}

function listIdentitiesAt({ database, session }: AccountScope, providerId: string): LinkedIdentity[] {
  return listIdentitiesOfUser(database, session.userId).filter(
    (identity) => getProviderId(identity) === providerId,
  );
}

/** Lists the configured providers through which this account can be signed in to. */
export function listLinkedProviders(account: AccountScope): IdentityProviderSummary[] {
  return listProviders(account).filter(({ id }) => listIdentitiesAt(account, id).length > 0);
}

/** The account keeps its sessions, and signs in by emailed code from now on. */
export async function unlinkProvider(account: AccountScope, providerId: string): Promise<void> {
  const { database, session } = account;
  // Revoking the grant also ends Apple's forwarding to a hidden address, and no code could arrive.
  if (providerId === "apple" && isAppleRelayAddress(session.email)) {
    throw new ConflictError(
      "only_sign_in",
      "Your account uses Apple's Hide My Email, so without Apple you couldn't sign in again.",
    );
  }
  const identities = listIdentitiesAt(account, providerId);
  const member = findSessionMember(account, session);
  database.transaction(() => {
    for (const identity of identities) deleteIdentity(database, identity);
    if (member) saveIdempotencyKey({ ...account, ...createFamilyScope(account, member.familyId) });
  });
  await revokeAppleGrants(account, identities);
}
