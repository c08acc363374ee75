import { randomUUID } from "node:crypto";
import { getThumbnailPath, HOUR_MS, IMAGE_PATH_PREFIX } from "@wrenhouse/domain";
import type { EncodedImage } from "../../adapters/media/imageCodec";
import type { ImageVariant } from "../../adapters/media/mediaFiles";
import type { AppContext, Caller, FamilyScope } from "../../context";
import { ForbiddenError, NotFoundError } from "../../errors";
import { deleteImageRow, releaseImageReservation, reserveImage } from "../../models/images";
import { canReadRecord } from "../records/collectionRules";

const RESERVATION_MS = HOUR_MS;

interface StoredImage {
  path: string;
  thumbPath: string;
  /** Of the image and its thumbnail together. */
  byteSize: number;
  width: number;
  height: number;
}

/** The row goes last, so that the cleanup job retries after a failure. */
export async function deleteImage(context: AppContext, familyId: string, imageId: string): Promise<void> {
  await context.adapters.mediaFiles.deleteImage(familyId, imageId);
  deleteImageRow(context.database, imageId);
}

/**
 * Writes the files of `image`, then runs `saveRecord` in a transaction. `saveRecord` must put `path` in a field that
 * is its collection's `imageField`. If a write or `saveRecord` throws, no file remains.
 */
export async function storeImage<T>(
  scope: FamilyScope,
  image: EncodedImage,
  saveRecord: (storedImage: StoredImage) => T,
): Promise<T> {
  const { adapters, clock, database, family } = scope;
  const { full, thumbnail, width, height } = image;
  const imageId = randomUUID();
  const path = IMAGE_PATH_PREFIX + imageId;
  const byteSize = full.byteLength + thumbnail.byteLength;

  await database.waitUntilWritable();
  // The row comes first, so that the cleanup job finds files that a crash left behind.
  reserveImage(database, family.id, imageId, clock.now() + RESERVATION_MS);
  try {
    await adapters.mediaFiles.writeImage(family.id, imageId, image);
    await database.waitUntilWritable();
    return database.transaction(() => {
      releaseImageReservation(database, imageId);
      return saveRecord({ path, thumbPath: getThumbnailPath(path), byteSize, width, height });
    });
  } catch (error) {
    await deleteImage(scope, family.id, imageId);
    throw error;
  }
}

/** Returns the file of `imagePath`. Throws 404 if no record of the family holds it, and 403 if the caller may read none. */
export function getReadableImageFile(caller: Caller, imagePath: string, variant: ImageVariant): string {
  const { adapters, collections, database, family, member } = caller;
  const holders = collections.flatMap((rules) =>
    rules.imageField
      ? rules.table
          .listReferencing(database, family.id, rules.imageField, imagePath)
          .map((record) => ({ rules, record }))
      : [],
  );
  if (holders.length === 0) throw new NotFoundError("picture");
  if (!holders.some(({ rules, record }) => canReadRecord(member, rules, record))) throw new ForbiddenError();
  return adapters.mediaFiles.getFilePath(family.id, imagePath.slice(IMAGE_PATH_PREFIX.length), variant);
}
