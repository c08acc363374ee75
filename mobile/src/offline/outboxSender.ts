import { EDITED_AT_HEADER, IDEMPOTENCY_KEY_HEADER, RECORD_DELETED_CODE, type Clock } from "@wrenhouse/domain";
import { describeError, ResponseError } from "../api/errors";
import type { ServerConnection } from "../api/serverConnection";
import type { Outbox } from "./outbox";
import { collectTypedText, type OutboxEntry } from "./outboxEntry";

const MAX_INTERNAL_ERRORS = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface SenderDependencies {
  connection: ServerConnection;
  outbox: Outbox;
  clock: Clock;
  isStopped: () => boolean;
  onAcknowledged: (entry: OutboxEntry) => void;
}

export class OutboxSender {
  private readonly internalErrorCounts = new Map<string, number>();

  constructor(private readonly dependencies: SenderDependencies) {}

  /** Sends waiting entries in order. Throws at the first one that must be retried later, and keeps it. */
  async sendWaitingEntries(): Promise<void> {
    for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) await this.sendEntry(entry);
  }

  // A held delete does not block later entries: a delete wins over edits in either order.
  private findNextEntry(): OutboxEntry | undefined {
    const { outbox, clock, isStopped } = this.dependencies;
    if (isStopped()) return undefined;
    return outbox.entries.find(
      (entry) => entry.status === "waiting" && (entry.holdUntilMs ?? 0) <= clock.now(),
    );
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { connection, outbox, onAcknowledged } = this.dependencies;
    const { method, path, body, id, editedAt } = entry;
    try {
      await connection.request({
        method,
        path,
        body,
        headers: { [IDEMPOTENCY_KEY_HEADER]: id, [EDITED_AT_HEADER]: editedAt },
      });
    } catch (error) {
      if (!(error instanceof ResponseError) || !(await this.isFinalFailure(entry, error))) throw error;
      if (error.code !== RECORD_DELETED_CODE) return outbox.refuse(entry, describeError(error));
      // A tick on a deleted record needs no notice, but typed text must stay recoverable.
      if (collectTypedText(body).length > 0)
        return outbox.refuse(entry, "It was deleted before your change arrived.");
    }
    if (entry.effects.length === 0) return outbox.remove([id]);
    outbox.acknowledge(id);
    onAcknowledged(entry);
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
