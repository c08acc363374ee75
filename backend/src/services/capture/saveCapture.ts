import { buildNewRecord, captureCollection } from "@wrenhouse/domain";
import type { Capture, Draft, Proposal } from "@wrenhouse/domain";
import type { EncodedImage } from "../../adapters/media/imageCodec";
import type { Caller } from "../../context";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { storeImage } from "../media/imageStore";
import { commitWithKey } from "../records/idempotency";
import { insertRecord } from "../records/recordStore";
import { captureRules } from "./captureRules";

interface NewCapture extends Pick<Capture, "id" | "intent" | "isTruncated"> {
  image: EncodedImage;
  proposals: Proposal[];
}

/** Stores the photo, its capture and its drafts, or none of them. */
export function saveCapture(caller: Caller, { image, proposals, ...fields }: NewCapture): Promise<Draft[]> {
  const { family, member, clock } = caller;
  return storeImage(caller, image, ({ path, width, height }) => {
    const defaults = buildNewRecord(
      captureCollection,
      {},
      { id: fields.id, familyId: family.id, memberId: member.id, source: "photo", nowMs: clock.now() },
    );
    insertRecord(caller, captureRules, { ...defaults, ...fields, imagePath: path, width, height });
    return commitWithKey(caller, () =>
      proposeDrafts(caller, { origin: "photo", batchId: fields.id }, proposals),
    );
  });
}
