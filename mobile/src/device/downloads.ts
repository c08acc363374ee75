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
export type SaveDownload = (download: Download) => Promise<void>;

function throwConnectionError(cause: unknown): never {
  throw new ConnectionError("The download failed", { cause });
}

export const shareDownload: SaveDownload = async ({ url, headers, fileName, mimeType }) => {
  // The previous file is deleted only now, because the receiving app may read it after the share sheet has closed.
  const directory = new Directory(Paths.cache, "downloads");
  if (directory.exists) directory.delete();
  directory.create();
  const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers }).catch(
    throwConnectionError,
  );
  await shareAsync(file.uri, { mimeType });
};

export const saveDownloadInBrowser: SaveDownload = async ({ url, headers, fileName }) => {
  const response = await fetch(url, { headers }).catch(throwConnectionError);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};
