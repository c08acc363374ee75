import { once } from "node:events";
import express from "express";
import {
  composeTestForward,
  createInboxOptions,
  PARTY_INVITATION,
  sendEmail,
} from "../backend/tests/inbox/support";
import { spendAiActions } from "../backend/tests/support/usage";
import { createMailboxRouter } from "../dev/mailbox/mailboxRouter";
import { LOOPBACK_SPF_RECORD } from "../dev/standIns/inbox/dnsStandIn";
import { TEST_LOGINS } from "../dev/testLogins";
import { fillField, openApp, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test as testWithoutListener } from "./support/fixtures";

/** Includes the start of the parsing workers. */
const PARSING_TIMEOUT = { timeout: 30_000 };

const test = testWithoutListener.extend({
  serverOptions: async ({ serverOptions }, provide) =>
    provide({ ...serverOptions, ...(await createInboxOptions({ "wrenhouse.test": LOOPBACK_SPF_RECORD })) }),
});

async function openInbox(page, server, parent) {
  await openApp(page, server, parent);
  await openTab(page, "More");
  await pressButton(page, /Inbox/);
}

test("acceptance 4: a forwarded party invitation is listed as parsed, and its draft becomes an event", async ({
  page,
  server,
  parent,
}) => {
  const mia = await parent.post("/members", { displayName: "Mia", role: "child" });
  await openInbox(page, server, parent);
  await expectAccessibleScreen(page, "inbox-empty");

  const text = `${PARTY_INVITATION.text} Please RSVP by March 15.`;
  const attachments = [{ filename: "directions-to-the-bowling-alley.docx", content: "PK" }];
  await sendEmail(server, parent, { ...composeTestForward({ text }, "this is for Mia"), attachments });
  await page.getByRole("button", { name: /2 drafts to review/ }).click(PARSING_TIMEOUT);
  expect(await parent.list("/inbox")).toMatchObject([{ status: "parsed" }]);

  const card = page.getByRole("group", { name: "Draft: Arjun's bowling party" });
  await expect(card).toContainText(PARTY_INVITATION.text);
  await expectAccessibleScreen(page, "inbox-review");
  await pressButton(card, /^Confirm/);
  await expect.poll(() => parent.list("/events")).toMatchObject([{ source: "email", memberIds: [mia.id] }]);
});

test("acceptance 5: mail from an unknown address is listed as rejected, and makes no draft", async ({
  page,
  server,
  parent,
}) => {
  const subject = "Forwarding confirmation: receive mail from a rather long address of yours";
  const text = "Confirmation code: 482913 <b>not bold</b>";
  await sendEmail(server, parent, { from: "forwarding-noreply@mail.provider.example", subject, text });
  await openInbox(page, server, parent);
  await pressButton(page, /Rejected: unknown sender/);

  await expect(page.getByText(text)).toBeVisible(PARSING_TIMEOUT);
  await expectAccessibleScreen(page, "inbox-rejected");
  expect(await parent.list("/inbox")).toMatchObject([{ status: "rejected" }]);
  expect(await parent.list("/drafts")).toEqual([]);
});

test("mail past the free limit waits visibly", async ({ page, server, parent }) => {
  await spendAiActions(server, parent, 20);
  await sendEmail(server, parent, { from: "stranger@example.com", subject: "" });
  await sendEmail(server, parent);
  await openApp(page, server, parent);
  await pressButton(page, /1 email not read/);
  await pressButton(page, /hasn't read 1 forwarded email/);
  await expectAccessibleScreen(page, "inbox-list");

  await pressButton(page, /Waiting: monthly limit/);
  await expect(page.getByRole("button", { name: "See Premium" })).toBeVisible();
  await expect(page.getByText(PARTY_INVITATION.text)).toBeVisible(PARSING_TIMEOUT);
});

test("an adult adds another address with a code", async ({ page, server, parent }) => {
  const email = "dana.at.a.long.workplace.name@example.com";
  await openInbox(page, server, parent);
  await pressButton(page, "Forwarding settings");
  await pressButton(page, "Add another address");
  await fillField(page, "Email address", email);
  await expectAccessibleScreen(page, "inbox-add-sender");
  await pressButton(page, "Email me a code");
  await page.getByRole("heading", { name: "Check your email" }).waitFor();
  await fillField(page, "Code", server.getEmailedCode(email));
  await pressButton(page, "Add address");

  await expect(page.getByRole("button", { name: `Remove ${email}` })).toBeVisible();
  await expectAccessibleScreen(page, "inbox-settings");
});

test("the dev mailbox forwards a sample and an .eml file as the demo parent", async ({ page, server }) => {
  const parent = await server.createFamily({ email: TEST_LOGINS.dana.email });
  const mailbox = express()
    .use(createMailboxRouter({ messages: [] }, server.context))
    .listen(0, "127.0.0.1")
    .unref();
  await once(mailbox, "listening");
  await page.goto(`http://127.0.0.1:${mailbox.address().port}`);

  await pressButton(page, "Water bill");
  const buffer = Buffer.from("Subject: Recital\r\n\r\nThe flute recital is on May 4 at 6 pm.\r\n");
  await page
    .getByLabel(/\.eml file/)
    .setInputFiles({ name: "recital.eml", mimeType: "message/rfc822", buffer });
  await expect
    .poll(
      async () => (await parent.list("/drafts")).map(({ payload }) => payload.title).sort(),
      PARSING_TIMEOUT,
    )
    .toEqual(["Flute recital", "Pay Valley Water bill ($64.20)"]);
  await expectAccessibleScreen(page, "dev-mailbox");
  mailbox.close();
});

testWithoutListener("a server that takes no mail says so", async ({ page, server, parent }) => {
  await openInbox(page, server, parent);
  await expect(page.getByText("isn't set up to receive email")).toBeVisible();
});
