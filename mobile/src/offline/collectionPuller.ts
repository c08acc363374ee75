import type { PullPage } from "@wrenhouse/domain";
import { hasStatus } from "../api/errors";
import type { ServerConnection } from "../api/serverConnection";
import type { Outbox } from "./outbox";
import type { RecordCache } from "./recordCache";
import { applyPage, EMPTY_SNAPSHOT, type Snapshot } from "./snapshot";

interface PullDependencies {
  connection: ServerConnection;
  cache: RecordCache;
  outbox: Outbox;
}

/** Brings one collection up to date. Two pulls of the same collection must not overlap. */
export async function pullCollection(
  { connection, cache, outbox }: PullDependencies,
  collectionName: string,
): Promise<void> {
  // Only a pull that begins after an acknowledgement is certain to contain that entry's result.
  const acknowledgedIds = new Set(
    outbox.entries.filter((entry) => entry.status === "acknowledged").map((entry) => entry.id),
  );
  const removedIds = new Set<string>();
  const publishSnapshot = (snapshot: Snapshot) => cache.setSnapshot(collectionName, snapshot);

  async function fetchPages(
    initialSnapshot: Snapshot,
    onPage?: (snapshot: Snapshot) => void,
  ): Promise<Snapshot> {
    let snapshot = initialSnapshot;
    let page: PullPage;
    do {
      page = await connection.get<PullPage>(
        `/${collectionName}?since=${encodeURIComponent(snapshot.cursor)}`,
      );
      for (const id of page.removed) removedIds.add(id);
      snapshot = applyPage(snapshot, page);
      onPage?.(snapshot);
    } while (page.more);
    return snapshot;
  }

  try {
    await fetchPages(cache.getSnapshot(collectionName) ?? EMPTY_SNAPSHOT, publishSnapshot);
  } catch (error) {
    // After a 410 the old records stay on screen until the last page of the new ones has arrived.
    if (hasStatus(error, 410)) publishSnapshot(await fetchPages(EMPTY_SNAPSHOT));
    else if (hasStatus(error, 403)) publishSnapshot(EMPTY_SNAPSHOT);
    else throw error;
  }

  await cache.persist();
  await outbox.retireEffects((effect, entry) => {
    const isRemovedCreate = effect.type === "create" && removedIds.has(effect.recordId);
    return effect.collectionName === collectionName && (acknowledgedIds.has(entry.id) || isRemovedCreate);
  });
}
