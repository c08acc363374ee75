import type { Settings } from "../../config/settings";

export function createMediaAdapters(_settings: Settings) {
  return {};
}
