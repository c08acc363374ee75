import { useMutation } from "@tanstack/react-query";
import { draftCollection, type ArtworkStyle } from "@wrenhouse/domain";
import { usePendingDrafts } from "./useDrafts";
import { useSyncEngine } from "./useSyncEngine";

const ARTWORK_TIMEOUT_MS = 30_000;

/** Returns the newest pending artwork `draft` of a photo, and the mutation that makes one. */
export function useArtwork(photoId: string) {
  const engine = useSyncEngine();
  const draft = usePendingDrafts()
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
  return { draft, creation };
}
