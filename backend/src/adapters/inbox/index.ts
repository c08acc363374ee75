import type { Settings } from "../../config/settings";

export function createInboxAdapters(_settings: Settings) {
  return {};
}
