import { MINUTE_MS } from "@wrenhouse/domain";
import { createTokenSigner } from "../../../dev/standIns/identity/tokenSigner";
import { getSignedInUser, ICLOUD_EMAIL, setUpAppleSignIn, signer } from "./support";

const { apple, server, createCredential, submitCredential, signInWithApple } = setUpAppleSignIn();
const INVALID_CREDENTIAL = { status: 401, body: { error: { code: "invalid_credential" } } };
const AUTHORIZATION_EXPIRED = { status: 400, body: { error: { code: "authorization_expired" } } };

test("a valid token starts a session", async () => {
  expect((await getSignedInUser(server, await signInWithApple())).email).toBe(ICLOUD_EMAIL);
});

test.each([
  ["another audience", { aud: "com.example.other" }],
  ["an additional audience", { aud: ["app.wrenhouse.phone", "com.example.other"] }],
  ["another issuer", { iss: "https://issuer.example" }],
  ["another nonce", { nonce: "not-issued" }],
  ["no nonce", { nonce: undefined }],
  ["no expiry", { exp: undefined }],
  ["no subject", { sub: undefined }],
])("a token with %s is refused", async (_description, claims) => {
  expect(await signInWithApple(claims)).toMatchObject(INVALID_CREDENTIAL);
});

test("a token signed with another key under the provider's key id is refused", async () => {
  const credential = await createCredential({}, createTokenSigner(server.clock, signer.keyId));
  expect(await submitCredential(credential)).toMatchObject(INVALID_CREDENTIAL);
});

test("an unsigned token is refused", async () => {
  const credential = await createCredential();
  const header = Buffer.from('{"alg":"none"}').toString("base64url");
  const idToken = `${header}.${credential.idToken.split(".")[1]}.`;
  expect(await submitCredential({ ...credential, idToken })).toMatchObject(INVALID_CREDENTIAL);
});

test("an expired token is refused", async () => {
  const credential = await createCredential();
  server.clock.advance(12 * MINUTE_MS);
  expect(await submitCredential(credential)).toMatchObject(INVALID_CREDENTIAL);
});

test("a nonce works once", async () => {
  const credential = await createCredential();
  await submitCredential(credential);
  expect(await submitCredential(credential)).toMatchObject(AUTHORIZATION_EXPIRED);
});

test("a token is refused with the state of another sign-in", async () => {
  const { idToken } = await createCredential();
  expect(await submitCredential({ ...(await createCredential()), idToken })).toMatchObject(
    INVALID_CREDENTIAL,
  );
});

test("a nonce expires after 15 minutes", async () => {
  const credential = await createCredential();
  server.clock.advance(15 * MINUTE_MS);
  expect(await submitCredential(credential)).toMatchObject(AUTHORIZATION_EXPIRED);
});

test("an unavailable key set is reported as an outage", async () => {
  apple.failingPaths.add("/auth/keys");
  expect(await signInWithApple()).toMatchObject({
    status: 503,
    body: { error: { code: "provider_failed" } },
  });
});

test("a client gets at most 60 nonces an hour", async () => {
  for (let count = 0; count < 60; count += 1) await server.anonymous.post("/auth/provider/apple/start");
  expect((await server.anonymous.send("POST", "/auth/provider/apple/start")).status).toBe(429);
});
