import { taskRejectionSchema } from "@wrenhouse/domain";
import { choreRules } from "../services/chores/choreRules";
import { approveTask, completeTask, rejectTask, reopenTask, skipTask } from "../services/chores/taskCommands";
import { defineCollectionRoutes } from "./collectionRoutes";
import { defineCommand } from "./route";

export const taskEndpoints = [
  ...defineCollectionRoutes(choreRules),
  defineCommand({
    method: "post",
    path: "/tasks/:id/complete",
    access: "member",
    rules: choreRules,
    execute: (caller, { id }) => completeTask(caller, id),
  }),
  defineCommand({
    method: "post",
    path: "/tasks/:id/reopen",
    access: "member",
    rules: choreRules,
    execute: (caller, { id }) => reopenTask(caller, id),
  }),
  defineCommand({
    method: "post",
    path: "/tasks/:id/skip",
    access: "adult",
    rules: choreRules,
    execute: (caller, { id }) => skipTask(caller, id),
  }),
  defineCommand({
    method: "post",
    path: "/tasks/:id/approve",
    access: "adult",
    rules: choreRules,
    execute: (caller, { id }) => approveTask(caller, id),
  }),
  defineCommand({
    method: "post",
    path: "/tasks/:id/reject",
    access: "adult",
    bodySchema: taskRejectionSchema,
    rules: choreRules,
    execute: (caller, { id, body }) => rejectTask(caller, id, body.reason),
  }),
];
