import { draftConfirmationSchema } from "@wrenhouse/domain";
import type { Caller } from "../context";
import { confirmDraft, discardDraft } from "../services/drafts/decideDraft";
import { draftRules } from "../services/drafts/draftRules";
import { presentCurrentRecords } from "../services/records/idempotency";
import { definePullRoute } from "./collectionRoutes";
import { defineCommand } from "./route";

/** The `replay` of a route that responds with `{ drafts }`. */
export function replayDrafts(caller: Caller, draftIds: string[]) {
  return { drafts: presentCurrentRecords(caller, draftRules, draftIds) };
}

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
