import type { Collection, RecordOf } from "@wrenhouse/domain";
import { useSyncExternalStore } from "react";
import { useSyncEngine } from "./useSyncEngine";

/** Returns the records that this member may see, with unsent edits applied, in no particular order. */
export function useRecords<C extends Collection>(collection: C): readonly RecordOf<C>[] {
  const { views } = useSyncEngine();
  return useSyncExternalStore(views.subscribe, () => views.getView(collection).records);
}

export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): RecordOf<C> | undefined {
  const { views } = useSyncEngine();
  return useSyncExternalStore(views.subscribe, () =>
    id ? views.getView(collection).recordsById.get(id) : undefined,
  );
}

/** Whether each of `collections` has been pulled at least once, so that "no records" really means none. */
export function useIsLoaded(...collections: Collection[]): boolean {
  const { views } = useSyncEngine();
  return useSyncExternalStore(views.subscribe, () =>
    collections.every((collection) => views.getView(collection).isLoaded),
  );
}
