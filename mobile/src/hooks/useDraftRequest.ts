import { draftCollection, type Draft } from "@wrenhouse/domain";
import { useSyncEngine } from "./useSyncEngine";

export const DRAFT_REQUEST_TIMEOUT_MS = 30_000;

/** Returns a function that posts a request for drafts, and resolves once they are in the cache. */
export function useDraftRequest<Response extends { drafts: Draft[] }>(path: string) {
  const engine = useSyncEngine();
  return async (body: object, signal?: AbortSignal): Promise<Response> => {
    const response = await engine.connection.request<Response>({
      method: "POST",
      path,
      body,
      timeoutMs: DRAFT_REQUEST_TIMEOUT_MS,
      signal,
    });
    await engine.pull([draftCollection]);
    return response;
  };
}
