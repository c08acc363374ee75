/** One member's photos that wait for upload, kept where the system does not evict them. */
export interface UploadFiles {
  saveFile: (id: string, sourceUri: string) => Promise<void>;
  listIds: () => Promise<string[]>;
  /** Returns a URI that an image view can show. */
  getUri: (id: string) => Promise<string>;
  /** Returns what this platform's FormData takes as a file. */
  getFormPart: (id: string) => Promise<Blob>;
  deleteFile: (id: string) => Promise<void>;
}
