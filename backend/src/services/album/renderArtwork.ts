import { readFile } from "node:fs/promises";
import type { ArtworkRequest, ArtworkStyle, DraftWarning, Photo } from "@wrenhouse/domain";
import type { paintImage } from "../../adapters/artwork/paintImage";
import type { EncodedImage } from "../../adapters/media/imageCodec";
import type { ImageVariant } from "../../adapters/media/mediaFiles";
import type { Caller } from "../../context";
import { getReadableImageFile } from "../media/imageStore";
import { prepareImage } from "../media/prepareImage";
import { canUseAiServer } from "../model/aiConsent";
import { getRecord } from "../records/recordQueries";
import { photoRules } from "./photoRules";

export const PAINT_TASK = { script: "artworkWorker", method: "paintImage", timeoutMs: 30_000 };
const ARTWORK_SIDE_PIXELS = 1200;
const PREVIEW_SIDE_PIXELS = 400;
const FALLBACK_WARNING: DraftWarning = {
  field: "style",
  message: "The image server sent no picture, so this one is in the built-in style.",
};

interface Rendering {
  image: EncodedImage;
  isGenerated: boolean;
  warnings: DraftWarning[];
}

function readPhotoBytes(caller: Caller, photo: Photo, variant: ImageVariant): Promise<Buffer> {
  return readFile(getReadableImageFile(caller, photo.storagePath, variant));
}

function runPainter(
  { adapters, family }: Caller,
  imageBytes: Uint8Array,
  style: ArtworkStyle,
  sidePixels: number,
) {
  return adapters.workerPool.run<typeof paintImage>(PAINT_TASK, family.id, { imageBytes, style, sidePixels });
}

/** Returns a small JPEG in the built-in style. It is not stored, and counts against no limit. */
export async function renderStylePreview(
  caller: Caller,
  { photoId, style }: ArtworkRequest,
): Promise<Uint8Array> {
  const thumbnailBytes = await readPhotoBytes(caller, getRecord(caller, photoRules, photoId), "thumbnail");
  return runPainter(caller, thumbnailBytes, style, PREVIEW_SIDE_PIXELS);
}

/** The only choice between the image server and the built-in painter, which also takes over when that server fails. */
export async function renderArtwork(caller: Caller, photo: Photo, style: ArtworkStyle): Promise<Rendering> {
  const { imageServer } = caller.adapters;
  const imageBytes = await readPhotoBytes(caller, photo, "full");
  const warnings: DraftWarning[] = [];

  if (imageServer && canUseAiServer(caller, "image")) {
    try {
      const generatedBytes = await imageServer.generateArtwork(imageBytes, style, photo.width / photo.height);
      return { image: await prepareImage(caller, generatedBytes), isGenerated: true, warnings };
    } catch (error) {
      caller.logger.warn({ err: error }, "Image server request failed");
      warnings.push(FALLBACK_WARNING);
    }
  }
  const paintedBytes = await runPainter(caller, imageBytes, style, ARTWORK_SIDE_PIXELS);
  return { image: await prepareImage(caller, paintedBytes), isGenerated: false, warnings };
}
