import { MINUTE_MS } from "@wrenhouse/domain";
import { getSignedInUser, ICLOUD_EMAIL, setUpAppleSignIn } from "./support";

const { server, signInWithApple } = setUpAppleSignIn();
const WORK_EMAIL = "dana@example.com";

async function requestLinkCode(claims = { email: WORK_EMAIL }) {
  const { linkToken } = (await signInWithApple(claims)).body.pendingLink;
  await server.anonymous.post("/auth/provider/code/request", { linkToken, email: WORK_EMAIL });
  return { linkToken, email: WORK_EMAIL, code: server.getEmailedCode(WORK_EMAIL) };
}

const verifyLinkCode = (body) => server.anonymous.send("POST", "/auth/provider/code/verify", body);

test("a proven address joins its existing account, in any letter case", async () => {
  const { user } = await server.createFamily({ email: ICLOUD_EMAIL });
  expect(await getSignedInUser(server, await signInWithApple({ email: "Dana@iCloud.com" }))).toEqual(user);
});

test("a subject keeps its account when its address changes", async () => {
  const user = await getSignedInUser(server, await signInWithApple());
  expect(await getSignedInUser(server, await signInWithApple({ email: "new@icloud.com" }))).toEqual(user);
});

test.each([
  ["hosted elsewhere", { email: WORK_EMAIL }],
  ["in a look-alike domain", { email: "dana@noticloud.com" }],
  ["unverified", { email: ICLOUD_EMAIL, email_verified: false }],
  ['marked with the string "false"', { email: ICLOUD_EMAIL, email_verified: "false" }],
])("an address that is %s does not join its existing account", async (_description, claims) => {
  await server.createFamily({ email: claims.email });
  expect((await signInWithApple(claims)).body).toEqual({
    pendingLink: { linkToken: expect.any(String), providerName: "Apple", email: claims.email },
  });
});

test("an unproven address gives no access to an account that its owner creates later", async () => {
  await signInWithApple({ email: WORK_EMAIL });
  await server.createFamily({ email: WORK_EMAIL });
  expect(Object.keys((await signInWithApple({ email: WORK_EMAIL })).body)).toEqual(["pendingLink"]);
});

test("after one emailed code, the provider alone signs in to the account", async () => {
  const { user } = await server.createFamily({ email: WORK_EMAIL });
  await verifyLinkCode(await requestLinkCode());
  expect(await getSignedInUser(server, await signInWithApple({ email: WORK_EMAIL }))).toEqual(user);
});

test("a token with no address is linked to the one that the user proves", async () => {
  const response = await verifyLinkCode(await requestLinkCode({ email: undefined }));
  expect((await getSignedInUser(server, response)).email).toBe(WORK_EMAIL);
});

test("a wrong code is refused", async () => {
  expect((await verifyLinkCode({ ...(await requestLinkCode()), code: "1" })).status).toBe(401);
});

test("a code cannot link another subject", async () => {
  const verification = await requestLinkCode();
  const { linkToken } = (await signInWithApple({ sub: "other-user", email: WORK_EMAIL })).body.pendingLink;
  expect((await verifyLinkCode({ ...verification, linkToken })).status).toBe(401);
});

test("a link token works once", async () => {
  const verification = await requestLinkCode();
  await verifyLinkCode(verification);
  expect((await verifyLinkCode(verification)).body.error.code).toBe("authorization_expired");
});

test("a link token expires after 30 minutes", async () => {
  const verification = await requestLinkCode();
  server.clock.advance(30 * MINUTE_MS);
  expect((await verifyLinkCode(verification)).body.error.code).toBe("authorization_expired");
});
