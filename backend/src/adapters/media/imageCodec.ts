import { MAX_IMAGE_MEGAPIXELS, MAX_IMAGE_SIDE_PIXELS } from "@wrenhouse/domain";
import sharp, { type Sharp } from "sharp";

const MAX_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const THUMBNAIL_SIDE_PIXELS = 480;
const JPEG_QUALITY = 82;

// Every upload is a new image, so sharp's cache would only hold memory.
sharp.cache(false);
// libvips can also load SVG, TIFF and more. Only the formats of cameras and screenshots are enabled.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Nsgif"].map((format) => `VipsForeignLoad${format}Buffer`),
});

export interface EncodedImage {
  full: Uint8Array;
  thumbnail: Uint8Array;
  width: number;
  height: number;
}

export type ImageProblem = "unsupported_image" | "too_many_pixels" | "damaged_image";

/** Applies the EXIF orientation, removes transparency, and shrinks the image to fit `maxSidePixels`. */
export function openUprightImage(imageBytes: Uint8Array, maxSidePixels: number): Sharp {
  // Some cameras write JPEGs that draw decoder warnings, so only errors and truncation are refused.
  return sharp(imageBytes, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT, failOn: "error" })
    .resize(maxSidePixels, maxSidePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb");
}

async function findHeaderProblem(imageBytes: Uint8Array): Promise<ImageProblem | undefined> {
  try {
    const { width, height } = await sharp(imageBytes, { limitInputPixels: false }).metadata();
    return width * height > MAX_PIXEL_COUNT ? "too_many_pixels" : undefined;
  } catch {
    return "unsupported_image";
  }
}

/** Re-encodes an image as JPEG, turned clockwise by `rotation` degrees. sharp's output carries no metadata. */
export async function encodeImage(input: {
  imageBytes: Uint8Array;
  rotation: number;
}): Promise<EncodedImage | { problem: ImageProblem }> {
  const problem = await findHeaderProblem(input.imageBytes);
  if (problem) return { problem };
  try {
    const { data: full, info } = await openUprightImage(input.imageBytes, MAX_IMAGE_SIDE_PIXELS)
      .rotate(input.rotation)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await openUprightImage(full, THUMBNAIL_SIDE_PIXELS).jpeg().toBuffer();
    return { full, thumbnail, width: info.width, height: info.height };
  } catch {
    return { problem: "damaged_image" };
  }
}
