import { calendarSignInSchema, oauthProviderSchema } from "@wrenhouse/domain";
import { z } from "zod";
import { parseOrThrow } from "../errors";
import { startAuthorization } from "../services/connections/authorizations";
import {
  assertCanAddConnection,
  createConnection,
  deleteConnection,
  editConnection,
  reconnectConnection,
  resyncConnection,
} from "../services/connections/connectionCommands";
import { connectionRules } from "../services/connections/connectionRules";
import { clientIdSchema } from "../services/records/recordCommands";
import { definePullRoute } from "./collectionRoutes";
import { createRecordReplay, defineCommand, defineRoute } from "./route";

const oauthEndpoints = [
  defineRoute({
    method: "get",
    path: "/connections/providers",
    access: "adult",
    handle: ({ adapters }) => ({ oauthProviders: Object.keys(adapters.calendarOAuthClients) }),
  }),
  defineRoute({
    method: "post",
    path: "/connections/authorizations",
    access: "adult",
    bodySchema: z.object({
      provider: oauthProviderSchema,
      returnUrl: z.string(),
      isReconnect: z.boolean().default(false),
    }),
    handle(caller, { body }) {
      // The create checks the plan too. Checking here spares the user a sign-in that would be refused afterwards.
      if (!body.isReconnect) assertCanAddConnection(caller);
      return startAuthorization(caller, body.provider, body.returnUrl);
    },
  }),
];

export const connectionEndpoints = [
  ...oauthEndpoints,
  definePullRoute(connectionRules),
  defineRoute({
    method: "post",
    path: "/connections",
    access: "adult",
    bodySchema: clientIdSchema,
    handle: (caller, { body }) => createConnection(caller, parseOrThrow(calendarSignInSchema, body), body),
    replay: createRecordReplay(connectionRules),
  }),
  defineCommand({
    method: "patch",
    path: "/connections/:id",
    access: "adult",
    bodySchema: z.looseObject({}),
    rules: connectionRules,
    execute: (caller, { id, body }) => editConnection(caller, id, body),
  }),
  defineCommand({
    method: "post",
    path: "/connections/:id/resync",
    access: "adult",
    rules: connectionRules,
    execute: (caller, { id }) => resyncConnection(caller, id),
  }),
  defineRoute({
    method: "post",
    path: "/connections/:id/reconnect",
    access: "adult",
    bodySchema: calendarSignInSchema,
    handle: (caller, { id, body }) => reconnectConnection(caller, id, body),
    replay: createRecordReplay(connectionRules),
  }),
  defineRoute({
    method: "delete",
    path: "/connections/:id",
    access: "adult",
    handle: (caller, { id }) => deleteConnection(caller, id),
  }),
];
