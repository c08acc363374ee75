import { draftConfirmationSchema } from "@wrenhouse/domain";
import { confirmDraft, discardDraft } from "../services/drafts/decideDraft";
import { draftRules } from "../services/drafts/draftRules";
import { definePullRoute } from "./collectionRoutes";
import { defineCommand } from "./route";

export const draftEndpoints = [
  definePullRoute(draftRules),
  defineCommand({
    method: "post",
    path: "/drafts/:id/confirm",
    access: "member",
    bodySchema: draftConfirmationSchema,
    rules: draftRules,
    execute: (caller, { id, body }) => confirmDraft(caller, id, body),
  }),
  defineCommand({
    method: "post",
    path: "/drafts/:id/discard",
    access: "member",
    rules: draftRules,
    execute: (caller, { id }) => discardDraft(caller, id),
  }),
];
