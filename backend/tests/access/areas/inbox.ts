import { toInstant } from "@wrenhouse/domain";
import { emailRules } from "../../../src/services/inbox/emailRules";
import { senderRules } from "../../../src/services/inbox/senders";
import { createRecord } from "../../../src/services/records/recordCommands";
import { updateRecord } from "../../../src/services/records/recordStore";
import { createCaller } from "../../../src/services/scopes";

export const access = {
  "GET /inbox": "adult",
  "DELETE /inbox/:id": "adult",
  "GET /inbox/:id/text": "adult",
  "POST /inbox/:id/retry": "adult",
  "POST /inbox/address": "adult",
  "GET /inbox-senders": "adult",
  "POST /inbox-senders": "adult",
  "POST /inbox-senders/code": "adult",
  "DELETE /inbox-senders/:id": "adult",
};

export const records = {
  inbox(parent, server) {
    const caller = createCaller(server.context, parent.member);
    const changes = { status: "parsed", receivedAt: toInstant(server.clock.now()) };
    return updateRecord(caller, emailRules, createRecord(caller, emailRules, {}), changes).id;
  },
  "inbox-senders": (parent, server) =>
    createRecord(createCaller(server.context, parent.member), senderRules, {
      email: `${crypto.randomUUID()}@example.com`,
    }).id,
};
