import type { ServerConnection } from "@wrenhouse/client";
import {
  familyCollection,
  getDayAt,
  groupBy,
  memberCollection,
  projectTasks,
  TASK_SCHEDULE_FIELDS,
  taskCollection,
} from "@wrenhouse/domain";
import type { Clock, Collection, PulledTask, RecordBase, RecordOf, Task } from "@wrenhouse/domain";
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

function applyEffect(record: RecordBase | undefined, effect: Effect): RecordBase | undefined {
  switch (effect.type) {
    case "create":
      return record ?? effect.record;
    case "update":
      return record && { ...record, ...effect.changes };
    case "delete":
      return undefined;
  }
}

function buildView(buckets: Snapshot["buckets"] | undefined, effects: Effect[]): CollectionView<RecordBase> {
  const recordsById = new Map<string, RecordBase>();
  for (const bucket of Object.values(buckets ?? {})) {
    for (const record of Object.values(bucket)) recordsById.set(record.id, record);
  }
  for (const effect of effects) {
    const record = applyEffect(recordsById.get(effect.recordId), effect);
    if (record) recordsById.set(effect.recordId, record);
    else recordsById.delete(effect.recordId);
  }
  return { isLoaded: buckets !== undefined, records: [...recordsById.values()], recordsById };
}

function getScheduleEditTimes(entries: readonly OutboxEntry[]): Map<string, string> {
  const editTimes = new Map<string, string>();
  for (const { effects, editedAt } of entries) {
    for (const effect of effects) {
      if (effect.type === "update" && TASK_SCHEDULE_FIELDS.some((field) => field in effect.changes))
        editTimes.set(effect.recordId, editedAt);
    }
  }
  return editTimes;
}

/** What screens read: the cache with the outbox's effects laid over it, and repeating tasks advanced to today. */
export class RecordViews {
  private readonly memoizedViews = new Map<string, MemoizedView>();
  private memoizedTaskView: { inputs: unknown[]; view: CollectionView<Task> } | undefined;

  constructor(
    private readonly cache: RecordCache,
    private readonly outbox: Outbox,
    private readonly connection: ServerConnection,
    private readonly clock: Clock,
    private readonly viewer: { memberId: string; familyId: string },
  ) {}

  getView<C extends Collection>({ name }: C): CollectionView<RecordOf<C>> {
    return this.getViewByName(name) as CollectionView<RecordOf<C>>;
  }

  getViewByName(collectionName: string): CollectionView<RecordBase> {
    return collectionName === taskCollection.name ? this.getTaskView() : this.getStoredView(collectionName);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    // Each retry of an offline device updates the connection's store, so a new day is noticed without a timer.
    const sources = [this.cache, this.outbox.store, this.connection.store];
    const unsubscribeFunctions = sources.map((source) => source.subscribe(listener));
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  };

  private listEffects(collectionName: string): Effect[] {
    return this.outbox.entries
      .flatMap((entry) => entry.effects)
      .filter((effect) => effect.collectionName === collectionName);
  }

  private getStoredView(collectionName: string): CollectionView<RecordBase> {
    const buckets = this.cache.getSnapshot(collectionName)?.buckets;
    const { entries } = this.outbox;
    const memoized = this.memoizedViews.get(collectionName);
    const hasSameBuckets = memoized !== undefined && memoized.buckets === buckets;
    if (hasSameBuckets && memoized.entries === entries) return memoized.view;

    const effects = this.listEffects(collectionName);
    const view =
      hasSameBuckets && shallow(memoized.effects, effects) ? memoized.view : buildView(buckets, effects);
    this.memoizedViews.set(collectionName, { buckets, entries, effects, view });
    return view;
  }

  private getTaskView(): CollectionView<Task> {
    const storedView = this.getStoredView(taskCollection.name) as CollectionView<PulledTask>;
    const member = this.getView(memberCollection).recordsById.get(this.viewer.memberId);
    const timeZone = this.getView(familyCollection).recordsById.get(this.viewer.familyId)?.timeZone;
    if (!member || !timeZone) return storedView;

    // Screens take today from the device's clock, and the server refuses a day that has not come on its own.
    // A projection past either would leave a child with no chore to check off.
    const nowMs = Math.min(this.clock.now(), this.connection.getServerTime());
    const inputs = [storedView, member.role, timeZone, getDayAt(nowMs, timeZone)];
    if (this.memoizedTaskView && shallow(this.memoizedTaskView.inputs, inputs))
      return this.memoizedTaskView.view;

    const effectsByRecordId = groupBy(this.listEffects(taskCollection.name), (effect) => effect.recordId);
    const applyPendingEdits = (instance: Task) =>
      (effectsByRecordId.get(instance.id) ?? []).reduce(applyEffect, instance) as Task | undefined;
    const records = projectTasks(storedView.records, {
      member,
      nowMs,
      timeZone,
      applyPendingEdits,
      scheduleEditTimes: getScheduleEditTimes(this.outbox.entries),
    });
    const view = { ...storedView, records, recordsById: new Map(records.map((task) => [task.id, task])) };
    this.memoizedTaskView = { inputs, view };
    return view;
  }
}
