import { worker } from "workerpool";
import { loadPageRecognizer, type PageRecognizer } from "../adapters/ocr/pageRecognizer";
import { decodeRaster } from "../adapters/ocr/raster";

let pageRecognizer: PageRecognizer | undefined;

async function recognizeImage(input: { imageBytes: Uint8Array; knownNames: string[] }) {
  const image = await decodeRaster(input.imageBytes);
  pageRecognizer ??= await loadPageRecognizer();
  return pageRecognizer(image, input.knownNames);
}

export type RecognizeImage = typeof recognizeImage;

worker({ recognizeImage });
