import type { ArtworkFields, ArtworkRequest, Draft } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { storeImage } from "../media/imageStore";
import { runMeteredAction } from "../plans/planLimits";
import { commitWithKey } from "../records/idempotency";
import { getRecord } from "../records/recordQueries";
import { photoRules } from "./photoRules";
import { renderArtwork } from "./renderArtwork";

/** Makes one artwork draft. It counts against the month's artworks, whether it is kept or discarded. */
export function proposeArtwork(caller: Caller, { photoId, style }: ArtworkRequest): Promise<Draft[]> {
  const photo = getRecord(caller, photoRules, photoId);
  return runMeteredAction(caller, "artworks", async () => {
    const { image, isGenerated, warnings } = await renderArtwork(caller, photo, style);
    return storeImage(caller, image, ({ path, ...storedImage }) => {
      const payload: ArtworkFields = {
        ...storedImage,
        storagePath: path,
        parentPhotoId: photo.id,
        style,
        isGenerated,
      };
      return commitWithKey(caller, () =>
        proposeDrafts(caller, { origin: "app", batchId: null }, [
          { kind: "artwork", payload, rawText: "", imagePath: path, warnings },
        ]),
      );
    });
  });
}
