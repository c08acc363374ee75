import { DAY_MS } from "@wrenhouse/domain";
import { createTransport } from "nodemailer";
import { setUpServer } from "../support/setUpServer";
import { countAiActions, spendAiActions } from "../support/usage";
import { createInboxOptions, sendAndWait, sendEmail, waitForSettledInbox } from "./support";

const server = setUpServer(createInboxOptions);
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

const STRANGER = { from: "stranger@example.com" };
const countRawEmails = () => server.context.database.prepare("SELECT count(*) FROM raw_emails").pluck().get();

test("a forwarded party invitation is parsed into an event draft", async () => {
  const { status, draftIds, drafts } = await sendAndWait(server, parent);
  expect(status).toBe("parsed");
  expect(drafts).toMatchObject([
    {
      id: draftIds[0],
      kind: "event",
      origin: "email",
      payload: {
        title: "Arjun's bowling party",
        start: "2027-03-20T18:00:00.000Z",
        end: "2027-03-20T20:00:00.000Z",
        location: "Star Lanes",
      },
    },
  ]);
  expect(await countAiActions(parent)).toBe(1);
});

test("mail from a non-member is rejected, with no drafts and no reply", async () => {
  const email = await sendAndWait(server, parent, STRANGER);
  expect(email).toMatchObject({ status: "rejected", reason: "unknown_sender", drafts: [] });
  expect(server.sentMail).toEqual([]);
});

test("an adult can read rejected mail as plain text", async () => {
  const html = '<p>Confirmation code: <b>482913</b></p><script>alert(1)</script><img src="cid:logo">';
  const { id } = await sendAndWait(server, parent, { ...STRANGER, text: undefined, html });
  expect(await parent.get(`/inbox/${id}/text`)).toEqual({ text: "Confirmation code: 482913" });
});

test.each(["family-0@inbox.test", "someone@example.org"])("the recipient %s gets a 550", async (to) => {
  await expect(sendEmail(server, parent, { to })).rejects.toMatchObject({ responseCode: 550 });
});

test("a message over 40 MB gets a 552", async () => {
  const raw = `From: ${parent.email}\r\n\r\n${`${"x".repeat(998)}\r\n`.repeat(42_000)}`;
  await expect(sendEmail(server, parent, { raw })).rejects.toMatchObject({ responseCode: 552 });
  expect(countRawEmails()).toBe(0);
});

test("replacing the address closes the old one and opens the new one", async () => {
  const { inboxAddress } = await parent.post("/inbox/address");
  await expect(sendEmail(server, parent)).rejects.toMatchObject({ responseCode: 550 });
  const to = inboxAddress.toUpperCase();
  expect((await sendEmail(server, parent, { ...STRANGER, to })).response).toMatch(/^250/);
});

test("a message that is delivered twice counts once", async () => {
  const message = { messageId: "<once@example.com>" };
  await Promise.all([sendEmail(server, parent, message), sendEmail(server, parent, message)]);
  expect(await waitForSettledInbox(parent)).toHaveLength(1);
  expect(await parent.list("/drafts")).toHaveLength(1);
});

test("two messages that share a Message-ID but not a subject are both kept", async () => {
  await sendEmail(server, parent, { messageId: "<reused@example.com>", subject: "Choir" });
  await sendEmail(server, parent, { messageId: "<reused@example.com>", subject: "Chess" });
  expect(await waitForSettledInbox(parent)).toMatchObject([{ subject: "Choir" }, { subject: "Chess" }]);
});

test("mail with nothing in it is parsed, and is not charged", async () => {
  const email = await sendAndWait(server, parent, { subject: "", text: "" });
  expect(email).toMatchObject({ status: "parsed", drafts: [] });
  expect(await countAiActions(parent)).toBe(0);
});

test("mail past the free limit waits, and is parsed in the next month", async () => {
  await spendAiActions(server, parent, 20);
  expect(await sendAndWait(server, parent)).toMatchObject({ status: "received", reason: "plan_limit" });
  server.clock.set("2027-04-01T15:00:00Z");
  await server.runJobs();
  expect(await waitForSettledInbox(parent)).toMatchObject([{ status: "parsed", reason: null }]);
});

test("only the newest 20 rejected emails are kept", async () => {
  await sendEmail(server, parent, { ...STRANGER, subject: "Oldest" });
  await Promise.all(
    Array.from({ length: 20 }, () => sendEmail(server, parent, { ...STRANGER, subject: "Newer" })),
  );
  expect((await parent.list("/inbox")).map(({ subject }) => subject)).toEqual(Array(20).fill("Newer"));
});

test("rejected mail is deleted after 7 days, and other mail after 30", async () => {
  await sendAndWait(server, parent);
  await sendEmail(server, parent, STRANGER);
  server.clock.advance(7 * DAY_MS + 1);
  await server.runJobs();
  expect(await parent.list("/inbox")).toMatchObject([{ status: "parsed" }]);
  server.clock.advance(23 * DAY_MS);
  await server.runJobs();
  expect(countRawEmails()).toBe(0);
});

test("deleting an email deletes its raw message and its drafts", async () => {
  await parent.delete(`/inbox/${(await sendAndWait(server, parent)).id}`);
  expect(countRawEmails()).toBe(0);
  expect(await parent.list("/drafts")).toEqual([]);
});

test("rejected mail cannot be parsed through Retry", async () => {
  const { id } = await sendAndWait(server, parent, STRANGER);
  expect((await parent.send("POST", `/inbox/${id}/retry`)).status).toBe(409);
});

test("STARTTLS is refused when no certificate is set", async () => {
  const port = server.context.settings.INBOX_SMTP_PORT;
  const transport = createTransport({ host: "127.0.0.1", port, requireTLS: true });
  await expect(transport.verify()).rejects.toMatchObject({ command: "STARTTLS", responseCode: 500 });
});
