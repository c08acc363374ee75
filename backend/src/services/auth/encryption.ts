import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns IV, ciphertext and tag. `rowId` is authenticated, so the result is useless in another row. */
export function encryptJson(key: Buffer, rowId: string, value: object): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(rowId));
  return Buffer.concat([
    iv,
    cipher.update(JSON.stringify(value), "utf8"),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Throws unless `stored` came from encryptJson with the same `key` and `rowId`. */
export function decryptJson(key: Buffer, rowId: string, stored: Buffer): unknown {
  const decipher = createDecipheriv(ALGORITHM, key, stored.subarray(0, IV_LENGTH))
    .setAAD(Buffer.from(rowId))
    .setAuthTag(stored.subarray(-TAG_LENGTH));
  const plaintext = Buffer.concat([
    decipher.update(stored.subarray(IV_LENGTH, -TAG_LENGTH)),
    decipher.final(),
  ]);
  return JSON.parse(plaintext.toString());
}
