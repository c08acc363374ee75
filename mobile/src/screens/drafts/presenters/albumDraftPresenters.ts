import type { ArtworkFields } from "@wrenhouse/domain";
import { defineDraftPresenter, type DraftPresenters } from "./draftPresenter";
import { ArtworkImage } from "../../album/ArtworkReview";
import { describeKind } from "../../album/photoLabels";

export const albumDraftPresenters: DraftPresenters = {
  artwork: defineDraftPresenter<ArtworkFields>({
    noun: "artwork",
    icon: "color-palette",
    summarize: (fields) => ({ title: "Artwork for the album", detail: describeKind(fields) }),
    CardDetails: ArtworkImage,
  }),
};
