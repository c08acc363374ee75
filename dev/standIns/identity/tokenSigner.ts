import { generateKeyPairSync, randomUUID, sign } from "node:crypto";
import type { Clock } from "@wrenhouse/domain";

const TOKEN_LIFETIME_SECONDS = 600;

const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString("base64url");

/** Signs RS256 tokens without jose, so that the server's use of it is checked against another implementation. */
export function createTokenSigner(clock: Clock, keyId: string = randomUUID()) {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  return {
    keyId,
    keySet: { keys: [{ ...publicKey.export({ format: "jwk" }), kid: keyId, alg: "RS256", use: "sig" }] },
    signIdToken(claims: object): string {
      const issuedAtSeconds = Math.floor(clock.now() / 1000);
      const payload = { iat: issuedAtSeconds, exp: issuedAtSeconds + TOKEN_LIFETIME_SECONDS, ...claims };
      const signingInput = `${encodeSegment({ alg: "RS256", kid: keyId })}.${encodeSegment(payload)}`;
      return `${signingInput}.${sign("sha256", Buffer.from(signingInput), privateKey).toString("base64url")}`;
    },
  };
}
