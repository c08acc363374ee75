import { createStore, del, get, keys, set } from "idb-keyval";
import type { UploadFiles } from "../../uploads/uploadFiles";

export function openBrowserUploadFiles(memberId: string): UploadFiles {
  const store = createStore(`wrenhouse-uploads-${memberId}`, "files");
  const objectUrls = new Map<string, string>();
  // An empty Blob draws the server's refusal, which the user can see and discard.
  const readBlob = async (id: string) => (await get<Blob>(id, store)) ?? new Blob();

  return {
    saveFile: async (id, sourceUri) => set(id, await (await fetch(sourceUri)).blob(), store),
    listIds: () => keys<string>(store),
    async getUri(id) {
      const objectUrl = objectUrls.get(id) ?? URL.createObjectURL(await readBlob(id));
      objectUrls.set(id, objectUrl);
      return objectUrl;
    },
    getFormPart: readBlob,
    deleteFile(id) {
      URL.revokeObjectURL(objectUrls.get(id) ?? "");
      objectUrls.delete(id);
      return del(id, store);
    },
  };
}
