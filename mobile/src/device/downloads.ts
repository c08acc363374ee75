import { DownloadError } from "@wrenhouse/client";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** expo-file-system reports an HTTP error's status only in the error's message. */
const STATUS_IN_MESSAGE = /\bstatus:? (\d{3})\b/;

interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

/**
 * Hands a file from the server to the user: the share sheet on a phone, a download in a browser. Rejects with a
 * DownloadError if the transfer fails or is aborted.
 */
type SaveDownload = (download: Download) => Promise<void>;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, "downloads");
}

/** Keeps the file until the session ends, because the receiving app may read it after the share sheet has closed. */
const shareDownload: SaveDownload = async ({ url, headers, fileName, mimeType, signal, onProgress }) => {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  } catch (cause) {
    // Android leaves the partial file, which may be what filled the storage.
    if (file.exists) file.delete();
    const statusMatch = STATUS_IN_MESSAGE.exec(String(cause));
    throw new DownloadError(url, { cause, status: statusMatch ? Number(statusMatch[1]) : undefined });
  }
  await shareAsync(file.uri, { mimeType });
};

function deleteCachedDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

function createProgressStream(onProgress: Download["onProgress"]) {
  let receivedByteCount = 0;
  return new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedByteCount += chunk.length;
      onProgress(receivedByteCount);
      controller.enqueue(chunk);
    },
  });
}

const saveDownloadInBrowser: SaveDownload = async ({ url, headers, fileName, signal, onProgress }) => {
  function throwDownloadError(cause: unknown): never {
    throw new DownloadError(url, { cause });
  }
  const response = await fetch(url, { headers, signal }).catch(throwDownloadError);
  if (!response.ok) throw new DownloadError(url, { status: response.status });
  const body = response.body?.pipeThrough(createProgressStream(onProgress));
  const blob = await new Response(body, { headers: response.headers }).blob().catch(throwDownloadError);

  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

export function createDownloadAdapters(isBrowser: boolean) {
  return isBrowser
    ? { saveDownload: saveDownloadInBrowser, deleteCachedDownloads: () => {} }
    : { saveDownload: shareDownload, deleteCachedDownloads };
}
