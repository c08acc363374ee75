import path from "node:path";
import type { Settings } from "../../config/settings";
import { createMediaFiles } from "./mediaFiles";

export function createMediaAdapters(settings: Settings) {
  return { mediaFiles: createMediaFiles(path.join(settings.DATA_DIR, "media")) };
}
