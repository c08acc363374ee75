import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";
import { FetchError } from "./fetchError";

/**
 * Reads a fetched body of up to `maxBytes` after decompression. It watches `signal` itself, because a fetch with
 * `redirect: "error"` loses its signal to garbage collection once the headers have arrived.
 */
export async function readResponseBody(
  response: { body: object | null },
  maxBytes: number,
  signal: AbortSignal,
): Promise<Buffer> {
  if (!response.body) return Buffer.alloc(0);
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of Readable.fromWeb(response.body as ReadableStream, {
    signal,
  }) as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new FetchError("too_large");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
