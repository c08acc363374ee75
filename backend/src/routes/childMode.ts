import { handOverSchema, pinEntrySchema } from "@wrenhouse/domain";
import { enterChildMode, leaveChildMode } from "../services/chores/childMode";
import { setPin } from "../services/chores/pins";
import { memberRules } from "../services/family/memberRules";
import { defineCommand, defineRoute } from "./route";

export const childModeEndpoints = [
  defineCommand({
    method: "put",
    path: "/members/:id/pin",
    access: "adult",
    bodySchema: pinEntrySchema,
    rules: memberRules,
    execute: (caller, { id, body }) => setPin(caller, id, body.pin),
  }),
  defineCommand({
    method: "delete",
    path: "/members/:id/pin",
    access: "adult",
    rules: memberRules,
    execute: (caller, { id }) => setPin(caller, id, null),
  }),
  defineRoute({
    method: "post",
    path: "/child-mode/enter",
    access: "adult",
    bodySchema: handOverSchema,
    handle: (caller, { body, clientAddress }) => enterChildMode(caller, body, clientAddress),
  }),
  defineRoute({
    method: "post",
    path: "/child-mode/leave",
    access: "session",
    bodySchema: pinEntrySchema,
    handle: (account, { body, clientAddress }) => leaveChildMode(account, body.pin, clientAddress),
  }),
];
