import { coalesceRuns, hasStatus, type ServerConnection } from "@wrenhouse/client";
import {
  canReadCollection,
  taskCollection,
  type Collection,
  type Member,
  type PullPage,
} from "@wrenhouse/domain";
import type { Outbox } from "./outbox";
import type { RecordCache } from "./recordCache";
import { applyPage, EMPTY_SNAPSHOT, type Snapshot } from "./snapshot";

/** A full page can be megabytes, which a slow link would never deliver within the usual timeout. */
const FULL_PAGE_TIMEOUT_MS = 30_000;

interface PullerDependencies {
  connection: ServerConnection;
  cache: RecordCache;
  outbox: Outbox;
  getMember: () => Member | undefined;
  isStopped: () => boolean;
}

function buildPullPath(collection: Collection, cursor: string): string {
  const path = `/${collection.name}?since=${encodeURIComponent(cursor)}`;
  return collection === taskCollection ? `${path}&turns=true` : path;
}

/** Brings one collection of the cache up to date. */
export class CollectionPuller {
  constructor(
    private readonly collection: Collection,
    private readonly dependencies: PullerDependencies,
  ) {}

  /** One pull runs at a time, and calls during it ask for one more. */
  readonly pull = coalesceRuns(async () => {
    const { cache, outbox, isStopped } = this.dependencies;
    if (isStopped()) return;
    // Only a pull that begins after an acknowledgement is certain to contain that entry's result.
    const acknowledgedIds = new Set(
      outbox.entries.filter((entry) => entry.status === "acknowledged").map((entry) => entry.id),
    );
    const removedIds = new Set<string>();
    await this.updateSnapshot(removedIds);
    await cache.persist();
    // A stopped engine stores no cache, so its entries must stay.
    if (isStopped()) return;
    await outbox.retireEffects((effect, entry) => {
      const isRemovedCreate = effect.type === "create" && removedIds.has(effect.recordId);
      return (
        effect.collectionName === this.collection.name && (acknowledgedIds.has(entry.id) || isRemovedCreate)
      );
    });
  });

  private async updateSnapshot(removedIds: Set<string>): Promise<void> {
    const { cache, getMember } = this.dependencies;
    const publishSnapshot = (snapshot: Snapshot) => cache.setSnapshot(this.collection.name, snapshot);
    const member = getMember();
    if (member && !canReadCollection(member, this.collection)) return publishSnapshot(EMPTY_SNAPSHOT);
    try {
      await this.fetchPages(
        cache.getSnapshot(this.collection.name) ?? EMPTY_SNAPSHOT,
        removedIds,
        publishSnapshot,
      );
    } catch (error) {
      // After a 410 the old records stay on screen until the last page of the new ones has arrived.
      if (hasStatus(error, 410)) publishSnapshot(await this.fetchPages(EMPTY_SNAPSHOT, removedIds));
      else if (hasStatus(error, 403)) publishSnapshot(EMPTY_SNAPSHOT);
      else throw error;
    }
  }

  /** Adds the ids that the pages remove to `removedIds`. */
  private async fetchPages(
    initialSnapshot: Snapshot,
    removedIds: Set<string>,
    onPage?: (snapshot: Snapshot) => void,
  ): Promise<Snapshot> {
    let snapshot = initialSnapshot;
    let page: PullPage | undefined;
    do {
      const expectsFullPage: boolean = snapshot.cursor === "" || page !== undefined;
      page = await this.dependencies.connection.request<PullPage>({
        method: "GET",
        path: buildPullPath(this.collection, snapshot.cursor),
        ...(expectsFullPage && { timeoutMs: FULL_PAGE_TIMEOUT_MS }),
      });
      for (const id of page.removed) removedIds.add(id);
      snapshot = applyPage(snapshot, page);
      onPage?.(snapshot);
    } while (page.more);
    return snapshot;
  }
}
