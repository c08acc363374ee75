import { MAX_IMAGE_MEGAPIXELS } from "@wrenhouse/domain";
import type { EncodedImage, encodeImage, ImageProblem } from "../../adapters/media/imageCodec";
import type { FamilyScope } from "../../context";
import { HttpError } from "../../errors";

export const IMAGE_WORKER = { script: "imageWorker", timeoutMs: 30_000 };
const ENCODE_TASK = { ...IMAGE_WORKER, method: "encodeImage" };

const REFUSALS: Record<ImageProblem, { status: number; message: string }> = {
  unsupported_image: { status: 415, message: "That file isn't a JPEG, PNG, WebP or GIF picture." },
  too_many_pixels: {
    status: 413,
    message: `That picture is larger than ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  },
  damaged_image: { status: 400, message: "That picture is cut off or damaged. Try taking it again." },
};

/** Re-encodes an upload upright and without metadata, or throws a 4xx. `rotation` is clockwise, in degrees. */
export async function prepareImage(
  { adapters, family }: FamilyScope,
  imageBytes: Uint8Array,
  rotation = 0,
): Promise<EncodedImage> {
  const result = await adapters.workerPool.run<typeof encodeImage>(ENCODE_TASK, family.id, {
    imageBytes,
    rotation,
  });
  if (!("problem" in result)) return result;
  const { status, message } = REFUSALS[result.problem];
  throw new HttpError(status, result.problem, message);
}
