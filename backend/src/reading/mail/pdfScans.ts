import { getResolvedPDFJS, type getDocumentProxy } from "unpdf";

const MAX_SCAN_SIDE_PIXELS = 2400;
const BITS_PER_BYTE = 8;
const WHITE = 255;

export type PdfPageProxy = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>["getPage"]>>;

/** An image as PDF.js decodes it: RGB, RGBA, or one bit per pixel. */
interface PdfImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/**
 * unpdf's `extractImages` omits 1-bit images and stencil masks, which are what black-and-white scanners
 * write.
 */
async function listImages(page: PdfPageProxy): Promise<PdfImage[]> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const objectIds = fnArray.flatMap((operator, index) => {
    const [argument] = (argsArray[index] ?? []) as unknown[];
    if (operator === OPS.paintImageMaskXObject) return (argument as { data: string }).data;
    return operator === OPS.paintImageXObject ? (argument as string) : [];
  });
  const images = await Promise.all(
    objectIds.map((id) => {
      // PDF.js prefixes the ids of objects that several pages share.
      const objects = id.startsWith("g_") ? page.commonObjs : page.objs;
      return new Promise<PdfImage | null>((resolve) => void objects.get(id, resolve));
    }),
  );
  return images.filter((image) => image !== null);
}

/** Returns one byte per pixel. In `data`, each row starts at a byte boundary, and a set bit is white. */
function unpackBits({ data, width, height }: PdfImage): Uint8Array {
  const bytesPerRow = Math.ceil(width / BITS_PER_BYTE);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const byte = data[row * bytesPerRow + Math.floor(column / BITS_PER_BYTE)] ?? 0;
      if (byte & (0x80 >> (column % BITS_PER_BYTE))) pixels[row * width + column] = WHITE;
    }
  }
  return pixels;
}

/** Returns the largest image of `page` as a PNG, or undefined if it has none. */
export async function encodePageScan(page: PdfPageProxy): Promise<Buffer | undefined> {
  const images = await listImages(page);
  const [image] = images.sort((left, right) => right.width * right.height - left.width * left.height);
  if (!image) return undefined;

  const { data, width, height } = image;
  const pixels = data.length < width * height ? unpackBits(image) : data;
  const channels = (pixels.length / (width * height)) as 1 | 3 | 4;
  const { default: sharp } = await import("sharp");
  return sharp(pixels, { raw: { width, height, channels } })
    .resize(MAX_SCAN_SIDE_PIXELS, MAX_SCAN_SIDE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer();
}
