import { aiConsentRequestSchema } from "@wrenhouse/domain";
import { familyRules } from "../services/family/familyRules";
import { getAiServerHosts, saveAiConsent } from "../services/model/aiConsent";
import { defineCommand, defineRoute } from "./route";

export const aiServerEndpoints = [
  defineRoute({
    method: "get",
    path: "/ai/servers",
    access: "member",
    handle: ({ settings }) => getAiServerHosts(settings),
  }),
  defineCommand({
    method: "post",
    path: "/ai/consent",
    access: "parent",
    bodySchema: aiConsentRequestSchema,
    rules: familyRules,
    execute: (caller, { body }) => saveAiConsent(caller, body),
  }),
];
