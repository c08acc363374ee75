import { useMutation } from "@tanstack/react-query";
import { draftCollection, type ArtworkStyle, type Draft } from "@wrenhouse/domain";
import { useDraftActions, usePendingDrafts } from "./useDrafts";
import { useSyncEngine } from "./useSyncEngine";

const ARTWORK_TIMEOUT_MS = 30_000;

/** Returns the newest pending artwork `draft` of a photo, and the mutations that make and keep one. */
export function useArtwork(photoId: string) {
  const engine = useSyncEngine();
  const { confirmDraft } = useDraftActions();
  const pendingDraft = usePendingDrafts()
    .filter(({ kind, payload }) => kind === "artwork" && payload.parentPhotoId === photoId)
    .at(-1);
  const creation = useMutation({
    async mutationFn(style: ArtworkStyle) {
      const body = { photoId, style };
      await engine.connection.request({
        method: "POST",
        path: "/ai/artwork",
        body,
        timeoutMs: ARTWORK_TIMEOUT_MS,
      });
      await engine.pull([draftCollection]);
    },
  });
  const confirmation = useMutation({ mutationFn: (draft: Draft) => confirmDraft(draft) });
  // A confirmed draft is no longer pending, but it stays on screen until that screen closes.
  const confirmedDraft = confirmation.isError ? undefined : confirmation.variables;
  return { draft: confirmedDraft ?? pendingDraft, creation, confirmation };
}
