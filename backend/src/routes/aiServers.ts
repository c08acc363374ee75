import { aiConsentRequestSchema } from "@wrenhouse/domain";
import { getAiServerHosts, saveAiConsent } from "../services/model/aiConsent";
import { defineRoute } from "./route";

export const aiServerEndpoints = [
  defineRoute({
    method: "get",
    path: "/ai/servers",
    access: "member",
    handle: ({ settings }) => getAiServerHosts(settings),
  }),
  defineRoute({
    method: "post",
    path: "/ai/consent",
    access: "parent",
    bodySchema: aiConsentRequestSchema,
    handle: (caller, { body }) => saveAiConsent(caller, body),
  }),
];
