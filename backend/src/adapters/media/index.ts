import path from "node:path";
import type { Settings } from "../../config/settings";
import { createMediaFiles, MEDIA_DIRECTORY_NAME } from "./mediaFiles";

export function createMediaAdapters(settings: Settings) {
  return { mediaFiles: createMediaFiles(path.join(settings.DATA_DIR, MEDIA_DIRECTORY_NAME)) };
}
