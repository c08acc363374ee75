import { createInflate } from "node:zlib";

/** Deflate encodes at most 258 bytes in two bits. */
const MAX_COMPRESSION_RATIO = 1032;
const INFLATE_CHUNK_BYTES = 256 * 1024;
/** Captures the text since the previous stream, which ends with this stream's dictionary, and then its data. */
const STREAM_PATTERN = /(.*?)\bstream\r?\n(.*?)(?:endstream|$)/gsy;
const IMAGE_SUBTYPE_PATTERN = /\/Subtype\s*\/Image\b/;

/** Discards the output, and stops counting past `maxBytes`. */
function measureInflatedSize(data: Buffer, maxBytes: number): Promise<number> {
  return new Promise((resolve) => {
    const inflater = createInflate({ chunkSize: INFLATE_CHUNK_BYTES });
    let byteCount = 0;
    inflater.on("data", (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > maxBytes) inflater.destroy();
    });
    // Data in another encoding, such as JPEG, fails at its first bytes.
    inflater.on("error", () => resolve(byteCount));
    inflater.on("close", () => resolve(byteCount));
    inflater.end(data);
  });
}

/** Throws if a stream of `pdf` inflates to more than `maxBytes`. It cannot measure encrypted or twice-encoded streams. */
export async function assertPdfStreamSizes(pdf: Uint8Array, maxBytes: number): Promise<void> {
  const pdfText = Buffer.from(pdf).toString("latin1");
  for (const [, precedingText = "", data = ""] of pdfText.matchAll(STREAM_PATTERN)) {
    // Images are exempt: none is decoded on a page with a text layer, or past the reader's `maxImageSize`.
    if (IMAGE_SUBTYPE_PATTERN.test(precedingText)) continue;
    if (data.length * MAX_COMPRESSION_RATIO <= maxBytes) continue;
    if ((await measureInflatedSize(Buffer.from(data, "latin1"), maxBytes)) > maxBytes)
      throw new RangeError(`A PDF stream inflates to more than ${maxBytes} bytes`);
  }
}
