import { createStore } from "zustand/vanilla";
import { readAllJson, type KeyValueStorage } from "./keyValueStorage";
import type { Effect, OutboxEntry } from "./outboxEntry";

/** One member's edits, in order. Each entry has its own storage key, so a long queue makes no large value. */
export class Outbox {
  readonly store = createStore<{ entries: readonly OutboxEntry[] }>(() => ({ entries: [] }));
  private lastSequence = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  get entries(): readonly OutboxEntry[] {
    return this.store.getState().entries;
  }

  countWaiting(): number {
    return this.entries.filter((entry) => entry.status === "waiting").length;
  }

  async restore(): Promise<void> {
    const entries = [...(await readAllJson<OutboxEntry>(this.storage)).values()];
    entries.sort((left, right) => left.sequence - right.sequence);
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    this.store.setState({ entries });
  }

  /** The entry is stored before it is shown, so an edit that a screen confirmed survives a crash. */
  async append(fields: Omit<OutboxEntry, "sequence" | "status">): Promise<void> {
    this.lastSequence += 1;
    const entry: OutboxEntry = { ...fields, sequence: this.lastSequence, status: "waiting" };
    await this.persistEntry(entry);
    this.store.setState({ entries: [...this.entries, entry] });
  }

  /** Not stored: after a restart the entry is sent again, and its idempotency key makes that harmless. */
  acknowledge(entryId: string): void {
    const entries = this.entries.map((entry): OutboxEntry =>
      entry.id === entryId ? { ...entry, status: "acknowledged" } : entry,
    );
    this.store.setState({ entries });
  }

  /** Keeps the entry as a notice. A refused create absorbs the waiting edits of its record. */
  async refuse(entry: OutboxEntry, refusalReason: string): Promise<void> {
    const createdIds = entry.effects
      .filter((effect) => effect.type === "create")
      .map((effect) => effect.recordId);
    const dependents = this.entries.filter(
      (other) =>
        other.sequence > entry.sequence &&
        other.effects.length > 0 &&
        other.effects.every((effect) => createdIds.includes(effect.recordId)),
    );
    const body = dependents.reduce((merged, other) => ({ ...merged, ...other.body }), { ...entry.body });
    const notice: OutboxEntry = { ...entry, body, effects: [], status: "refused", refusalReason };

    await this.persistEntry(notice);
    this.store.setState({ entries: this.entries.map((other) => (other.id === entry.id ? notice : other)) });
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

  private persistEntry(entry: OutboxEntry): Promise<void> {
    return this.storage.setMany([[entry.id, JSON.stringify(entry)]]);
  }
}
