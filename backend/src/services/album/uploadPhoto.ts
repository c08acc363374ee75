import { randomUUID } from "node:crypto";
import { photoCollection, type Photo } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { photoTable } from "../../models/photos";
import { memberRules } from "../family/memberRules";
import { storeImage } from "../media/imageStore";
import { prepareImage } from "../media/prepareImage";
import { commitWithKey } from "../records/idempotency";
import { isDeleted } from "../records/recordCommands";
import { getRecord } from "../records/recordQueries";
import { insertPhoto, photoRules } from "./photoRules";

/** Finds the outcome of an earlier upload of `id`. It has no `photo` if that has since been deleted. */
function findEarlierUpload(caller: Caller, id: string): { photo?: Photo } | undefined {
  if (isDeleted(caller, photoCollection, id)) return {};
  const isIdUsed = photoTable.findFamilyId(caller.database, id) !== undefined;
  return isIdUsed ? { photo: getRecord(caller, photoRules, id) } : undefined;
}

/** Adds a photo to the album. Sending the same `id` again makes no copy, and revives nothing. */
export async function uploadPhoto(
  caller: Caller,
  imageBytes: Uint8Array,
  id: string = randomUUID(),
): Promise<Photo | undefined> {
  const earlierUpload = findEarlierUpload(caller, id);
  if (earlierUpload) return earlierUpload.photo;

  return storeImage(caller, await prepareImage(caller, imageBytes), ({ path, ...image }) => {
    // A retry can overlap the first attempt. The cleanup job deletes the files of the one that finishes second.
    const concurrentUpload = findEarlierUpload(caller, id);
    if (concurrentUpload) return concurrentUpload.photo;
    // Throws 404 if the account was deleted meanwhile, so that no photo escapes its erasure.
    const uploader = getRecord(caller, memberRules, caller.member.id);
    return commitWithKey(caller, () =>
      insertPhoto(caller, id, { ...image, storagePath: path, uploadedBy: uploader.id }),
    );
  });
}
