import { Directory, File, Paths } from "expo-file-system";
import type { UploadFiles } from "../../uploads/uploadFiles";

const FILE_EXTENSION = ".jpg";

export function deleteNativeFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** URIs are built on each use, because iOS moves the app's directories when the app is updated. */
export function openNativeUploadFiles(memberId: string): UploadFiles {
  const directory = new Directory(Paths.document, "uploads", memberId);
  const getFile = (id: string) => new File(directory, id + FILE_EXTENSION);

  return {
    async saveFile(id, sourceUri) {
      directory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(getFile(id));
    },
    listIds() {
      const files = directory.exists ? directory.list() : [];
      return Promise.resolve(files.map((file) => file.name.slice(0, -FILE_EXTENSION.length)));
    },
    getUri: (id) => Promise.resolve(getFile(id).uri),
    getFormPart(id) {
      const { uri, name } = getFile(id);
      // React Native's FormData takes this description in place of a Blob, and streams the file.
      return Promise.resolve({ uri, name, type: "image/jpeg" } as unknown as Blob);
    },
    deleteFile(id) {
      deleteNativeFile(getFile(id).uri);
      return Promise.resolve();
    },
  };
}
