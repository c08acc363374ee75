import { hash, randomUUID } from "node:crypto";
import { createOpenIdProvider, GOOGLE_ISSUER } from "@wrenhouse/backend/src/adapters/identity/openIdProvider";
import escapeHtml from "escape-html";
import express from "express";
import { startLoopbackServer } from "../loopbackServer";
import type { QueryParameters } from "../calendars/oauthRouter";
import type { createTokenSigner } from "./tokenSigner";

const CLIENT_ID = "stand-in";
const CLIENT_SECRET = "stand-in-secret";

interface Options {
  issuer?: string;
  /** The accounts that the sign-in page offers. */
  emails?: string[];
}

/** Serves an OpenID provider on loopback. `createAdapters` points the real adapter at it. */
export async function startOpenIdServer(
  signer: ReturnType<typeof createTokenSigner>,
  { issuer = GOOGLE_ISSUER, emails = [] }: Options,
) {
  const app = express();
  const { url, stop } = await startLoopbackServer(app);
  const grantsByCode = new Map<string, { query: QueryParameters; claims: object }>();

  /** Returns an authorization code for the request `query`. `claims` override those of its ID token. */
  function issueCode(query: QueryParameters, claims: object): string {
    const code = randomUUID();
    grantsByCode.set(code, { query, claims });
    return code;
  }

  function redeemCode({ code = "", code_verifier = "", redirect_uri }: QueryParameters): string | undefined {
    const grant = grantsByCode.get(code);
    grantsByCode.delete(code);
    if (!grant || grant.query.redirect_uri !== redirect_uri) return undefined;
    if (grant.query.code_challenge !== hash("sha256", code_verifier, "base64url")) return undefined;
    return signer.signIdToken({ iss: issuer, aud: CLIENT_ID, nonce: grant.query.nonce, ...grant.claims });
  }

  function renderAccountPicker(query: QueryParameters): string {
    const choices = [
      ...emails.map((email) => ({
        label: email,
        result: `code=${issueCode(query, { sub: email, email, email_verified: true })}`,
      })),
      { label: "Cancel", result: "error=access_denied" },
    ];
    const links = choices.map(({ label, result }) => {
      const href = `${query.redirect_uri}?state=${query.state}&${result}`;
      return `<p><a href="${escapeHtml(href)}">${escapeHtml(label)}</a></p>`;
    });
    return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Choose an account</title>
      <body style="font: 18px system-ui; margin: 2rem"><h1>OpenID stand-in</h1>${links.join("")}`;
  }

  app
    .get("/.well-known/openid-configuration", (_request, response) =>
      response.json({
        issuer,
        authorization_endpoint: `${url}/authorize`,
        token_endpoint: `${url}/token`,
        jwks_uri: `${url}/keys`,
      }),
    )
    .get("/keys", (_request, response) => response.json(signer.keySet))
    .get("/authorize", (request, response) =>
      response.send(renderAccountPicker(request.query as QueryParameters)),
    )
    .post("/token", express.urlencoded(), (request, response) => {
      if (request.get("authorization") !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`)
        return response.status(401).json({ error: "invalid_client" });
      const idToken = redeemCode(request.body as QueryParameters);
      return idToken
        ? response.json({ id_token: idToken })
        : response.status(400).json({ error: "invalid_grant" });
    });

  function createAdapters(registrationOverrides: object = {}) {
    const registration = {
      issuer,
      clientId: CLIENT_ID,
      clientSecret: CLIENT_SECRET,
      ...registrationOverrides,
    };
    return { identityProviders: { openid: createOpenIdProvider(registration, url) } };
  }

  return { url, createAdapters, issueCode, stop };
}
