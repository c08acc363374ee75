import type { Settings } from "../../config/settings";
import { ModelClient } from "./modelClient";

/** The app waits 30 s for a response. The remainder is for storing the built-in result and for the network. */
const MODEL_TIMEOUT_MS = 25_000;

type ModelSettings = Pick<Settings, "MODEL_SERVER_URL" | "MODEL_SERVER_MODEL" | "MODEL_SERVER_KEY">;

export function createModelAdapters(settings: ModelSettings) {
  const { MODEL_SERVER_URL: baseUrl, MODEL_SERVER_MODEL: model, MODEL_SERVER_KEY: apiKey } = settings;
  return {
    modelClient: baseUrl && model ? new ModelClient({ baseUrl, model, apiKey }) : undefined,
    modelTimeoutMs: MODEL_TIMEOUT_MS,
  };
}
