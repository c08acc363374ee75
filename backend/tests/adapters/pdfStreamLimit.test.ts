import { deflateSync } from "node:zlib";
import { assertPdfStreamSizes } from "../../src/adapters/pdfStreamLimit";

const MAX_BYTES = 1024 ** 2;
const IMAGE_ENTRIES = "/Type/XObject/Subtype/Image";

const buildStream = (data, entries = "") =>
  `<< ${entries} >>\nstream\r\n${data.toString("latin1")}\nendstream\nendobj\n`;
const buildDeflatedStream = (byteCount, entries = "") =>
  buildStream(deflateSync(Buffer.alloc(byteCount, " ")), entries);

function checkStreams(...streams) {
  return assertPdfStreamSizes(Buffer.from(`%PDF-1.4\n${streams.join("")}`, "latin1"), MAX_BYTES);
}

test("a stream that inflates past the limit is refused, also after an image", async () => {
  const streams = [buildDeflatedStream(10, IMAGE_ENTRIES), buildDeflatedStream(MAX_BYTES + 1)];
  await expect(checkStreams(...streams)).rejects.toThrow(RangeError);
});

test("the limit applies to each stream, not to their sum", async () => {
  const stream = buildDeflatedStream(MAX_BYTES);
  await expect(checkStreams(stream, stream)).resolves.toBeUndefined();
});

test("a stream in another encoding is accepted", async () => {
  await expect(checkStreams(buildStream(Buffer.alloc(10 * MAX_BYTES, 0xff)))).resolves.toBeUndefined();
});

test("an image past the limit, such as a poster's background, is accepted", async () => {
  await expect(checkStreams(buildDeflatedStream(MAX_BYTES + 1, IMAGE_ENTRIES))).resolves.toBeUndefined();
});
