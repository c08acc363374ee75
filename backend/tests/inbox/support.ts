import { setTimeout as sleep } from "node:timers/promises";
import { DateTime } from "luxon";
import { reservePort } from "../../../dev/reservePort";
import { createDnsStandIn, LOOPBACK_SPF_RECORD } from "../../../dev/standIns/inbox/dnsStandIn";
import { composeForward } from "../../../dev/standIns/inbox/forwards";
import { deliverEmail } from "../../../dev/standIns/inbox/mailSender";
import { TEST_NOW, TEST_TIME_ZONE } from "../support/testServer";

const POLL_INTERVAL_MS = 20;

export const PARTY_INVITATION = {
  from: "Priya Nair <priya@example.org>",
  subject: "Arjun's party",
  text: "Join us for Arjun's bowling party on Saturday, March 20 from 1 to 3 pm at Star Lanes.",
};

/** In this DNS, loopback may send for example.com, and may not for example.net. */
export async function createInboxOptions(txtRecords = {}, settings = {}) {
  const resolveDns = createDnsStandIn({
    "example.com": LOOPBACK_SPF_RECORD,
    "example.net": "v=spf1 ip4:192.0.2.1 -all",
    ...txtRecords,
  });
  return {
    settings: { INBOX_DOMAIN: "inbox.test", INBOX_SMTP_PORT: String(await reservePort()), ...settings },
    adapters: { resolveDns },
  };
}

export function composeTestForward(original = PARTY_INVITATION, note = "", sentAt = TEST_NOW) {
  return composeForward(
    { ...PARTY_INVITATION, ...original },
    DateTime.fromISO(sentAt, { zone: TEST_TIME_ZONE }),
    note,
  );
}

/** Sends from `parent` to their family's address, unless `message` says otherwise. Resolves at the 250. */
export function sendEmail(server, parent, message = {}) {
  const defaults = { from: parent.email, to: parent.family.inboxAddress };
  const content = message.raw ? { envelope: defaults } : composeTestForward();
  return deliverEmail(server.context.settings.INBOX_SMTP_PORT, { ...defaults, ...content, ...message });
}

/** Returns the Inbox once no email in it is about to change status. */
export async function waitForSettledInbox(parent) {
  const isInProgress = ({ status, reason }) => status === "parsing" || (status === "received" && !reason);
  for (;;) {
    const emails = await parent.list("/inbox");
    if (!emails.some(isInProgress)) return emails;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns the settled email with its drafts. */
export async function sendAndWait(server, parent, message = {}) {
  await sendEmail(server, parent, message);
  const email = (await waitForSettledInbox(parent)).at(-1);
  const drafts = (await parent.list("/drafts")).filter(({ batchId }) => batchId === email.id);
  return { ...email, drafts };
}
