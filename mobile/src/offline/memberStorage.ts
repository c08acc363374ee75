import { clearStorage, createNamespace, type KeyValueStorage } from "./keyValueStorage";
import { Outbox } from "./outbox";
import { RecordCache } from "./recordCache";

const CLOCK_OFFSET_KEY = "clockOffset";

/** All that a device stores for one member. */
export class MemberStorage {
  readonly cache: RecordCache;
  readonly outbox: Outbox;

  /** `isStopped` holds once another engine, such as that of a newer browser tab, may own the stored cache. */
  constructor(
    private readonly storage: KeyValueStorage,
    isStopped: () => boolean,
  ) {
    this.cache = new RecordCache(createNamespace(storage, "cache"), isStopped);
    this.outbox = new Outbox(createNamespace(storage, "outbox"), () => this.cache.removeStoredCopy());
  }

  /** Loads the cache and the outbox, and returns the stored offset to the server's clock. */
  async restore(): Promise<{ clockOffsetMs: number }> {
    const [[storedOffset]] = await Promise.all([
      this.storage.getMany([CLOCK_OFFSET_KEY]),
      this.cache.restore(),
      this.outbox.restore(),
    ]);
    return { clockOffsetMs: Number(storedOffset ?? 0) };
  }

  storeClockOffset(clockOffsetMs: number): Promise<void> {
    return this.storage.setMany([[CLOCK_OFFSET_KEY, String(clockOffsetMs)]]);
  }

  async wipe(): Promise<void> {
    await this.cache.discard();
    await clearStorage(this.storage);
  }
}
