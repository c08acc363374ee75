import type { Settings } from "../../config/settings";
import { createImageServer } from "./imageServer";

export function createArtworkAdapters(settings: Settings) {
  const { IMAGE_SERVER_URL: baseUrl, IMAGE_SERVER_MODEL: model, IMAGE_SERVER_KEY: apiKey } = settings;
  return { imageServer: baseUrl === undefined ? undefined : createImageServer({ baseUrl, model, apiKey }) };
}
