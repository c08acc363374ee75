import { randomUUID } from "node:crypto";
import { buildNewRecord, canDeletePhoto, memberCollection, photoCollection } from "@wrenhouse/domain";
import type { ArtworkFields, Draft, Photo, PhotoImage } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { ForbiddenError, ValidationError } from "../../errors";
import { photoTable, sumPhotoBytes } from "../../models/photos";
import { assertWithinPlan } from "../plans/planLimits";
import type { CollectionRules, Reference } from "../records/collectionRules";
import { insertRecord } from "../records/recordStore";
import { resolveReferences } from "../records/references";

const PHOTO_REFERENCES: Reference[] = [
  { field: "uploadedBy", target: memberCollection },
  { field: "parentPhotoId", target: photoCollection },
];

export const photoRules: CollectionRules<typeof photoCollection> = {
  collection: photoCollection,
  table: photoTable,
  imageField: "storagePath",
  authorField: "uploadedBy",
  references: PHOTO_REFERENCES,
  assertWriteAllowed({ member }, { before }) {
    if (before && !canDeletePhoto(member, before)) throw new ForbiddenError();
  },
  applyDraft: keepArtwork,
};

/** Throws 402 if the album would grow past the plan's size. */
export function insertPhoto(caller: Caller, id: string, fields: PhotoImage & Partial<Photo>): Photo {
  const { database, family, member, clock } = caller;
  assertWithinPlan(caller, "albumBytes", sumPhotoBytes(database, family.id) + fields.byteSize);
  const defaults = buildNewRecord(
    photoCollection,
    {},
    { id, familyId: family.id, memberId: member.id, source: "app", nowMs: clock.now() },
  );
  const photo = resolveReferences(caller, PHOTO_REFERENCES, { ...defaults, ...fields });
  return insertRecord(caller, photoRules, photo);
}

/** Reads the stored payload and ignores the confirmer's edits, which could name any image or size. */
function keepArtwork(caller: Caller, draft: Draft): string {
  if (draft.kind !== "artwork") throw new ValidationError({ kind: "This draft is not an artwork" });
  const fields = draft.payload as ArtworkFields;
  return insertPhoto(caller, randomUUID(), { ...fields, kind: "artwork", uploadedBy: draft.createdBy }).id;
}
