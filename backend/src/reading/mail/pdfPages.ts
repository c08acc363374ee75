import { getDocumentProxy } from "unpdf";
import { exceedsPageLimits } from "../page/pageLimits";
import type { PositionedLine } from "../page/positionedLine";
import { encodePageScan, type PdfPageProxy } from "./pdfScans";

const MAX_IMAGE_PIXELS = 60_000_000;
/** A page with less text than this is treated as a scan, which can still carry a stamp or a page number. */
const MIN_TEXT_LENGTH = 30;
// Horizontal gaps between text items, as fractions of the font size.
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 0.9;

/** A page has a text layer, or else a scanned image for OCR. */
export type PdfPage = { lines: PositionedLine[]; isTruncated: boolean } | { image: Buffer };

/** PDF writers split a line into many text items; this joins those that are not in separate table cells. */
function appendTextItem(lines: PositionedLine[], item: PositionedLine): void {
  const line = lines.at(-1);
  const gap = line ? (item.x - line.x - line.width) / item.height : Infinity;
  if (line && Math.abs(gap) < MIN_CELL_GAP && Math.abs(item.y - line.y) < line.height / 2) {
    line.text += (gap > MIN_WORD_GAP ? " " : "") + item.text;
    line.width = item.x + item.width - line.x;
  } else {
    lines.push(item);
  }
}

async function readTextLayer(page: PdfPageProxy): Promise<PositionedLine[]> {
  const viewport = page.getViewport({ scale: 1 });
  const lines: PositionedLine[] = [];
  for (const item of (await page.getTextContent()).items) {
    if (!("str" in item) || item.str.trim() === "") continue;
    const [x = 0, baseline = 0] = viewport.convertToViewportPoint(
      Number(item.transform[4]),
      Number(item.transform[5]),
    ) as number[];
    const { width, height } = item;
    appendTextItem(lines, { text: item.str, confidence: 1, x, y: baseline - height, width, height });
  }
  return lines;
}

export async function readPdfPages({ bytes, maxPages }: { bytes: Uint8Array; maxPages: number }) {
  const document = await getDocumentProxy(new Uint8Array(bytes), {
    maxImageSize: MAX_IMAGE_PIXELS,
    verbosity: 0,
  });
  try {
    const pages: PdfPage[] = [];
    for (let pageNumber = 1; pageNumber <= Math.min(document.numPages, maxPages); pageNumber++) {
      const page = await document.getPage(pageNumber);
      const lines = await readTextLayer(page);
      const hasText = lines.map(({ text }) => text).join("").length >= MIN_TEXT_LENGTH;
      const image = hasText ? undefined : await encodePageScan(page);
      pages.push(image ? { image } : { lines, isTruncated: exceedsPageLimits(lines) });
    }
    return { pages, pageCount: document.numPages };
  } finally {
    await document.loadingTask.destroy();
  }
}
