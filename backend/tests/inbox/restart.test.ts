import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { startTestServer } from "../support/testServer";
import { createInboxOptions, sendAndWait, sendEmail, waitForSettledInbox } from "./support";

const EMAIL = "dana@example.com";
let directory;
let server;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "wrenhouse-inbox-"));
  server = undefined;
});
afterEach(async () => {
  await server.stop();
  rmSync(directory, { recursive: true });
});

async function restartServer(options) {
  await server?.stop();
  server = await startTestServer({ ...options, databasePath: path.join(directory, "test.sqlite") });
}

async function signInAgain() {
  const client = server.signIn(EMAIL);
  return Object.assign(client, await client.get("/me"));
}

test.each(["received", "parsing"])(
  "an email that a crash left as %s is parsed after a restart",
  async (status) => {
    await restartServer(await createInboxOptions());
    await server.context.adapters.emailLoops.stop();
    await sendEmail(server, await server.createFamily({ email: EMAIL }));
    server.context.database.prepare("UPDATE inbound_emails SET status = ?").run(status);

    await restartServer(await createInboxOptions());
    expect(await waitForSettledInbox(await signInAgain())).toMatchObject([
      { status: "parsed", draftIds: [expect.any(String)] },
    ]);
  },
);

test("a family from before INBOX_DOMAIN was set gets a working address", async () => {
  await restartServer({});
  expect((await server.createFamily({ email: EMAIL })).family.inboxAddress).toBeNull();

  await restartServer(await createInboxOptions());
  expect(await sendAndWait(server, await signInAgain())).toMatchObject({ status: "parsed" });
});

test("an address follows a change of INBOX_DOMAIN", async () => {
  await restartServer(await createInboxOptions());
  const { inboxAddress } = (await server.createFamily({ email: EMAIL })).family;

  await restartServer(await createInboxOptions({}, { INBOX_DOMAIN: "post.test" }));
  expect((await signInAgain()).family.inboxAddress).toBe(inboxAddress.replace("inbox.test", "post.test"));
});

test("an address is hidden while INBOX_DOMAIN is unset, and is the same afterwards", async () => {
  await restartServer(await createInboxOptions());
  const { inboxAddress } = (await server.createFamily({ email: EMAIL })).family;

  await restartServer({});
  expect((await signInAgain()).family.inboxAddress).toBeNull();
  await restartServer(await createInboxOptions());
  expect((await signInAgain()).family.inboxAddress).toBe(inboxAddress);
});
