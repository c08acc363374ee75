import type { CaldavSignIn, FeedSignIn, OAuthProvider } from "@wrenhouse/domain";
import { CredentialRefusedError } from "../../adapters/calendars/calendarAccount";
import type { OAuthTokens } from "../../adapters/calendars/oauthAccount";
import type { AppContext } from "../../context";
import { findCiphertext, saveCiphertext } from "../../models/connectionSecrets";
import { decryptJson, encryptJson } from "../auth/encryption";
import { deriveKey } from "../auth/secrets";

const KEY_PURPOSE = "connection credential";

export type Credential = FeedSignIn | CaldavSignIn | ({ provider: OAuthProvider } & OAuthTokens);

export function saveCredential(
  { database, settings }: AppContext,
  connectionId: string,
  credential: Credential,
): void {
  const ciphertext = encryptJson(deriveKey(settings, KEY_PURPOSE), connectionId, credential);
  saveCiphertext(database, connectionId, ciphertext);
}

/** Decryption fails after APP_SECRET has changed, and the user must then sign in again. */
export function decryptCredential(
  { settings }: AppContext,
  connectionId: string,
  ciphertext: Buffer,
): Credential {
  try {
    return decryptJson(deriveKey(settings, KEY_PURPOSE), connectionId, ciphertext) as Credential;
  } catch {
    throw new CredentialRefusedError("The saved sign-in for this calendar can no longer be used.");
  }
}

export function loadCredential(context: AppContext, connectionId: string): Credential {
  return decryptCredential(
    context,
    connectionId,
    findCiphertext(context.database, connectionId) ?? Buffer.alloc(0),
  );
}
