import { inviteRequestSchema, joinRequestSchema, newFamilySchema } from "@wrenhouse/domain";
import { familyRules } from "../services/family/familyRules";
import { createInvite, joinFamily, replayInvite } from "../services/family/invites";
import { createFamily, getAccount } from "../services/family/membership";
import { defineEditRoute, definePullRoute } from "./collectionRoutes";
import { defineRoute } from "./route";

export const familyEndpoints = [
  definePullRoute(familyRules),
  defineEditRoute(familyRules),
  defineRoute({
    method: "post",
    path: "/families",
    access: "account",
    bodySchema: newFamilySchema,
    handle: (account, { body }) => createFamily(account, body),
    replay: getAccount,
  }),
  defineRoute({
    method: "post",
    path: "/families/invite",
    access: "adult",
    bodySchema: inviteRequestSchema,
    handle: (caller, { body }) => createInvite(caller, body),
    replay: replayInvite,
  }),
  defineRoute({
    method: "post",
    path: "/families/join",
    access: "account",
    bodySchema: joinRequestSchema,
    handle: (account, { body, clientAddress }) => joinFamily(account, body, clientAddress),
    replay: getAccount,
  }),
];
