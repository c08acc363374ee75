import { HOUR_MS } from "@wrenhouse/domain";
import { startProviderServer } from "../../../dev/standIns/calendars/providerServer";
import { signInAtStandIn } from "../../../dev/standIns/calendars/standInSignIn";
import { setUpServer } from "../support/setUpServer";
import { TEST_NOW, TEST_TIME_ZONE } from "../support/testServer";
import { connectCalendar, CONNECTION_TEST_SETTINGS, resyncCalendar } from "./support";

let providers;
let googleAccount;
let parent;

const server = setUpServer(async () => {
  providers = await startProviderServer(Date.parse(TEST_NOW), TEST_TIME_ZONE);
  googleAccount = providers.accounts.oauth_a;
  return {
    settings: { ...CONNECTION_TEST_SETTINGS, DEFAULT_PLAN: "premium" },
    adapters: providers.adapters,
  };
});
beforeEach(async () => {
  parent = await server.createFamily();
});
afterEach(() => providers.stop());

const connectGoogle = async (client) => connectCalendar(client, await signInAtStandIn(client, "oauth_a"));
const countPendingRevocations = () =>
  server.context.database.prepare("SELECT count(*) FROM grant_revocations").pluck().get();

async function connectAndRemove() {
  await parent.delete(`/connections/${(await connectGoogle(parent)).id}`);
}

async function reconnectGoogle({ id }) {
  await parent.post(`/connections/${id}/reconnect`, await signInAtStandIn(parent, "oauth_a"));
}

async function isRevokedAfterJobs() {
  await server.runJobs();
  return googleAccount.isRevoked;
}

test("removing a connection revokes its grant", async () => {
  await connectAndRemove();
  expect(await isRevokedAfterJobs()).toBe(true);
});

test("deleting an account revokes its grant", async () => {
  const adult = await server.joinFamily(parent, "adult", "Alex");
  await connectGoogle(adult);
  await adult.delete("/me");
  expect(await isRevokedAfterJobs()).toBe(true);
});

test("deleting a family revokes its grant", async () => {
  await connectGoogle(parent);
  await parent.delete(`/families/${parent.family.id}?confirm=Test Home`);
  expect(await isRevokedAfterJobs()).toBe(true);
});

test("a grant stays while another family's connection uses that account", async () => {
  await connectGoogle(await server.createFamily());
  await connectAndRemove();
  expect(await isRevokedAfterJobs()).toBe(false);
});

test("a connection from schema 17 protects its grant once it has synced", async () => {
  const oldConnection = await connectGoogle(parent);
  server.context.database.prepare("UPDATE connections SET account_id = NULL").run();
  await resyncCalendar(parent, oldConnection);
  await connectAndRemove();
  expect(await isRevokedAfterJobs()).toBe(false);
});

test("reconnecting to the same account keeps the grant", async () => {
  await reconnectGoogle(await connectGoogle(parent));
  expect(await isRevokedAfterJobs()).toBe(false);
});

test("reconnecting to another account revokes the first one's grant", async () => {
  const connection = await connectGoogle(parent);
  googleAccount.calendars[0].id = "other@example.com";
  await reconnectGoogle(connection);
  expect(await isRevokedAfterJobs()).toBe(true);
});

test("a revocation that fails is retried an hour later", async () => {
  await connectAndRemove();
  googleAccount.retryAfterSeconds = 60;
  await server.runJobs();
  googleAccount.retryAfterSeconds = undefined;
  server.clock.advance(HOUR_MS);
  expect(await isRevokedAfterJobs()).toBe(true);
});

test("a grant that the user has already withdrawn is not retried", async () => {
  await connectAndRemove();
  googleAccount.revokeAccess();
  await server.runJobs();
  expect(countPendingRevocations()).toBe(0);
});

test("a Microsoft credential, which cannot be revoked, is not kept", async () => {
  const { id } = await connectCalendar(parent, await signInAtStandIn(parent, "oauth_b"));
  await parent.delete(`/connections/${id}`);
  expect(countPendingRevocations()).toBe(0);
});
