export const MAX_IMAGE_MEGABYTES = 20;
export const MAX_IMAGE_MEGAPIXELS = 60;
/** The longest side of a stored image. The app shrinks a photo to this before uploading it. */
export const MAX_IMAGE_SIDE_PIXELS = 2048;

/** The multipart field that carries an uploaded image. */
export const IMAGE_FIELD_NAME = "image";

/** A record holds an image as a URL path: this prefix, then the image's id. */
export const IMAGE_PATH_PREFIX = "/media/";

export function getThumbnailPath(imagePath: string): string {
  return `${imagePath}/thumbnail`;
}
