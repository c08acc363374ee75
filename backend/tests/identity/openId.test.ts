import { hash } from "node:crypto";
import { APP_OAUTH_RETURN_URL } from "@wrenhouse/domain";
import { startOpenIdServer } from "../../../dev/standIns/identity/openIdServer";
import { setUpServer } from "../support/setUpServer";
import { getSignedInUser, signer } from "./support";

const CODE_VERIFIER = "code-verifier";

function setUpOpenIdSignIn(issuer = undefined, registrationOverrides = {}) {
  let provider;
  const server = setUpServer(async () => {
    provider = await startOpenIdServer(signer, { issuer });
    return { adapters: provider.createAdapters(registrationOverrides) };
  });
  afterEach(() => provider.stop());

  const startSignIn = (returnUrl = APP_OAUTH_RETURN_URL) =>
    server.anonymous.send("POST", "/auth/provider/openid/start", { returnUrl });

  async function signIn(claims = {}, codeVerifier = CODE_VERIFIER) {
    const { state, redirectUri, extraParams } = (await startSignIn()).body;
    const code = provider.issueCode(
      {
        ...extraParams,
        redirect_uri: redirectUri,
        code_challenge: hash("sha256", CODE_VERIFIER, "base64url"),
      },
      { sub: "openid-user", email: "dana@gmail.com", email_verified: true, ...claims },
    );
    return server.anonymous.send("POST", "/auth/provider", { provider: "openid", state, code, codeVerifier });
  }
  return { server, startSignIn, signIn };
}

describe("Google", () => {
  const { server, startSignIn, signIn } = setUpOpenIdSignIn();

  test.each([
    ["a Gmail address", { email: "dana@gmail.com" }],
    ["a Workspace address", { email: "dana@example.com", hd: "example.com" }],
  ])("%s needs no emailed code", async (_description, claims) => {
    expect((await getSignedInUser(server, await signIn(claims))).email).toBe(claims.email);
  });

  test("any other verified address needs an emailed code", async () => {
    expect((await signIn({ email: "dana@example.com" })).body).toHaveProperty("pendingLink");
  });

  test("both spellings of the issuer name the same user", async () => {
    const user = await getSignedInUser(server, await signIn());
    const response = await signIn({ iss: "accounts.google.com", email: "renamed@gmail.com" });
    expect(await getSignedInUser(server, response)).toEqual(user);
  });

  test.each([
    { aud: "other-client" },
    { iss: "https://issuer.example" },
    { nonce: "not-issued" },
    { exp: 1 },
  ])("a token with %j is refused", async (claims) => {
    expect((await signIn(claims)).status).toBe(401);
  });

  test("a code is refused without its PKCE verifier", async () => {
    expect((await signIn({}, "another-verifier")).status).toBe(401);
  });

  test("a return URL that is not one of the server's apps is refused", async () => {
    expect((await startSignIn("https://elsewhere.example")).status).toBe(400);
  });
});

describe("another provider, whose issuer ends in a slash", () => {
  const { signIn } = setUpOpenIdSignIn("https://sso.example/", { issuer: "https://sso.example" });

  test("cannot prove a Gmail address", async () => {
    expect((await signIn()).body.pendingLink).toMatchObject({ providerName: "sso.example" });
  });
});

describe("a wrong client secret", () => {
  const { signIn } = setUpOpenIdSignIn(undefined, { clientSecret: "wrong" });

  test("is reported as a server fault", async () => {
    expect((await signIn()).status).toBe(503);
  });
});

describe("a discovery document that names another issuer", () => {
  const { startSignIn } = setUpOpenIdSignIn("https://other.example", { issuer: "https://sso.example" });

  test("is not used", async () => {
    expect((await startSignIn()).status).toBe(503);
  });
});
