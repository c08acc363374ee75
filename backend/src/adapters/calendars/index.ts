import type { Settings } from "../../config/settings";

export function createCalendarAdapters(_settings: Settings) {
  return {};
}
