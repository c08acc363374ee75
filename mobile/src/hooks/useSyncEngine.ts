import { createContext } from "react";
import { useStore } from "zustand";
import type { SyncEngine } from "../offline/syncEngine";
import { useRequiredContext } from "./useRequiredContext";

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, "SyncEngineContext");
}

/** Whether the server answered the latest request. */
export function useIsOnline(): boolean {
  return useStore(useSyncEngine().connection.store, (state) => state.isOnline);
}
