import { voiceRequestSchema } from "@wrenhouse/domain";
import { warmUpSpeech } from "../services/assistant/readTranscript";
import { replayTurn } from "../services/assistant/repeatedTurns";
import { respondToSpeech } from "../services/assistant/respondToSpeech";
import { createDisconnectSignal } from "./disconnectSignal";
import { defineRoute } from "./route";

export const assistantEndpoints = [
  defineRoute({
    method: "post",
    path: "/ai/voice",
    access: "member",
    bodySchema: voiceRequestSchema,
    handle: (caller, { body, response }) => respondToSpeech(caller, body, createDisconnectSignal(response)),
    replay: replayTurn,
  }),
  // Called as the assistant opens, so that the reader loads while the user speaks.
  defineRoute({ method: "post", path: "/ai/voice/warm-up", access: "member", handle: warmUpSpeech }),
];
