import { APPLE_ISSUER, type AppleGrant } from "../../adapters/identity/appleProvider";
import type { AppContext } from "../../context";
import type { LinkedIdentity } from "../../models/identities";
import { decryptJson, encryptJson } from "../auth/encryption";
import { deriveKey } from "../auth/secrets";

const KEY_PURPOSE = "apple grant";
const MANUAL_REVOCATION_MAIL = {
  subject: "Remove Wrenhouse from your Apple Account",
  text: [
    "You no longer sign in to Wrenhouse with Apple, but Apple still lists Wrenhouse among the apps that you sign in to.",
    "To remove it, open Settings on your iPhone, tap your name, then Sign in with Apple. Choose Wrenhouse and tap Delete.",
  ].join("\n\n"),
};

/** Returns the encrypted grant, or null. Only account deletion needs it, so a failure does not stop the sign-in. */
export async function redeemAppleCode(
  { adapters, settings, clock, logger }: AppContext,
  { clientId, subject }: { clientId: string; subject: string },
  code: string,
): Promise<Buffer | null> {
  const grantClient = adapters.identityProviders.apple?.grantClient;
  if (!grantClient) return null;
  try {
    const grant = await grantClient.redeemCode(clientId, code, clock.now());
    return encryptJson(deriveKey(settings, KEY_PURPOSE), subject, grant);
  } catch (error) {
    logger.warn({ err: error }, "Redeeming an Apple authorization code failed");
    return null;
  }
}

/** Returns whether Apple confirmed the revocation. */
async function revokeGrant(
  { adapters, settings, clock, logger }: AppContext,
  { subject, grantCiphertext }: LinkedIdentity,
): Promise<boolean> {
  const grantClient = adapters.identityProviders.apple?.grantClient;
  if (!grantClient || !grantCiphertext) return false;
  try {
    const grant = decryptJson(deriveKey(settings, KEY_PURPOSE), subject, grantCiphertext) as AppleGrant;
    await grantClient.revokeGrant(grant, clock.now());
    return true;
  } catch (error) {
    logger.warn({ err: error }, "Revoking an Apple grant failed");
    return false;
  }
}

async function sendRevocationInstructions({ adapters, logger }: AppContext, email: string): Promise<void> {
  try {
    await adapters.mailer.send({ to: email, ...MANUAL_REVOCATION_MAIL });
  } catch (error) {
    logger.error({ err: error }, "Sending revocation instructions failed");
  }
}

/** Apple requires that a deleted account's grant is revoked, or else that its user is told how (TN3194). Never rejects. */
export async function revokeAppleGrants(
  context: AppContext,
  deletedIdentities: LinkedIdentity[],
): Promise<void> {
  const appleIdentities = deletedIdentities.filter(({ issuer }) => issuer === APPLE_ISSUER);
  await Promise.all(
    appleIdentities.map(async (identity) => {
      const isRevoked = await revokeGrant(context, identity);
      if (!isRevoked) await sendRevocationInstructions(context, identity.accountEmail);
    }),
  );
}
