import { DAY_MS, HOUR_MS, MINUTE_MS } from "@wrenhouse/domain";
import { RestClient } from "../../../dev/restClient";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
const EMAIL = "dana@example.com";

async function requestCode(email = EMAIL) {
  await server.anonymous.post("/auth/code/request", { email });
  return server.getEmailedCode(email);
}

const verifyCode = (code, email = EMAIL) =>
  server.anonymous.send("POST", "/auth/code/verify", { email, code });
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

test("the emailed code gives a token for that address", async () => {
  const { body } = await verifyCode(await requestCode());
  const account = await new RestClient(server.url, body.token).get("/me");
  expect(account).toMatchObject({ user: { email: EMAIL }, family: null, member: null });
});

test("letter case and spaces in the address and the code are ignored", async () => {
  const code = await requestCode();
  const response = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}`, " Dana@Example.com ");
  expect(response.status).toBe(200);
});

test("a wrong code is a 401 that says so", async () => {
  const response = await verifyCode(getWrongCode(await requestCode()));
  expect(response).toMatchObject({ status: 401, body: { error: { message: "Code not valid" } } });
});

test("a code works once", async () => {
  const code = await requestCode();
  await verifyCode(code);
  expect((await verifyCode(code)).status).toBe(401);
});

test("a code expires after 10 minutes", async () => {
  const code = await requestCode();
  server.clock.advance(10 * MINUTE_MS);
  expect((await verifyCode(code)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])("after %i wrong tries the right code gives %i", async (failureCount, expectedStatus) => {
  const code = await requestCode();
  for (let attempt = 0; attempt < failureCount; attempt++) await verifyCode(getWrongCode(code));
  expect((await verifyCode(code)).status).toBe(expectedStatus);
});

test("an address gets ten codes an hour", async () => {
  for (let attempt = 0; attempt < 10; attempt++) await requestCode();
  await expect(requestCode()).rejects.toThrow("429");
  server.clock.advance(HOUR_MS);
  await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
});

test("one client's wrong guesses are limited across addresses", async () => {
  for (let attempt = 0; attempt < 30; attempt++) await verifyCode("123456", `guess${attempt}@example.com`);
  expect((await verifyCode("123456")).status).toBe(429);
});

test("the database holds neither a pending code nor a token", async () => {
  const { body } = await verifyCode(await requestCode());
  const pendingCode = await requestCode();
  const databaseBytes = server.context.database.connection.serialize();
  expect([databaseBytes.includes(body.token), databaseBytes.includes(pendingCode)]).toEqual([false, false]);
});

test("signing out revokes only that token", async () => {
  const [phone, tablet] = [server.signIn(EMAIL), server.signIn(EMAIL)];
  await phone.post("/auth/sign-out");
  expect((await phone.send("GET", "/me")).status).toBe(401);
  expect((await tablet.send("GET", "/me")).status).toBe(200);
});

test("a token lasts while it is used, and expires after 180 idle days", async () => {
  const client = server.signIn();
  const statuses = [];
  for (const idleDays of [179, 179, 180]) {
    server.clock.advance(idleDays * DAY_MS);
    statuses.push((await client.send("GET", "/me")).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});
