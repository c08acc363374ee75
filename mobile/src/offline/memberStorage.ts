import { clearStorage, createNamespace, type KeyValueStorage } from "./keyValueStorage";
import { Outbox } from "./outbox";
import { RecordCache } from "./recordCache";

const CLOCK_OFFSET_KEY = "clockOffset";
const LATEST_TIME_KEY = "latestTime";

interface ClockState {
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** The last reading of the MonotonicClock. */
  latestTimeMs: number;
}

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

  /** Loads the cache and the outbox, and returns the stored clock state. */
  async restore(): Promise<ClockState> {
    const [[storedOffset, storedTime]] = await Promise.all([
      this.storage.getMany([CLOCK_OFFSET_KEY, LATEST_TIME_KEY]),
      this.cache.restore(),
      this.outbox.restore(),
    ]);
    return { clockOffsetMs: Number(storedOffset ?? 0), latestTimeMs: Number(storedTime ?? 0) };
  }

  storeClockState({ clockOffsetMs, latestTimeMs }: ClockState): Promise<void> {
    return this.storage.setMany([
      [CLOCK_OFFSET_KEY, String(clockOffsetMs)],
      [LATEST_TIME_KEY, String(latestTimeMs)],
    ]);
  }

  async wipe(): Promise<void> {
    await this.cache.discard();
    await clearStorage(this.storage);
  }
}
