import { createSerialQueue, type ServerConnection } from "@wrenhouse/client";
import { buildNewRecord, NEVER_EDITED, pickFields, toInstant } from "@wrenhouse/domain";
import type { Collection, FieldsOf, InputOf, RecordOf } from "@wrenhouse/domain";
import type { Outbox } from "./outbox";
import { buildCreateEffect, buildDeleteEffect, buildUpdateEffect, collectTypedText } from "./outboxEntry";
import type { Command, Effect } from "./outboxEntry";
import type { RecordViews } from "./recordViews";

export const UNDO_WINDOW_MS = 5000;

interface WriterDependencies {
  outbox: Outbox;
  views: RecordViews;
  connection: ServerConnection;
  createId: () => string;
  author: { memberId: string; familyId: string };
  onSendable: () => void;
}

function describeEdit(verb: string, collection: Collection, record: object | undefined): string {
  const [title] = collectTypedText(record);
  return title ? `${verb} “${title}”` : `${verb} ${collection.entity.replaceAll("-", " ")}`;
}

/** Turns edits into outbox entries. Each method resolves once its entry is stored, without waiting for the network. */
export class RecordWriter {
  private readonly runInOrder = createSerialQueue();

  constructor(private readonly dependencies: WriterDependencies) {}

  /** For a collection with derived ids this is also the edit: `input` is applied if the record already exists. */
  async createRecord<C extends Collection>(collection: C, input: InputOf<C> & object): Promise<RecordOf<C>> {
    const { author, connection, createId } = this.dependencies;
    const fields = collection.fieldsSchema.parse(input) as FieldsOf<C>;
    const derivedId = collection.deriveId?.(fields, author.familyId);
    const id = derivedId ?? createId();
    const record = buildNewRecord(collection, fields, {
      ...author,
      id,
      source: "app",
      nowMs: connection.getServerTime(),
    });
    const givenFields = pickFields(record, (field) => field in input && field in fields);

    const effects = [buildCreateEffect(collection, record)];
    if (derivedId) effects.push(buildUpdateEffect(collection, id, givenFields));
    await this.enqueueCommand({
      method: "POST",
      path: `/${collection.name}`,
      body: { ...givenFields, id },
      label: describeEdit("Add", collection, record),
      effects,
    });
    return record;
  }

  /** `changes` must be valid, and hold only the fields that the user changed; see `diffFields`. */
  async editRecord<C extends Collection>(
    collection: C,
    id: string,
    changes: Partial<FieldsOf<C>>,
  ): Promise<void> {
    if (Object.keys(changes).length === 0) return;
    await this.enqueueCommand({
      method: "PATCH",
      path: `/${collection.name}/${id}`,
      body: changes,
      label: describeEdit("Change", collection, this.findRecord(collection.name, id)),
      effects: [buildUpdateEffect<Collection>(collection, id, changes)],
    });
  }

  /** Holds the delete for UNDO_WINDOW_MS. Returns the function that undoes it, which resolves to false if too late. */
  async deleteRecord(collection: Collection, id: string): Promise<() => Promise<boolean>> {
    return this.enqueueUndoableCommand({
      method: "DELETE",
      path: `/${collection.name}/${id}`,
      label: describeEdit("Delete", collection, this.findRecord(collection.name, id)),
      effects: [buildDeleteEffect(collection, id)],
    });
  }

  async enqueueUndoableCommand(command: Command): Promise<() => Promise<boolean>> {
    const { outbox, onSendable } = this.dependencies;
    const entryId = await this.appendEntry(command, "held");
    const releaseTimer = setTimeout(() => this.releaseEntry(entryId), UNDO_WINDOW_MS);
    return async () => {
      if (!outbox.entries.some(({ id, status }) => id === entryId && status === "held")) return false;
      clearTimeout(releaseTimer);
      await outbox.remove([entryId]);
      onSendable();
      return true;
    };
  }

  /** Queues any write whose result the phone can predict, such as completing a task. Returns the entry's id. */
  async enqueueCommand(command: Command): Promise<string> {
    const entryId = await this.appendEntry(command, "waiting");
    this.dependencies.onSendable();
    return entryId;
  }

  /** Lets a held or refused entry be sent. */
  releaseEntry(entryId: string): void {
    this.dependencies.outbox.setStatus(entryId, "waiting");
    this.dependencies.onSendable();
  }

  private appendEntry(command: Command, status: "held" | "waiting"): Promise<string> {
    const { outbox, createId } = this.dependencies;
    return this.runInOrder(async () => {
      const id = createId();
      await outbox.append({ ...command, id, status, editedAt: this.computeEditTime(command.effects) });
      return id;
    });
  }

  private findRecord(collectionName: string, id: string) {
    return this.dependencies.views.getViewByName(collectionName).recordsById.get(id);
  }

  /** An edit must win over everything that its author could see, however wrong the phone's clock is. */
  private computeEditTime(effects: Effect[]): string {
    const { outbox, connection } = this.dependencies;
    const recordIds = new Set(effects.map((effect) => effect.recordId));
    const pendingEntries = outbox.entries.filter((entry) =>
      entry.effects.some((effect) => recordIds.has(effect.recordId)),
    );
    const earlierEditTimes = [
      ...effects.map(
        (effect) => this.findRecord(effect.collectionName, effect.recordId)?.editedAt ?? NEVER_EDITED,
      ),
      ...pendingEntries.map((entry) => entry.editedAt),
    ];
    return toInstant(
      Math.max(connection.getServerTime(), ...earlierEditTimes.map((time) => Date.parse(time) + 1)),
    );
  }
}
