import { ConnectionError } from "@wrenhouse/client";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** Hands a file from the server to the user: the share sheet on a phone, a download in a browser. */
type SaveDownload = (download: Download) => Promise<void>;

function throwConnectionError(cause: unknown): never {
  throw new ConnectionError("The download failed", { cause });
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, "downloads");
}

/** Keeps the file until the session ends, because the receiving app may read it after the share sheet has closed. */
const shareDownload: SaveDownload = async ({ url, headers, fileName, mimeType }) => {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch(throwConnectionError);
  await shareAsync(file.uri, { mimeType });
};

function deleteCachedDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

const saveDownloadInBrowser: SaveDownload = async ({ url, headers, fileName }) => {
  const response = await fetch(url, { headers }).catch(throwConnectionError);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

export function createDownloadAdapters(isBrowser: boolean) {
  return isBrowser
    ? { saveDownload: saveDownloadInBrowser, deleteCachedDownloads: () => {} }
    : { saveDownload: shareDownload, deleteCachedDownloads };
}
