import type { ServerConnection } from "@wrenhouse/client";
import { ALL_COLLECTIONS, memberCollection, type ChangeSummary, type Collection } from "@wrenhouse/domain";
import type { Outbox } from "./outbox";
import type { RecordCache } from "./recordCache";
import { EMPTY_SNAPSHOT } from "./snapshot";

/** The summary's cursor is cached as a snapshot with no records, so it is stored and dropped with the rest. */
const SUMMARY_CACHE_KEY = "changes";

interface CatchUpDependencies {
  connection: ServerConnection;
  cache: RecordCache;
  outbox: Outbox;
  /** Resolves to whether every pull succeeded. */
  pull(collections: Collection[]): Promise<boolean>;
}

/** Pulls the collections that changed, were never loaded, or have outbox effects to retire. */
export async function pullChangedCollections(engine: CatchUpDependencies): Promise<void> {
  const { connection, cache, outbox } = engine;
  const { cursor } = cache.getSnapshot(SUMMARY_CACHE_KEY) ?? EMPTY_SNAPSHOT;
  const summary = await connection.get<ChangeSummary>(`/changes?since=${encodeURIComponent(cursor)}`);
  const staleNames = new Set([
    ...summary.collectionNames,
    ...outbox.entries.flatMap((entry) => entry.effects.map((effect) => effect.collectionName)),
  ]);
  const staleCollections = ALL_COLLECTIONS.filter(
    ({ name }) => staleNames.has(name) || !cache.getSnapshot(name),
  );

  // Members go first: the member's role decides which other collections are pulled.
  const isUpToDate =
    (await engine.pull(staleCollections.filter((collection) => collection === memberCollection))) &&
    (await engine.pull(staleCollections.filter((collection) => collection !== memberCollection)));
  if (!isUpToDate) throw new Error("A pull failed, so the change summary's cursor was not advanced");
  cache.setSnapshot(SUMMARY_CACHE_KEY, { ...EMPTY_SNAPSHOT, cursor: summary.cursor });
  await cache.persist();
}
