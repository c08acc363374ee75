import { compareByCreation, draftCollection, type Draft, type DraftMembers } from "@wrenhouse/domain";
import { useMemo } from "react";
import { useRecords } from "./useRecords";
import { useSyncEngine } from "./useSyncEngine";

/** Returns the drafts of one photo or email, decided or not, in the order in which they were read. */
export function useDraftBatch(batchId: string): Draft[] {
  const drafts = useRecords(draftCollection);
  return useMemo(
    () => drafts.filter((draft) => draft.batchId === batchId).sort(compareByCreation),
    [drafts, batchId],
  );
}

/** Needs the server. The returned function resolves once the changed drafts are in the cache. */
export function useAssignDrafts(): (request: DraftMembers) => Promise<void> {
  const engine = useSyncEngine();
  return async (request) => {
    await engine.connection.post("/drafts/assign", request);
    await engine.pull([draftCollection]);
  };
}
