import { z } from "zod";
import { idSchema } from "../records";

export const ARTWORK_STYLES = ["oil", "watercolor", "sketch", "comic"] as const;
export type ArtworkStyle = (typeof ARTWORK_STYLES)[number];

export const artworkRequestSchema = z.object({
  photoId: idSchema,
  style: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(ARTWORK_STYLES, `Expected one of ${ARTWORK_STYLES.join(", ")}`)),
});
export type ArtworkRequest = z.infer<typeof artworkRequestSchema>;

/** Returns the URL path of a small picture of the photo in a built-in style. */
export function getStylePreviewPath({ photoId, style }: ArtworkRequest): string {
  return `/ai/artwork/preview?photoId=${photoId}&style=${style}`;
}
