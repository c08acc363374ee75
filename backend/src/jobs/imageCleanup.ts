import { setImmediate } from "node:timers/promises";
import { MINUTE_MS } from "@wrenhouse/domain";
import type { AppContext } from "../context";
import { findFamily } from "../models/families";
import { listUnreferencedImageIds } from "../models/images";
import { deleteImage } from "../services/media/imageStore";
import type { Job } from "./scheduler";

async function deleteUnreferencedImages(context: AppContext, familyId: string): Promise<void> {
  const imageFields = context.collections.flatMap(({ table, imageField }) =>
    imageField ? [{ tableName: table.name, field: imageField }] : [],
  );
  for (const imageId of listUnreferencedImageIds(
    context.database,
    familyId,
    imageFields,
    context.clock.now(),
  )) {
    await deleteImage(context, familyId, imageId);
  }
}

/** Deletes each image that no record holds, and the images of deleted families. */
export const imageCleanupJob: Job = {
  name: "imageCleanup",
  intervalMs: MINUTE_MS,
  async run(context) {
    const { mediaFiles } = context.adapters;
    for (const familyId of await mediaFiles.listFamilyIds()) {
      if (findFamily(context.database, familyId)) await deleteUnreferencedImages(context, familyId);
      else await mediaFiles.deleteFamilyImages(familyId);
      // Lets requests run between families.
      await setImmediate();
    }
  },
};
