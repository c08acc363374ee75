import { inboundEmailCollection } from "./inboundEmail";
import { inboxSenderCollection } from "./inboxSender";

export * from "./inboundEmail";
export * from "./inboxSender";

export const inboxCollections = [inboundEmailCollection, inboxSenderCollection];
