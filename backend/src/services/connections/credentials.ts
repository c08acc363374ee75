import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { CaldavSignIn, FeedSignIn, OAuthProvider } from "@wrenhouse/domain";
import { CredentialRefusedError } from "../../adapters/calendars/calendarAccount";
import type { OAuthTokens } from "../../adapters/calendars/oauthAccount";
import type { AppContext } from "../../context";
import { findCiphertext, saveCiphertext } from "../../models/connectionSecrets";
import { deriveKey } from "../auth/secrets";

const ALGORITHM = "aes-256-gcm";
const KEY_PURPOSE = "connection credential";
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export type Credential = FeedSignIn | CaldavSignIn | ({ provider: OAuthProvider } & OAuthTokens);

/** Stores IV, ciphertext and tag. `connectionId` is authenticated, so the value is useless in another row. */
export function saveCredential(
  { database, settings }: AppContext,
  connectionId: string,
  credential: Credential,
): void {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(settings, KEY_PURPOSE), iv).setAAD(
    Buffer.from(connectionId),
  );
  const parts = [iv, cipher.update(JSON.stringify(credential), "utf8"), cipher.final(), cipher.getAuthTag()];
  saveCiphertext(database, connectionId, Buffer.concat(parts));
}

/** Decryption fails after APP_SECRET has changed, and the user must then sign in again. */
export function loadCredential({ database, settings }: AppContext, connectionId: string): Credential {
  const stored = findCiphertext(database, connectionId) ?? Buffer.alloc(0);
  try {
    const decipher = createDecipheriv(
      ALGORITHM,
      deriveKey(settings, KEY_PURPOSE),
      stored.subarray(0, IV_LENGTH),
    )
      .setAAD(Buffer.from(connectionId))
      .setAuthTag(stored.subarray(-TAG_LENGTH));
    const plaintext = Buffer.concat([
      decipher.update(stored.subarray(IV_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    ]);
    return JSON.parse(plaintext.toString()) as Credential;
  } catch {
    throw new CredentialRefusedError("The saved sign-in for this calendar can no longer be used.");
  }
}
