import type { Collection, RecordBase, RecordOf } from "@wrenhouse/domain";
import { shallow } from "zustand/vanilla/shallow";
import type { Outbox } from "./outbox";
import type { Effect, OutboxEntry } from "./outboxEntry";
import type { RecordCache } from "./recordCache";
import type { Snapshot } from "./snapshot";

interface CollectionView<R> {
  /** False until the collection has been pulled once on this device. */
  isLoaded: boolean;
  /** In no particular order. A record keeps its identity until it changes. */
  records: readonly R[];
  recordsById: ReadonlyMap<string, R>;
}

interface MemoizedView {
  buckets: Snapshot["buckets"] | undefined;
  entries: readonly OutboxEntry[];
  effects: Effect[];
  view: CollectionView<RecordBase>;
}

function applyEffect(recordsById: Map<string, RecordBase>, effect: Effect): void {
  const record = recordsById.get(effect.recordId);
  if (effect.type === "delete") recordsById.delete(effect.recordId);
  if (effect.type === "create" && !record) recordsById.set(effect.recordId, effect.record);
  if (effect.type === "update" && record) recordsById.set(effect.recordId, { ...record, ...effect.changes });
}

function buildView(buckets: Snapshot["buckets"] | undefined, effects: Effect[]): CollectionView<RecordBase> {
  const recordsById = new Map<string, RecordBase>();
  for (const bucket of Object.values(buckets ?? {})) {
    for (const record of Object.values(bucket)) recordsById.set(record.id, record);
  }
  for (const effect of effects) applyEffect(recordsById, effect);
  return { isLoaded: buckets !== undefined, records: [...recordsById.values()], recordsById };
}

/** What screens read: the cache with the outbox's effects laid over it. */
export class RecordViews {
  private readonly memoizedViews = new Map<string, MemoizedView>();

  constructor(
    private readonly cache: RecordCache,
    private readonly outbox: Outbox,
  ) {}

  getView<C extends Collection>({ name }: C): CollectionView<RecordOf<C>> {
    return this.getViewByName(name) as CollectionView<RecordOf<C>>;
  }

  getViewByName(collectionName: string): CollectionView<RecordBase> {
    const buckets = this.cache.getSnapshot(collectionName)?.buckets;
    const { entries } = this.outbox;
    const memoized = this.memoizedViews.get(collectionName);
    const hasSameBuckets = memoized !== undefined && memoized.buckets === buckets;
    if (hasSameBuckets && memoized.entries === entries) return memoized.view;

    const effects = entries
      .flatMap((entry) => entry.effects)
      .filter((effect) => effect.collectionName === collectionName);
    const view =
      hasSameBuckets && shallow(memoized.effects, effects) ? memoized.view : buildView(buckets, effects);
    this.memoizedViews.set(collectionName, { buckets, entries, effects, view });
    return view;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribeFromCache = this.cache.subscribe(listener);
    const unsubscribeFromOutbox = this.outbox.store.subscribe(listener);
    return () => {
      unsubscribeFromCache();
      unsubscribeFromOutbox();
    };
  };
}
