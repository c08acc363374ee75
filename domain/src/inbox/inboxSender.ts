import { codeRequestSchema } from "../family";
import { defineCollection, type RecordOf } from "../records";

/** An address that an adult forwards from, besides the one that they sign in with. */
export const inboxSenderCollection = defineCollection({
  name: "inbox-senders",
  entity: "sender",
  isAdultsOnly: true,
  fieldsSchema: codeRequestSchema,
  getInitialState: ({ memberId }) => ({ memberId }),
});
export type InboxSender = RecordOf<typeof inboxSenderCollection>;
