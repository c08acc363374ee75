import type { Settings } from "../../config/settings";
import { createGuardedFetch } from "../guardedFetch";

export function createCalendarAdapters(settings: Settings) {
  return { guardedFetch: createGuardedFetch(settings.FETCH_ALLOW_HOSTS) };
}
