import { ALL_COLLECTIONS, canReadCollection, getHintName, memberCollection } from "@wrenhouse/domain";
import type { Clock, Collection } from "@wrenhouse/domain";
import { ServerConnection } from "../api/serverConnection";
import type { SocketConnector, Transport } from "../api/transport";
import { coalesceRuns } from "./concurrency";
import { clearStorage, createNamespace, type KeyValueStorage } from "./keyValueStorage";
import { Outbox } from "./outbox";
import type { Command } from "./outboxEntry";
import { OutboxSender } from "./outboxSender";
import { pullCollection } from "./pullCollection";
import { RecordCache } from "./recordCache";
import { RecordViews } from "./recordViews";
import { RecordWriter } from "./recordWriter";
import { RetryTimer } from "./retryTimer";
import { EMPTY_SNAPSHOT } from "./snapshot";

const CLOCK_OFFSET_KEY = "clockOffset";

export interface SyncAdapters {
  clock: Clock;
  createId: () => string;
  storage: KeyValueStorage;
  transport: Transport;
  connectSocket: SocketConnector;
}

export interface SyncIdentity {
  token: string;
  memberId: string;
  familyId: string;
}

/** One member's cache, outbox and connection, and the decisions of when to send and pull. It does not use React. */
export class SyncEngine {
  /** This member's part of the device's storage. Signing out clears it. */
  readonly storage: KeyValueStorage;
  readonly connection: ServerConnection;
  readonly cache: RecordCache;
  readonly outbox: Outbox;
  readonly views: RecordViews;
  readonly writer: RecordWriter;

  private readonly sendEntries: () => Promise<void>;
  private readonly pullers = new Map(
    ALL_COLLECTIONS.map((collection) => [collection.name, coalesceRuns(() => this.runPull(collection))]),
  );
  private readonly retryTimer = new RetryTimer(() => void this.synchronize());
  private closeSocket: (() => void) | undefined;
  private isStopped = false;

  constructor(
    private readonly adapters: SyncAdapters,
    readonly identity: SyncIdentity,
    onUnauthorized: () => void,
  ) {
    const { clock, createId, transport } = adapters;
    this.storage = createNamespace(adapters.storage, identity.memberId);
    this.cache = new RecordCache(createNamespace(this.storage, "cache"));
    this.outbox = new Outbox(createNamespace(this.storage, "outbox"));
    this.views = new RecordViews(this.cache, this.outbox);
    this.connection = new ServerConnection({
      transport,
      clock,
      token: identity.token,
      onUnauthorized: () => {
        if (this.isStopped) return;
        this.stop();
        // The outbox stays, and is sent when the same member signs in again.
        void this.cache.discard().finally(onUnauthorized);
      },
    });

    const { connection, outbox, views } = this;
    const sender = new OutboxSender({
      connection,
      outbox,
      clock,
      isStopped: () => this.isStopped,
      onAcknowledged: (entry) =>
        void this.pull(entry.effects.map((effect) => ({ name: effect.collectionName }))),
    });
    this.sendEntries = coalesceRuns(() => sender.sendWaitingEntries());
    this.writer = new RecordWriter({
      outbox,
      views,
      connection,
      clock,
      createId,
      author: identity,
      onEnqueued: (command) => this.scheduleSend(command),
    });
  }

  /** Loads what the device has stored. It needs no network. */
  async restore(): Promise<void> {
    const [[storedOffset]] = await Promise.all([
      this.storage.getMany([CLOCK_OFFSET_KEY]),
      this.cache.restore(),
      this.outbox.restore(),
    ]);
    this.connection.store.setState({ clockOffsetMs: Number(storedOffset ?? 0) });
  }

  start(): void {
    this.isStopped = false;
    this.closeSocket = this.adapters.connectSocket(this.identity.token, {
      // Hints are not redelivered, so each connection starts with a full catch-up.
      onConnect: () => void this.synchronize(),
      // A request tells a lost network from a revoked token.
      onDisconnect: () => void this.pull([memberCollection]),
      onHint: (hintName) =>
        void this.pull(ALL_COLLECTIONS.filter((collection) => getHintName(collection) === hintName)),
    });
    for (const entry of this.outbox.entries.filter(({ holdUntilMs }) => holdUntilMs))
      this.scheduleSend(entry);
    void this.synchronize();
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
    this.closeSocket?.();
  }

  /** Stops, and erases everything that this device holds for the member, unsent edits included. */
  async wipe(): Promise<void> {
    this.stop();
    await this.cache.discard();
    await clearStorage(this.storage);
  }

  /** Sends the outbox and pulls every collection. It never rejects: a failure schedules a retry. */
  readonly synchronize = coalesceRuns(async () => {
    // Members go first: the member's role decides which other collections are pulled.
    const pullAll = async () =>
      (await this.pull([memberCollection])) &&
      this.pull(ALL_COLLECTIONS.filter((collection) => collection !== memberCollection));
    const results = await Promise.all([this.runWithRetry(this.sendEntries), pullAll()]);
    if (!results.every(Boolean) || this.isStopped) return;
    this.retryTimer.resetDelay();
    await this.runWithRetry(() =>
      this.storage.setMany([[CLOCK_OFFSET_KEY, String(this.connection.store.getState().clockOffsetMs)]]),
    );
  });

  /** Resolves to whether the cache now holds everything that the server had when this was called. */
  pull(collections: readonly { name: string }[]): Promise<boolean> {
    return this.runWithRetry(() =>
      Promise.all(collections.map(async ({ name }) => this.pullers.get(name)?.())),
    );
  }

  private getMember() {
    return this.views.getView(memberCollection).recordsById.get(this.identity.memberId);
  }

  private async runPull(collection: Collection): Promise<void> {
    if (this.isStopped) return;
    const member = this.getMember();
    if (member && !canReadCollection(member, collection)) {
      this.cache.setSnapshot(collection.name, EMPTY_SNAPSHOT);
      return this.cache.persist();
    }
    await pullCollection(this, collection.name);
    // A new role changes what is visible in every collection, and no hint says so.
    if (member && member.roleVersion !== this.getMember()?.roleVersion) void this.synchronize();
  }

  private scheduleSend(command: Command): void {
    if (this.isStopped) return;
    const remainingHoldMs = (command.holdUntilMs ?? 0) - this.adapters.clock.now();
    if (remainingHoldMs > 0) setTimeout(() => this.scheduleSend(command), remainingHoldMs);
    else void this.runWithRetry(this.sendEntries);
  }

  private async runWithRetry(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch {
      if (!this.isStopped) this.retryTimer.schedule();
      return false;
    }
  }
}
