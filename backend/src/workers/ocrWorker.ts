import type { CaptureIntent } from "@wrenhouse/domain";
import { worker } from "workerpool";
import { loadPageRecognizer, type PageRecognizer } from "../adapters/ocr/pageRecognizer";
import { decodeRaster } from "../adapters/ocr/raster";
import { getPageText, readPage } from "../reading/page";
import type { PageContext } from "../reading/page/pageContext";
import { warmUpReader } from "../reading/speech/warmUpReader";
import type { ReadingMember } from "../reading/text";

let pageRecognizer: PageRecognizer | undefined;

async function recognizeImage({ imageBytes, members }: { imageBytes: Uint8Array; members: ReadingMember[] }) {
  const image = await decodeRaster(imageBytes);
  const knownNames = members.flatMap(({ displayName }) => displayName.toLowerCase().split(" "));
  pageRecognizer ??= await loadPageRecognizer();
  return pageRecognizer(image, knownNames);
}

/** Page understanding runs here too, because its language libraries would block the request thread. */
async function readPhoto(input: { imageBytes: Uint8Array; intent: CaptureIntent; context: PageContext }) {
  const { imageBytes, intent, context } = input;
  const { lines, rotation, isTruncated } = await recognizeImage({ imageBytes, members: context.members });
  return {
    proposals: readPage(lines, intent, context),
    text: getPageText(lines),
    lines,
    rotation,
    isTruncated,
  };
}

async function warmUp(): Promise<void> {
  pageRecognizer ??= await loadPageRecognizer();
  warmUpReader();
}

export type RecognizeImage = typeof recognizeImage;
export type ReadPhoto = typeof readPhoto;

worker({ recognizeImage, readPhoto, warmUp });
