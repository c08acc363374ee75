import { createHmac, hash, hkdfSync, randomBytes, randomInt } from "node:crypto";
import type { Settings } from "../../config/settings";

/** Leaves out characters that are mistaken for each other: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V. */
const READABLE_ALPHABET = "ACDEFGHJKMNPQRTWXY34679";
const READABLE_CODE_LENGTH = 6;

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function generateDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, "0");
}

/** Uses four of `bytes` for each character, so that the remainder has no bias that matters. */
function encodeReadableCode(bytes: Buffer): string {
  return Array.from(
    { length: READABLE_CODE_LENGTH },
    (_, index) => READABLE_ALPHABET[bytes.readUInt32BE(index * 4) % READABLE_ALPHABET.length],
  ).join("");
}

/** Returns a code that a person reads from one screen and types into another. */
export function generateReadableCode(): string {
  return encodeReadableCode(randomBytes(32));
}

/** A token has 256 random bits, so an unkeyed hash is enough. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export function deriveKey(settings: Settings, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", settings.APP_SECRET, "wrenhouse", purpose, 32));
}

/** Returns a code like those of generateReadableCode, and the same one for the same `seed` and APP_SECRET. */
export function deriveReadableCode(settings: Settings, seed: string): string {
  return encodeReadableCode(deriveKey(settings, `readable code ${seed}`));
}

/** Keyed, because a short code or an email address could be recovered from a plain hash by trying them all. */
export function hashWithSecret(settings: Settings, purpose: string, value: string): string {
  return createHmac("sha256", deriveKey(settings, purpose)).update(value).digest("base64url");
}
