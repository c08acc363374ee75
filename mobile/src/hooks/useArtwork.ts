import { useMutation } from "@tanstack/react-query";
import type { ArtworkStyle, Draft } from "@wrenhouse/domain";
import { useDraftRequest } from "./useDraftRequest";
import { useDraftActions, usePendingDrafts } from "./useDrafts";

/** Returns the newest pending artwork `draft` of a photo, and the mutations that make and keep one. */
export function useArtwork(photoId: string) {
  const requestArtwork = useDraftRequest("/ai/artwork");
  const { confirmDraft } = useDraftActions();
  const pendingDraft = usePendingDrafts()
    .filter(({ kind, payload }) => kind === "artwork" && payload.parentPhotoId === photoId)
    .at(-1);
  const creation = useMutation({ mutationFn: (style: ArtworkStyle) => requestArtwork({ photoId, style }) });
  const confirmation = useMutation({ mutationFn: (draft: Draft) => confirmDraft(draft) });
  // A confirmed draft is no longer pending, but it stays on screen until that screen closes.
  const confirmedDraft = confirmation.isError ? undefined : confirmation.variables;
  return { draft: confirmedDraft ?? pendingDraft, creation, confirmation };
}
