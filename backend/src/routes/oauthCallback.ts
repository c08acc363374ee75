import { z } from "zod";
import { buildReturnUrl, OAUTH_CALLBACK_PATH } from "../services/oauth/states";
import { defineRoute } from "./route";

/** Serves both signing in and connecting a calendar. */
export const oauthCallbackEndpoint = defineRoute({
  method: "get",
  path: OAUTH_CALLBACK_PATH,
  access: "public",
  querySchema: z.object({ state: z.string(), code: z.string().optional(), error: z.string().optional() }),
  handle: (context, { query, response }) => response.redirect(buildReturnUrl(context, query)),
});
