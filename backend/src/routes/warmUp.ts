import { warmUpSpeech } from "../services/assistant/readTranscript";
import { warmUpCapture } from "../services/capture/warmUpCapture";
import { defineRoute } from "./route";

/** The app calls these as the assistant or the camera opens, so that a reader loads while the user speaks or aims. */
export const warmUpEndpoints = [
  defineRoute({ method: "post", path: "/ai/voice/warm-up", access: "member", handle: warmUpSpeech }),
  defineRoute({ method: "post", path: "/ai/photo/warm-up", access: "member", handle: warmUpCapture }),
];
