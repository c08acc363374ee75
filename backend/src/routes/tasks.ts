import { taskRejectionSchema, taskTransitionSchema } from "@wrenhouse/domain";
import { z } from "zod";
import { choreRules } from "../services/chores/choreRules";
import { pullTasksWithTurns } from "../services/chores/pullTurns";
import {
  approveTask,
  completeTask,
  createTask,
  deleteTask,
  editTask,
  rejectTask,
  reopenTask,
  skipTask,
} from "../services/chores/taskCommands";
import { pullChanges } from "../services/records/pullChanges";
import { defineCreateRoute } from "./collectionRoutes";
import { defineCommand, defineRoute } from "./route";

export const taskEndpoints = [
  defineRoute({
    method: "get",
    path: "/tasks",
    access: "member",
    querySchema: z.object({ since: z.string().optional(), turns: z.stringbool().optional() }),
    handle: (caller, { query }) =>
      query.turns ? pullTasksWithTurns(caller, query.since) : pullChanges(caller, choreRules, query.since),
  }),
  defineCreateRoute(choreRules, createTask),
  defineCommand({
    method: "patch",
    path: "/tasks/:id",
    access: "adult",
    bodySchema: z.looseObject({}),
    rules: choreRules,
    execute: (caller, { id, body }) => editTask(caller, id, body),
  }),
  defineCommand({
    method: "delete",
    path: "/tasks/:id",
    access: "adult",
    rules: choreRules,
    execute: (caller, { id }) => deleteTask(caller, id),
  }),
  defineCommand({
    method: "post",
    path: "/tasks/:id/complete",
    access: "member",
    bodySchema: taskTransitionSchema,
    rules: choreRules,
    execute: (caller, { id, body }) => completeTask(caller, id, body.dueDay),
  }),
  defineCommand({
    method: "post",
    path: "/tasks/:id/reopen",
    access: "member",
    bodySchema: taskTransitionSchema,
    rules: choreRules,
    execute: (caller, { id, body }) => reopenTask(caller, id, body.dueDay),
  }),
  defineCommand({
    method: "post",
    path: "/tasks/:id/skip",
    access: "adult",
    bodySchema: taskTransitionSchema,
    rules: choreRules,
    execute: (caller, { id, body }) => skipTask(caller, id, body.dueDay),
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
