import type { Settings } from "../../config/settings";

export function createIdentityAdapters(_settings: Settings) {
  return {};
}
