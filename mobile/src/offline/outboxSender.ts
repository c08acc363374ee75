import { coalesceRuns, describeError, ResponseError, type ServerConnection } from "@wrenhouse/client";
import { EDITED_AT_HEADER, IDEMPOTENCY_KEY_HEADER, RECORD_DELETED_CODE } from "@wrenhouse/domain";
import { createStore } from "zustand/vanilla";
import type { Outbox } from "./outbox";
import { collectTypedText, type OutboxEntry } from "./outboxEntry";

const MAX_INTERNAL_ERRORS = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface SenderDependencies {
  connection: ServerConnection;
  outbox: Outbox;
  isStopped: () => boolean;
  /** Called for each collection that an acknowledged entry changed. */
  onAcknowledged: (collectionName: string) => void;
}

export class OutboxSender {
  /** `isStalled` holds from a failed attempt until the outbox has been sent. */
  readonly store = createStore(() => ({ isStalled: false }));
  private readonly internalErrorCounts = new Map<string, number>();

  constructor(private readonly dependencies: SenderDependencies) {}

  /** Sends waiting entries in order. Rejects at the first one that must be retried later, and keeps it. */
  readonly sendEntries = coalesceRuns(async () => {
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) await this.sendEntry(entry);
      this.store.setState({ isStalled: false });
    } catch (error) {
      this.store.setState({ isStalled: true });
      throw error;
    }
  });

  private findNextEntry(): OutboxEntry | undefined {
    const { outbox, isStopped } = this.dependencies;
    return isStopped() ? undefined : outbox.findSendableEntry();
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { method, path, body, id, editedAt } = entry;
    const headers = { [IDEMPOTENCY_KEY_HEADER]: id, [EDITED_AT_HEADER]: editedAt };
    try {
      await this.dependencies.connection.request({ method, path, body, headers });
    } catch (error) {
      if (!(error instanceof ResponseError) || !(await this.isFinalFailure(entry, error))) throw error;
      return this.handleRefusal(entry, error);
    }
    return this.acknowledgeEntry(entry);
  }

  private async acknowledgeEntry({ id, effects }: OutboxEntry): Promise<void> {
    const { outbox, onAcknowledged } = this.dependencies;
    if (effects.length === 0) return outbox.remove([id]);
    outbox.setStatus(id, "acknowledged");
    for (const { collectionName } of effects) onAcknowledged(collectionName);
  }

  private async handleRefusal(entry: OutboxEntry, error: ResponseError): Promise<void> {
    const { outbox, isStopped } = this.dependencies;
    // After a sign-out, a notice would put the member's text back into storage.
    if (isStopped()) return;
    if (error.code !== RECORD_DELETED_CODE)
      return outbox.refuse(entry, { refusalReason: describeError(error), isRetryable: error.status === 500 });
    // A tick on a deleted record needs no notice, but typed text must stay recoverable.
    if (collectTypedText(entry.body).length === 0) return this.acknowledgeEntry(entry);
    return outbox.refuse(entry, {
      refusalReason: "It was deleted before your change arrived.",
      isRetryable: false,
    });
  }

  private async isFinalFailure(entry: OutboxEntry, { status }: ResponseError): Promise<boolean> {
    if (status !== 500) return status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
    // Throws if the whole server is failing, so that only failures particular to this entry are counted.
    await this.dependencies.connection.get("/health");
    const errorCount = (this.internalErrorCounts.get(entry.id) ?? 0) + 1;
    this.internalErrorCounts.set(entry.id, errorCount);
    return errorCount >= MAX_INTERNAL_ERRORS;
  }
}
