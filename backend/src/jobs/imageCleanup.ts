import { setImmediate } from "node:timers/promises";
import { MINUTE_MS } from "@wrenhouse/domain";
import type { AppContext } from "../context";
import { findFamily } from "../models/families";
import { listUnreferencedImageIds } from "../models/images";
import { deleteImage } from "../services/media/imageStore";
import { isBackupRunning } from "../services/operations/locks";
import type { Job } from "./scheduler";

async function deleteUnreferencedImages(context: AppContext, familyId: string): Promise<void> {
  const { adapters, collections, database, clock, settings } = context;
  const imageFields = collections.flatMap(({ table, imageField }) =>
    imageField ? [{ tableName: table.name, field: imageField }] : [],
  );
  const isFamilyDeleted = !findFamily(database, familyId);
  const imageIds = listUnreferencedImageIds(database, familyId, imageFields, clock.now());
  if (!isFamilyDeleted && imageIds.length === 0) return;
  // A running backup's snapshot may still hold these images. One that starts after this check cannot.
  if (isBackupRunning(settings.DATA_DIR)) return;

  if (isFamilyDeleted) await adapters.mediaFiles.deleteFamilyImages(familyId);
  for (const imageId of imageIds) await deleteImage(context, familyId, imageId);
}

/** Deletes each image that no record holds, and the images of deleted families. */
export const imageCleanupJob: Job = {
  name: "imageCleanup",
  intervalMs: MINUTE_MS,
  async run(context) {
    for (const familyId of await context.adapters.mediaFiles.listFamilyIds()) {
      await deleteUnreferencedImages(context, familyId);
      // Lets requests run between families.
      await setImmediate();
    }
  },
};
