import { MAX_IMAGE_MEGABYTES, type ArtworkStyle } from "@wrenhouse/domain";
import { z } from "zod";
import { fetchConfiguredUrl } from "../configuredFetch";

/** Leaves the built-in painter time to take over within the app's 30 seconds. */
const DEFAULT_TIMEOUT_MS = 23_000;
/** Base64 adds a third to an image's size. */
const MAX_RESPONSE_BYTES = 1.5 * MAX_IMAGE_MEGABYTES * 1024 ** 2;
const MAX_SQUARE_ASPECT_RATIO = 1.2;

const STYLE_DESCRIPTIONS: Record<ArtworkStyle, string> = {
  oil: "an oil painting with thick, visible brush strokes",
  watercolor: "a loose watercolor painting on white paper",
  sketch: "a hatched sepia crayon sketch on cream paper",
  comic: "a comic book panel with bold ink outlines, flat colors and halftone dots",
};
const LIKENESS_INSTRUCTION =
  "Keep the composition, and each person's face, age, hair and skin tone, as they are. Add no text.";

const editResponseSchema = z.object({ data: z.tuple([z.object({ b64_json: z.string() })], z.unknown()) });

interface ImageServerOptions {
  /** The root of an OpenAI-compatible API, which usually ends in /v1. */
  baseUrl: string;
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
}

class ImageServerError extends Error {
  constructor(readonly responseCode: number) {
    super(`POST /images/edits returned ${responseCode}`);
  }
}

/** Returns the nearest of the three sizes that OpenAI's image models accept. */
function selectImageSize(aspectRatio: number): string {
  if (aspectRatio > MAX_SQUARE_ASPECT_RATIO) return "1536x1024";
  return aspectRatio < 1 / MAX_SQUARE_ASPECT_RATIO ? "1024x1536" : "1024x1024";
}

export function createImageServer({
  baseUrl,
  model,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ImageServerOptions) {
  return {
    /** Resolves to the server's bytes, which the caller must still validate as an image. */
    async generateArtwork(jpegBytes: Uint8Array, style: ArtworkStyle, aspectRatio: number): Promise<Buffer> {
      const body = new FormData();
      body.append("image", new Blob([new Uint8Array(jpegBytes)], { type: "image/jpeg" }), "photo.jpg");
      body.append("prompt", `Redraw this photo as ${STYLE_DESCRIPTIONS[style]}. ${LIKENESS_INSTRUCTION}`);
      body.append("size", selectImageSize(aspectRatio));
      if (model) body.append("model", model);

      const request = {
        method: "POST",
        headers: apiKey ? { authorization: `Bearer ${apiKey}` } : undefined,
        body,
        signal: AbortSignal.timeout(timeoutMs),
      };
      const response = await fetchConfiguredUrl(`${baseUrl}/images/edits`, request, MAX_RESPONSE_BYTES);
      if (!response.ok) throw new ImageServerError(response.status);
      const { data } = editResponseSchema.parse(JSON.parse(response.body));
      return Buffer.from(data[0].b64_json, "base64");
    },
  };
}
