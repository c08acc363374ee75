import type { Settings } from "../../config/settings";

export function createModelAdapters(_settings: Settings) {
  return {};
}
