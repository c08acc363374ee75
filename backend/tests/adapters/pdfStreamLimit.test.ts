import { deflateSync } from "node:zlib";
import { assertPdfStreamSizes } from "../../src/adapters/pdfStreamLimit";

const MAX_BYTES = 1024 ** 2;

const deflateSpaces = (byteCount) => deflateSync(Buffer.alloc(byteCount, " "));

function checkStreams(...streams) {
  const objects = streams.map((data) => `<< >>\nstream\r\n${data.toString("latin1")}\nendstream\nendobj\n`);
  return assertPdfStreamSizes(Buffer.from(`%PDF-1.4\n${objects.join("")}`, "latin1"), MAX_BYTES);
}

test("a stream that inflates past the limit is refused", async () => {
  await expect(checkStreams(deflateSpaces(10), deflateSpaces(MAX_BYTES + 1))).rejects.toThrow(RangeError);
});

test("the limit applies to each stream, not to their sum", async () => {
  await expect(checkStreams(deflateSpaces(MAX_BYTES), deflateSpaces(MAX_BYTES))).resolves.toBeUndefined();
});

test("a stream in another encoding is accepted", async () => {
  await expect(checkStreams(Buffer.alloc(10 * MAX_BYTES, 0xff))).resolves.toBeUndefined();
});
