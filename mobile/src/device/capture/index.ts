import { openBrowserUploadFiles } from "./browserUploadFiles";
import { deleteNativeFile, openNativeUploadFiles } from "./nativeUploadFiles";
import { photos } from "./photos";

export function createCaptureAdapters(isBrowser: boolean) {
  return {
    photos,
    openUploadFiles: isBrowser ? openBrowserUploadFiles : openNativeUploadFiles,
    /** Deletes the full-size copy that the picker made for the app, which still has its location metadata. */
    deletePickedCopy: isBrowser ? (uri: string) => URL.revokeObjectURL(uri) : deleteNativeFile,
  };
}
