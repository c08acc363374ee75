import { voiceRequestSchema } from "@wrenhouse/domain";
import { defineRoute } from "./route";

export const assistantEndpoints = [
  defineRoute({
    method: "post",
    path: "/ai/voice",
    access: "member",
    bodySchema: voiceRequestSchema,
    async handle(caller, { body }) {
      // Loaded on first use, to keep the language libraries out of server start-up.
      const { respondToSpeech } = await import("../services/assistant/respondToSpeech");
      return respondToSpeech(caller, body);
    },
  }),
];
