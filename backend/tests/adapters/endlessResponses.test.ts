// Every outbound call, against a server that never ends its response.
import { generateKeyPairSync } from "node:crypto";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { z } from "zod";
import { startEndlessServer } from "../../../dev/standIns/endlessServer";
import { createImageServer } from "../../src/adapters/artwork/imageServer";
import { openCaldavAccount } from "../../src/adapters/calendars/caldavAccount";
import { openFeedAccount } from "../../src/adapters/calendars/feedAccount";
import { createGoogleClient } from "../../src/adapters/calendars/googleClient";
import { createMicrosoftClient } from "../../src/adapters/calendars/microsoftClient";
import { openOAuthAccount, redeemCode, revokeGrant } from "../../src/adapters/calendars/oauthAccount";
import { createGuardedFetch } from "../../src/adapters/guardedFetch";
import { createAppleProvider } from "../../src/adapters/identity/appleProvider";
import { createOpenIdProvider } from "../../src/adapters/identity/openIdProvider";
import { createSmtpMailer } from "../../src/adapters/mailer";
import { ModelClient } from "../../src/adapters/model/modelClient";

/** That of the identity providers, which is fixed. The tests run concurrently, so they wait for it once. */
const TIMEOUT_MS = 5000;
const HTTP_BEHAVIORS = ["sends nothing", "drips its headers", "drips its body", "floods its body"];
const SMTP_BEHAVIORS = ["sends nothing", "drips an SMTP reply", "floods an SMTP reply"];

const fetchFromLoopback = createGuardedFetch(["127.0.0.1"]);
const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const createApple = (url) => createAppleProvider(["app"], { teamId: "TEAM", keyId: "KEY", privateKey }, url);
const createRegistration = (url) => ({
  clientId: "id",
  clientSecret: "secret",
  endpoints: { tokenUrl: url, apiUrl: url },
});

/** All requests of the result share one deadline, as those of a sync do. */
function createFetch() {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return (url, request) => fetchFromLoopback(url, { ...request, timeoutMs: TIMEOUT_MS, signal });
}

const listOAuthCalendars = (client) =>
  openOAuthAccount(client, { accessToken: "token" }, createFetch()).listCalendars();

const HTTP_CALLS = {
  "a recipe page": ({ url }) => createFetch()(url),
  "a feed": ({ url }) => openFeedAccount({ url }, createFetch()).fetchContent(),
  "CalDAV discovery": async ({ url }) =>
    (await openCaldavAccount({ url, username: "dana", password: "secret" }, createFetch())).listCalendars(),
  "an OAuth code exchange": ({ url }) =>
    redeemCode(createGoogleClient(createRegistration(url)), { code: "code" }, createFetch()),
  "an OAuth revocation": ({ url }) => revokeGrant(url, "token", createFetch()),
  "Google Calendar": ({ url }) => listOAuthCalendars(createGoogleClient(createRegistration(url))),
  "Microsoft Graph": ({ url }) => listOAuthCalendars(createMicrosoftClient(createRegistration(url))),
  "OpenID discovery": ({ url }) =>
    createOpenIdProvider({ issuer: url, ...createRegistration(url) }).getAuthorizationUrl(),
  "a provider's key set": ({ url }) => createApple(url).verifyIdentity("token", {}),
  "an Apple revocation": ({ url }) => createApple(url).grantClient.revokeGrant({ clientId: "app" }, 0),
  "the model server": ({ url }) =>
    new ModelClient({ baseUrl: url, model: "model" }).requestReply(
      { name: "test", instructions: [], data: {}, replySchema: z.object({}) },
      AbortSignal.timeout(TIMEOUT_MS),
    ),
  "the image server": ({ url }) =>
    createImageServer({ baseUrl: url, timeoutMs: TIMEOUT_MS }).generateArtwork(Buffer.from("jpeg"), "oil", 1),
};

function sendMail({ host }) {
  const mailer = createSmtpMailer({ SMTP_URL: `smtp://${host}`, MAIL_FROM: "hello@example.com" }, TIMEOUT_MS);
  return mailer.send({ to: "dana@example.com", subject: "Code", text: "Code" });
}

const CASES = [
  ...Object.entries(HTTP_CALLS).flatMap(([name, call]) =>
    HTTP_BEHAVIORS.map((behavior) => ({ name, call, behavior })),
  ),
  ...SMTP_BEHAVIORS.map((behavior) => ({ name: "outgoing mail", call: sendMail, behavior })),
];

/** Resolves to the outcome of `call`, once that has also closed its connection. */
async function runCase({ call, behavior }) {
  const server = await startEndlessServer(behavior);
  const [outcome] = await Promise.allSettled([call(server), server.firstDisconnection]);
  server.stop();
  return outcome;
}

const outcomes = new Map();
let garbageCollectionTimer;

beforeAll(() => {
  // fetch holds its abort signal weakly, so a timeout that works in a short test can fail in a busy server.
  setFlagsFromString("--expose-gc");
  garbageCollectionTimer = setInterval(runInNewContext("gc"), TIMEOUT_MS / 4);
  for (const testCase of CASES) outcomes.set(testCase, runCase(testCase));
});
afterAll(() => clearInterval(garbageCollectionTimer));

test.each(CASES)("the request for $name fails and disconnects if the server $behavior", async (testCase) => {
  expect((await outcomes.get(testCase)).status).toBe("rejected");
});
