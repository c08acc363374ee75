import { CHANNEL_COUNT, type Raster } from "./raster";

const INK_QUANTILE = 0.03;
const PAPER_QUANTILE = 0.6;
/** As a fraction of the text's contrast. A thin stroke reaches it, and the rules of lined paper do not. */
const MIN_INK_CONTRAST = 0.38;

/** Returns 1 for each pixel of ink, and 0 for paper. */
export function createInkMask({ pixels, width, height }: Raster): Uint8Array {
  // The green channel stands for brightness.
  const brightness = new Uint8Array(width * height).map((_, index) => pixels[index * CHANNEL_COUNT + 1] ?? 0);
  const sorted = brightness.toSorted();
  const getQuantile = (fraction: number) => sorted[Math.floor(sorted.length * fraction)] ?? 0;
  const paper = getQuantile(PAPER_QUANTILE);
  const [darkContrast, lightContrast] = [
    paper - getQuantile(INK_QUANTILE),
    getQuantile(1 - INK_QUANTILE) - paper,
  ];
  // Chalk, and the text of a screen in dark mode, are lighter than their background.
  const contrast = darkContrast >= lightContrast ? darkContrast : -lightContrast;
  return brightness.map((value) => Number((paper - value) / contrast > MIN_INK_CONTRAST));
}
