import { MINUTE_MS } from "@wrenhouse/domain";
import type { LinkCodeRequest, LinkCodeVerification, ProviderSignInResult } from "@wrenhouse/domain";
import type { VerifiedIdentity } from "../../adapters/identity/idTokenVerifier";
import type { AppContext } from "../../context";
import {
  deletePendingIdentity,
  findPendingIdentity,
  findUserIdByIdentity,
  saveIdentity,
  savePendingIdentity,
  type IdentityKey,
  type PendingIdentity,
  type StoredIdentity,
} from "../../models/identities";
import { sendEmailCode, verifySignInCode } from "../auth/emailCodes";
import { generateToken, hashToken } from "../auth/secrets";
import { startSession } from "../auth/sessions";
import { findOrCreateUser } from "../auth/signIn";
import { AuthorizationExpiredError } from "../oauth/states";

const PENDING_LINK_LIFETIME_MS = 30 * MINUTE_MS;

function startLinkedSession(
  context: AppContext,
  userId: string,
  identity: StoredIdentity,
): { token: string } {
  saveIdentity(context.database, userId, identity);
  deletePendingIdentity(context.database, identity);
  return { token: startSession(context, userId) };
}

/** A new identity whose email is unproven neither joins an account nor creates one: it gets a pending link. */
export function signInWithIdentity(
  context: AppContext,
  identity: VerifiedIdentity & PendingIdentity,
): ProviderSignInResult {
  const { database, clock } = context;
  const { email, isEmailProven, providerName } = identity;
  return database.transaction(() => {
    const linkedUserId = findUserIdByIdentity(database, identity);
    if (linkedUserId) return startLinkedSession(context, linkedUserId, identity);
    if (email && isEmailProven)
      return startLinkedSession(context, findOrCreateUser(context, email).id, identity);

    const linkToken = generateToken();
    const expiresAtMs = clock.now() + PENDING_LINK_LIFETIME_MS;
    savePendingIdentity(database, { ...identity, tokenHash: hashToken(linkToken), expiresAtMs });
    return { pendingLink: { linkToken, providerName, email } };
  });
}

function getPendingIdentity({ database, clock }: AppContext, linkToken: string): PendingIdentity {
  const identity = findPendingIdentity(database, hashToken(linkToken), clock.now());
  if (!identity) throw new AuthorizationExpiredError();
  return identity;
}

/** A code links only the identity that it was sent for, and a plain sign-in code links none. */
function getCodePurpose({ issuer, subject }: IdentityKey): string {
  return `link ${hashToken(`${issuer} ${subject}`)}`;
}

export function requestLinkCode(
  context: AppContext,
  { linkToken, email }: LinkCodeRequest,
  clientAddress: string,
): Promise<void> {
  const identity = getPendingIdentity(context, linkToken);
  return sendEmailCode(
    context,
    { purpose: getCodePurpose(identity), email, clientAddress },
    `Enter this code to sign in to Wrenhouse with ${identity.providerName} from now on:`,
  );
}

export function verifyLinkCode(
  context: AppContext,
  { linkToken, email, code }: LinkCodeVerification,
  clientAddress: string,
): { token: string } {
  const identity = getPendingIdentity(context, linkToken);
  verifySignInCode(context, { purpose: getCodePurpose(identity), email, clientAddress }, code);
  return context.database.transaction(() =>
    startLinkedSession(context, findOrCreateUser(context, email).id, identity),
  );
}
