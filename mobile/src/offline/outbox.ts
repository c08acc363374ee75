import { createStore } from "zustand/vanilla";
import { readAllJson, type KeyValueStorage } from "./keyValueStorage";
import type { Effect, OutboxEntry } from "./outboxEntry";

function isUnsent({ status }: OutboxEntry): boolean {
  return status === "waiting" || status === "held";
}

/** Whether `entry` only changes records that `createEntry` was to create. Another create can succeed alone. */
function dependsOn(entry: OutboxEntry, createEntry: OutboxEntry): boolean {
  const createdIds = createEntry.effects
    .filter(({ type }) => type === "create")
    .map(({ recordId }) => recordId);
  const isDependent = ({ type, recordId }: Effect) => type !== "create" && createdIds.includes(recordId);
  return isUnsent(entry) && entry.effects.length > 0 && entry.effects.every(isDependent);
}

/** One member's edits, in order. Each entry has its own storage key, so a long queue makes no large value. */
export class Outbox {
  readonly store = createStore<{ entries: readonly OutboxEntry[] }>(() => ({ entries: [] }));
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly freeStorageSpace: () => Promise<void>,
  ) {}

  get entries(): readonly OutboxEntry[] {
    return this.store.getState().entries;
  }

  countWaiting(): number {
    return this.entries.filter(isUnsent).length;
  }

  /** Entries go in order, so a held entry also holds those after it. */
  findSendableEntry(): OutboxEntry | undefined {
    const entry = this.entries.find(isUnsent);
    return entry?.status === "waiting" ? entry : undefined;
  }

  async restore(): Promise<void> {
    const entries = [...(await readAllJson<OutboxEntry>(this.storage)).values()];
    entries.sort((left, right) => left.sequence - right.sequence);
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    this.store.setState({ entries });
  }

  /** The entry is stored before it is shown, so an edit that a screen confirmed survives a crash. */
  async append(fields: Omit<OutboxEntry, "sequence">): Promise<void> {
    this.lastSequence += 1;
    const entry: OutboxEntry = { ...fields, sequence: this.lastSequence };
    // A hold is not stored, because a restart also ends the offer to undo.
    await this.persistEntry({ ...entry, status: "waiting" });
    this.store.setState({ entries: [...this.entries, entry] });
  }

  /** Not stored: after a restart an acknowledged entry is sent again, which its idempotency key makes harmless. */
  setStatus(entryId: string, status: "waiting" | "acknowledged"): void {
    this.updateEntry(entryId, { status });
  }

  /** Keeps the entry as a notice. A refused create absorbs the waiting edits of its record. */
  async refuse(
    entry: OutboxEntry,
    refusal: Pick<OutboxEntry, "refusalReason" | "isRetryable">,
  ): Promise<void> {
    const dependents = this.entries.filter((other) => dependsOn(other, entry));
    const body = dependents.reduce((merged, other) => ({ ...merged, ...other.body }), { ...entry.body });
    const notice: OutboxEntry = { ...entry, ...refusal, body, effects: [], status: "refused" };

    await this.persistEntry(notice);
    this.updateEntry(entry.id, notice);
    await this.remove(dependents.map((other) => other.id));
  }

  /** Stops showing the effects that the cache now covers, and removes acknowledged entries that have none left. */
  async retireEffects(isCovered: (effect: Effect, entry: OutboxEntry) => boolean): Promise<void> {
    if (this.entries.length === 0) return;
    const entries = this.entries.map((entry) => ({
      ...entry,
      effects: entry.effects.filter((effect) => !isCovered(effect, entry)),
    }));
    this.store.setState({ entries });
    const finishedEntries = entries.filter(
      (entry) => entry.status === "acknowledged" && entry.effects.length === 0,
    );
    await this.remove(finishedEntries.map((entry) => entry.id));
  }

  async remove(entryIds: string[]): Promise<void> {
    if (entryIds.length === 0) return;
    this.store.setState({ entries: this.entries.filter((entry) => !entryIds.includes(entry.id)) });
    await this.storage.removeMany(entryIds);
  }

  private updateEntry(entryId: string, changes: Partial<OutboxEntry>): void {
    this.store.setState({
      entries: this.entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
    });
  }

  private async persistEntry(entry: OutboxEntry): Promise<void> {
    const writeEntry = () => this.storage.setMany([[entry.id, JSON.stringify(entry)]]);
    try {
      await writeEntry();
    } catch {
      await this.freeStorageSpace();
      await writeEntry();
    }
  }
}
