import { codeRequestSchema, codeVerificationSchema } from "@wrenhouse/domain";
import { familyRules } from "../services/family/familyRules";
import { emailRules } from "../services/inbox/emailRules";
import { getEmailText } from "../services/inbox/extractEmail";
import { replaceInboxAddress } from "../services/inbox/inboxAddress";
import { retryEmail } from "../services/inbox/parsingQueue";
import { addSender, requestSenderCode, senderRules } from "../services/inbox/senders";
import { defineDeleteRoute, definePullRoute } from "./collectionRoutes";
import { createRecordReplay, defineCommand, defineRoute } from "./route";

export const inboxEndpoints = [
  definePullRoute(emailRules),
  defineDeleteRoute(emailRules),
  defineRoute({
    method: "get",
    path: "/inbox/:id/text",
    access: "adult",
    handle: (caller, { id }) => getEmailText(caller, id),
  }),
  defineCommand({
    method: "post",
    path: "/inbox/:id/retry",
    access: "adult",
    rules: emailRules,
    execute: (caller, { id }) => retryEmail(caller, id),
  }),
  defineCommand({
    method: "post",
    path: "/inbox/address",
    access: "adult",
    rules: familyRules,
    execute: replaceInboxAddress,
  }),

  definePullRoute(senderRules),
  defineDeleteRoute(senderRules),
  defineRoute({
    method: "post",
    path: "/inbox-senders/code",
    access: "adult",
    bodySchema: codeRequestSchema,
    handle: (caller, { body, clientAddress }) => requestSenderCode(caller, body.email, clientAddress),
    replay: () => undefined,
  }),
  defineRoute({
    method: "post",
    path: "/inbox-senders",
    access: "adult",
    bodySchema: codeVerificationSchema,
    handle: (caller, { body, clientAddress }) => addSender(caller, body, clientAddress),
    replay: createRecordReplay(senderRules),
  }),
];
