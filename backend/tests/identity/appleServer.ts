import { generateKeyPairSync, randomUUID } from "node:crypto";
import express from "express";
import { jwtVerify } from "jose";
import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { createAppleProvider } from "../../src/adapters/identity/appleProvider";

const ISSUER = "https://appleid.apple.com";
const BUNDLE_ID = "app.wrenhouse.phone";

/** A stand-in for Apple's key, token and revocation endpoints, and for the credential that an iPhone returns. */
export async function startAppleServer(signer, clock) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const signingKey = { teamId: "TEAM", keyId: "KEY", privateKey };
  const activeRefreshTokens = new Set();
  const failingPaths = new Set();

  async function authenticateClient({ body }, _response, next) {
    await jwtVerify(body.client_secret, ({ kid }) => kid === signingKey.keyId && publicKey, {
      issuer: signingKey.teamId,
      subject: BUNDLE_ID,
      audience: ISSUER,
      requiredClaims: ["iat", "exp"],
      currentDate: new Date(clock.now()),
    });
    next();
  }

  const app = express()
    .use((request, response, next) => (failingPaths.has(request.path) ? response.sendStatus(503) : next()))
    .get("/auth/keys", (_request, response) => response.json(signer.keySet))
    .use(express.urlencoded(), authenticateClient)
    .post("/auth/token", (_request, response) => {
      const refreshToken = randomUUID();
      activeRefreshTokens.add(refreshToken);
      response.json({ refresh_token: refreshToken });
    })
    .post("/auth/revoke", (request, response) => {
      activeRefreshTokens.delete(request.body.token);
      response.end();
    });
  const { url, stop } = await startLoopbackServer(app);

  return {
    adapters: { identityProviders: { apple: createAppleProvider([BUNDLE_ID], signingKey, url) } },
    activeRefreshTokens,
    failingPaths,
    issueCredential: (claims, tokenSigner = signer) => ({
      idToken: tokenSigner.signIdToken({ iss: ISSUER, aud: BUNDLE_ID, email_verified: "true", ...claims }),
      code: randomUUID(),
    }),
    stop,
  };
}
