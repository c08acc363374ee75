import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import type { Settings } from "../../config/settings";
import { createAppleProvider, type AppleSigningKey } from "./appleProvider";
import { createOpenIdProvider } from "./openIdProvider";

export interface IdentityProviders {
  apple?: ReturnType<typeof createAppleProvider>;
  openid?: ReturnType<typeof createOpenIdProvider>;
}

function readAppleSigningKey(settings: Settings): AppleSigningKey | undefined {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_KEY_FILE: keyFile } = settings;
  if (!teamId || !keyId || !keyFile) return undefined;
  return { teamId, keyId, privateKey: createPrivateKey(readFileSync(keyFile)) };
}

/** Creates an adapter for each provider that the operator has configured. */
export function createIdentityAdapters(settings: Settings) {
  const identityProviders: IdentityProviders = {};
  if (settings.APPLE_CLIENT_IDS.length > 0) {
    identityProviders.apple = createAppleProvider(settings.APPLE_CLIENT_IDS, readAppleSigningKey(settings));
  }
  if (settings.OPENID_ISSUER && settings.OPENID_CLIENT_ID && settings.OPENID_CLIENT_SECRET) {
    identityProviders.openid = createOpenIdProvider({
      issuer: settings.OPENID_ISSUER,
      clientId: settings.OPENID_CLIENT_ID,
      clientSecret: settings.OPENID_CLIENT_SECRET,
      name: settings.OPENID_NAME,
    });
  }
  return { identityProviders };
}
