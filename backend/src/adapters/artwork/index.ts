import type { Settings } from "../../config/settings";

export function createArtworkAdapters(_settings: Settings) {
  return {};
}
