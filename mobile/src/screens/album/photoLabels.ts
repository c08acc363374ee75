import { formatDayOrInstant, type ArtworkStyle, type Photo } from "@wrenhouse/domain";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";

export const STYLE_LABELS: Record<ArtworkStyle, string> = {
  oil: "Oil paint",
  watercolor: "Watercolor",
  sketch: "Sketch",
  comic: "Comic",
};

/** Only what an image server made is called generated. */
export function describeKind({ style, isGenerated }: Pick<Photo, "style" | "isGenerated">): string {
  if (style === null) return "Photo";
  return isGenerated ? `${STYLE_LABELS[style]} (AI-generated)` : `${STYLE_LABELS[style]} style`;
}

/** Returns labels such as "Photo by Dana" and "Yesterday · 4:20 PM". */
export function usePhotoLabels(photo: Photo) {
  const { family, members } = useHousehold();
  const uploader = members.find(({ id }) => id === photo.uploadedBy);
  return {
    credit: uploader ? `${describeKind(photo)} by ${uploader.displayName}` : describeKind(photo),
    addedTime: formatDayOrInstant(photo.createdAt, useToday(), family),
  };
}
