import { pipeline } from "node:stream/promises";
import { z } from "zod";
import { eraseAccount, eraseFamily } from "../services/account/deletion";
import { createExportArchive } from "../services/account/exportArchive";
import { revokeUserSessions } from "../services/auth/sessions";
import { defineRoute } from "./route";

export const accountEndpoints = [
  defineRoute({
    method: "get",
    path: "/export",
    access: "adult",
    async handle(caller, { response }) {
      const archive = await createExportArchive(caller);
      await pipeline(archive, response.attachment("wrenhouse-export.zip"));
    },
  }),
  defineRoute({
    method: "post",
    path: "/auth/sign-out-everywhere",
    access: "account",
    handle: (account) => revokeUserSessions(account, account.session.userId),
  }),
  defineRoute({ method: "delete", path: "/me", access: "account", handle: eraseAccount }),
  defineRoute({
    method: "delete",
    path: "/families/:id",
    access: "parent",
    querySchema: z.object({ confirm: z.string().default("") }),
    handle: (caller, { id, query }) => eraseFamily(caller, id, query.confirm),
  }),
];
