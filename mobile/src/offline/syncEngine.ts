import { coalesceRuns, ServerConnection, throttleRuns } from "@wrenhouse/client";
import type { SocketConnector, Transport } from "@wrenhouse/client";
import {
  ALL_COLLECTIONS,
  getHintName,
  memberCollection,
  type Clock,
  type Collection,
} from "@wrenhouse/domain";
import { pullChangedCollections } from "./catchUp";
import { CollectionPuller } from "./collectionPuller";
import { createNamespace, type KeyValueStorage } from "./keyValueStorage";
import { MemberStorage } from "./memberStorage";
import type { Outbox } from "./outbox";
import { OutboxSender } from "./outboxSender";
import type { RecordCache } from "./recordCache";
import { RecordViews } from "./recordViews";
import { RecordWriter } from "./recordWriter";
import { RetryTimer } from "./retryTimer";

interface SyncAdapters {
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
  readonly sender: OutboxSender;

  private readonly memberStorage: MemberStorage;
  private readonly pullers: Map<string, { pull: () => Promise<void>; requestPull: () => void }>;
  private readonly retryTimer = new RetryTimer(() => void this.synchronize());
  private closeSocket: (() => void) | undefined;
  private isStopped = false;

  constructor(
    private readonly adapters: SyncAdapters,
    readonly identity: SyncIdentity,
    private readonly onUnauthorized: () => void,
  ) {
    const { clock, createId, transport } = adapters;
    const isStopped = () => this.isStopped;
    this.storage = createNamespace(adapters.storage, identity.memberId);
    this.memberStorage = new MemberStorage(this.storage, isStopped);
    this.cache = this.memberStorage.cache;
    this.outbox = this.memberStorage.outbox;
    this.connection = new ServerConnection({
      transport,
      clock,
      token: identity.token,
      onUnauthorized: () => this.handleUnauthorized(),
    });
    this.views = new RecordViews(this.cache, this.outbox, this.connection, clock, identity);

    const { connection, outbox, views } = this;
    const onAcknowledged = (collectionName: string) => this.requestPull(collectionName);
    this.sender = new OutboxSender({ connection, outbox, isStopped, onAcknowledged });
    const onSendable = () => void this.runWithRetry(this.sender.sendEntries);
    this.writer = new RecordWriter({ outbox, views, connection, createId, author: identity, onSendable });
    this.pullers = new Map(
      ALL_COLLECTIONS.map((collection) => [collection.name, this.createPuller(collection)]),
    );
    // A screen's own request can also find the server unreachable, and only a later request can end that state.
    connection.store.subscribe(({ isOnline }) => {
      if (!isOnline) this.scheduleRetry();
    });
  }

  /** Loads what the device has stored. It needs no network. */
  async restore(): Promise<void> {
    this.connection.store.setState(await this.memberStorage.restore());
  }

  start(): void {
    this.isStopped = false;
    this.closeSocket = this.adapters.connectSocket(this.identity.token, {
      // Hints are not redelivered, so each connection starts with a catch-up.
      onConnect: () => void this.synchronize(),
      // A request tells a lost network from a revoked token.
      onDisconnect: () => this.requestPull(memberCollection.name),
      onHint: (hintName) => {
        const collection = ALL_COLLECTIONS.find((candidate) => getHintName(candidate) === hintName);
        if (collection) this.requestPull(collection.name);
      },
    });
    void this.synchronize();
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
    this.closeSocket?.();
  }

  /** Stops, and erases everything that this device holds for the member, unsent edits included. */
  wipe(): Promise<void> {
    this.stop();
    return this.memberStorage.wipe();
  }

  /** Sends the outbox and pulls whatever changed. It never rejects: a failure schedules a retry. */
  readonly synchronize = coalesceRuns(async () => {
    if (this.isStopped) return;
    const results = await Promise.all([
      this.runWithRetry(this.sender.sendEntries),
      this.runWithRetry(() => pullChangedCollections(this)),
    ]);
    if (!results.every(Boolean) || this.isStopped) return;
    this.retryTimer.resetDelay();
    const { clockOffsetMs } = this.connection.store.getState();
    await this.runWithRetry(() => this.memberStorage.storeClockOffset(clockOffsetMs));
  });

  /** Resolves to whether the cache now holds everything that the server had when this was called. */
  async pull(collections: readonly { name: string }[]): Promise<boolean> {
    const memberBefore = this.getMember();
    const isUpToDate = await this.runWithRetry(() =>
      Promise.all(collections.map(async ({ name }) => this.pullers.get(name)?.pull())),
    );
    // A new role changes what is visible in every collection, and no hint says so.
    if (memberBefore && memberBefore.roleVersion !== this.getMember()?.roleVersion) void this.synchronize();
    return isUpToDate;
  }

  private createPuller(collection: Collection) {
    const { connection, cache, outbox } = this;
    const { pull } = new CollectionPuller(collection, {
      connection,
      cache,
      outbox,
      getMember: () => this.getMember(),
      isStopped: () => this.isStopped,
    });
    return { pull, requestPull: throttleRuns(() => this.pull([collection])) };
  }

  private requestPull(collectionName: string): void {
    this.pullers.get(collectionName)?.requestPull();
  }

  private getMember() {
    return this.views.getView(memberCollection).recordsById.get(this.identity.memberId);
  }

  private handleUnauthorized(): void {
    if (this.isStopped) return;
    this.stop();
    // The outbox stays, and is sent when the same member signs in again.
    void this.cache.discard().then(this.onUnauthorized, this.onUnauthorized);
  }

  private scheduleRetry(): void {
    if (!this.isStopped) this.retryTimer.schedule();
  }

  private async runWithRetry(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch {
      this.scheduleRetry();
      return false;
    }
  }
}
