import { hash } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { deriveUuid, MAX_TITLE_LENGTH, NEVER_EDITED, toInstant } from "@wrenhouse/domain";
import { FairQueue } from "../../adapters/fairQueue";
import { authenticateSender, type SenderAuthentication } from "../../adapters/inbox/senderAuthentication";
import { SmtpError, startSmtpListener, type Delivery } from "../../adapters/inbox/smtpListener";
import type { AppContext, FamilyScope } from "../../context";
import { hasTombstone } from "../../models/changeLog";
import { insertRawEmail, listEmailsByStatus } from "../../models/inboundEmails";
import { findFamilyByInboxAddress } from "../../models/inboxAddresses";
import { readHeaders } from "../../reading/mail/headers";
import { insertRecord, removeRecord } from "../records/recordStore";
import { emailRules } from "./emailRules";
import { MAIL_WORKER } from "./extractEmail";
import { startParsing } from "./parsingQueue";
import { decideSender } from "./senders";

const MAX_REJECTED_EMAILS = 20;
/** Enough for the text of a rejected email, which precedes its attachments. */
const MAX_REJECTED_BYTES = 256 * 1024;

interface ReceivedMessage {
  raw: Buffer;
  subject: string;
  /** The same for each delivery of one message. */
  fingerprint: string;
  authentication: SenderAuthentication;
}

function wasReceivedBefore({ database, family }: FamilyScope, id: string): boolean {
  const isStored = emailRules.table.findFamilyId(database, id) !== undefined;
  return isStored || hasTombstone(database, family.id, emailRules.collection.name, id);
}

function removeExcessRejectedEmails(scope: FamilyScope): void {
  const rejectedEmails = listEmailsByStatus(scope.database, scope.family.id, "rejected");
  for (const email of rejectedEmails.slice(0, -MAX_REJECTED_EMAILS)) removeRecord(scope, emailRules, email);
}

function storeMessage(
  scope: FamilyScope,
  { raw, subject, fingerprint, authentication }: ReceivedMessage,
): void {
  const { database, family, clock } = scope;
  const decision = decideSender(scope, authentication);
  if (decision.reason === "unverified_sender" && authentication.hasTemporaryError) {
    throw new SmtpError(451, "Sender could not be verified because of a DNS error, try again later");
  }

  const from = authentication.headerFrom.address.slice(0, MAX_TITLE_LENGTH);
  const status = decision.reason ? "rejected" : "received";
  // `status` is part of the id, so that a forged copy cannot suppress the real message.
  const id = deriveUuid(family.id, emailRules.collection.name, from, fingerprint, status);
  if (wasReceivedBefore(scope, id)) return;

  const receivedAt = toInstant(clock.now());
  database.transaction(() => {
    insertRecord(scope, emailRules, {
      ...decision,
      id,
      familyId: family.id,
      createdAt: receivedAt,
      editedAt: NEVER_EDITED,
      receivedAt,
      from,
      subject: subject.slice(0, MAX_TITLE_LENGTH),
      status,
      notices: [],
      isRetryable: false,
      draftIds: [],
    });
    insertRawEmail(database, id, status === "rejected" ? raw.subarray(0, MAX_REJECTED_BYTES) : raw);
    removeExcessRejectedEmails(scope);
  });
  startParsing(scope, family.id);
}

/** Starts the SMTP listener. Returns the function that stops it. */
export async function startReceiving(context: AppContext): Promise<() => Promise<void>> {
  const { database, settings, logger, adapters } = context;
  const turnQueue = new FairQueue(1);
  // One delivery proceeds for each turn of the event loop, so that a burst of mail cannot delay HTTP requests.
  const waitForTurn = ({ clientIp }: Delivery) => turnQueue.run(clientIp, () => yieldToEventLoop());

  async function receiveDelivery(delivery: Delivery): Promise<void> {
    const { raw, recipients } = delivery;
    // The worker loads while the sender's DNS records are looked up.
    adapters.workerPool.warmUp(MAIL_WORKER);
    await waitForTurn(delivery);
    const { subject, messageId } = await readHeaders(raw);
    const authentication = await authenticateSender(delivery, adapters.resolveDns);
    // The subject is included because a faulty sender can reuse one Message-ID for different messages.
    const fingerprint = messageId ? `${messageId} ${subject}` : hash("sha256", raw);
    const message = { raw, subject, authentication, fingerprint };
    for (const recipient of recipients) {
      await database.waitUntilWritable();
      await waitForTurn(delivery);
      const family = findFamilyByInboxAddress(database, recipient);
      if (family) storeMessage({ ...context, family }, message);
    }
  }

  return startSmtpListener(settings, logger, {
    isKnownRecipient: (address) => findFamilyByInboxAddress(database, address) !== undefined,
    receiveDelivery,
  });
}
