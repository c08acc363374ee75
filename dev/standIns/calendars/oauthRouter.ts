import { hash, randomUUID } from "node:crypto";
import escapeHtml from "escape-html";
import express, { Router } from "express";
import type { StandInAccount } from "./standInAccount";

export type QueryParameters = Record<string, string | undefined>;

/** What differs between the providers' authorization servers. */
interface OAuthDialect {
  name: string;
  requestsOfflineAccess: (authorizationQuery: QueryParameters) => boolean;
  rotatesRefreshTokens: boolean;
}

function renderConsentPage(providerName: string, query: QueryParameters, code: string): string {
  const renderLink = (label: string, result: Record<string, string>) => {
    const search = new URLSearchParams({ ...result, state: query.state ?? "" }).toString();
    return `<p><a href="${escapeHtml(`${query.redirect_uri}?${search}`)}">${label}</a></p>`;
  };
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Sign in</title>
    <body style="font: 18px system-ui; margin: 2rem"><h1>${providerName} stand-in</h1>
    <p>Let Wrenhouse read the sample calendars?</p>
    ${renderLink("Allow", { code })}${renderLink("Deny", { error: "access_denied" })}`;
}

/** Serves /authorize and /token, and guards /api. Refresh tokens are not looked up, so they outlive a restart. */
export function createOAuthRouter(account: StandInAccount, dialect: OAuthDialect): Router {
  const queriesByCode = new Map<string, QueryParameters>();

  function issueTokens(includesRefreshToken: boolean) {
    const tokens = {
      access_token: randomUUID(),
      refresh_token: includesRefreshToken ? randomUUID() : undefined,
    };
    account.accessTokens.add(tokens.access_token);
    if (tokens.refresh_token) account.issuedRefreshTokens.push(tokens.refresh_token);
    return { ...tokens, token_type: "Bearer", expires_in: 3599 };
  }

  function redeemCode({ code = "", code_verifier = "", redirect_uri }: QueryParameters) {
    const query = queriesByCode.get(code);
    queriesByCode.delete(code);
    if (!query || query.redirect_uri !== redirect_uri) return undefined;
    const challenge =
      query.code_challenge_method === "S256" ? hash("sha256", code_verifier, "base64url") : code_verifier;
    if (query.code_challenge !== challenge) return undefined;
    account.isRevoked = false;
    return {
      ...issueTokens(dialect.requestsOfflineAccess(query)),
      scope: account.grantsCalendarScope ? query.scope : "openid",
    };
  }

  function refreshTokens({ refresh_token }: QueryParameters) {
    if (!refresh_token || account.isRevoked) return undefined;
    account.receivedRefreshTokens.push(refresh_token);
    return issueTokens(dialect.rotatesRefreshTokens);
  }

  return Router()
    .get("/authorize", (request, response) => {
      const [code, query] = [randomUUID(), request.query as QueryParameters];
      queriesByCode.set(code, query);
      response.send(renderConsentPage(dialect.name, query, code));
    })
    .post("/token", express.urlencoded(), (request, response) => {
      const body = request.body as QueryParameters;
      if (body.client_secret !== account.clientSecret)
        return response.status(401).json({ error: "invalid_client" });
      const tokens = body.grant_type === "authorization_code" ? redeemCode(body) : refreshTokens(body);
      return tokens ? response.json(tokens) : response.status(400).json({ error: "invalid_grant" });
    })
    .use("/api", (request, response, next) => {
      if (account.accessTokens.has(request.get("authorization")?.replace("Bearer ", "") ?? "")) next();
      else response.status(401).json({ error: { message: "Invalid credentials" } });
    })
    .use("/api", (_request, response, next) => {
      if (account.retryAfterSeconds === undefined) next();
      else
        response
          .status(429)
          .set("Retry-After", String(account.retryAfterSeconds))
          .json({ error: { message: "Rate limit exceeded" } });
    });
}
