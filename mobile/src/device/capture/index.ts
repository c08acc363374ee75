import { openBrowserUploadFiles } from "./browserUploadFiles";
import { openNativeUploadFiles } from "./nativeUploadFiles";
import { photos } from "./photos";

export function createCaptureAdapters(isBrowser: boolean) {
  return { photos, openUploadFiles: isBrowser ? openBrowserUploadFiles : openNativeUploadFiles };
}
