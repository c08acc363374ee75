import { ConnectionError, createSerialQueue, describeError } from "@wrenhouse/client";
import { createStore } from "zustand/vanilla";
import { createNamespace, readAllJson, type KeyValueStorage } from "../offline/keyValueStorage";
import { RetryTimer } from "../offline/retryTimer";
import type { SyncEngine } from "../offline/syncEngine";
import { isRetryable, postUpload, type StoredUpload, type Upload, type UploadRequest } from "./upload";
import type { UploadFiles } from "./uploadFiles";

/** One member's photos on their way to the server. Uploads to the same path go one at a time, in order. */
export class UploadQueue {
  readonly store = createStore<{ uploads: readonly Upload[] }>(() => ({ uploads: [] }));
  private readonly storage: KeyValueStorage;
  private readonly retryTimer = new RetryTimer(() => this.sendWaitingUploads());
  // Keeps the cleanup from deleting a file whose entry is about to be stored.
  private readonly runExclusively = createSerialQueue();
  private readonly controllersByUploadId = new Map<string, AbortController>();
  private unsubscribe: (() => void) | undefined;
  private isRunning = false;

  constructor(
    private readonly engine: Pick<SyncEngine, "storage" | "connection" | "pull">,
    private readonly files: UploadFiles,
    private readonly createId: () => string,
  ) {
    this.storage = createNamespace(engine.storage, "uploads");
  }

  private get uploads(): readonly Upload[] {
    return this.store.getState().uploads;
  }

  /** Loads the stored uploads and sends them, now and whenever the connection returns. */
  async start(): Promise<void> {
    this.isRunning = true;
    this.unsubscribe = this.engine.connection.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) this.sendWaitingUploads();
    });
    await this.runExclusively(async () => {
      const entries = [...(await readAllJson<StoredUpload>(this.storage)).values()];
      entries.sort((left, right) => left.sequence - right.sequence);
      this.store.setState({ uploads: await Promise.all(entries.map((entry) => this.loadUpload(entry))) });
    });
    this.sendWaitingUploads();
  }

  /** Also deletes each file that has no stored entry. Signing out clears the entries, so it leaves no file. */
  stop(): Promise<void> {
    this.isRunning = false;
    this.unsubscribe?.();
    this.retryTimer.reset();
    return this.runExclusively(async () => {
      const entryIds = await this.storage.listKeys();
      const orphanIds = (await this.files.listIds()).filter((id) => !entryIds.includes(id));
      await Promise.all(orphanIds.map(this.files.deleteFile));
    });
  }

  /** Resolves to the upload's id once the photo is stored on the device. */
  enqueueUpload(request: UploadRequest, photoUri: string): Promise<string> {
    return this.runExclusively(async () => {
      if (!this.isRunning) throw new Error(`Cannot queue an upload to ${request.path}: the queue is stopped`);
      const sequence = (this.uploads.at(-1)?.sequence ?? 0) + 1;
      const entry = { ...request, id: this.createId(), sequence, failureMessage: null };
      await this.files.saveFile(entry.id, photoUri);
      await this.persistEntry(entry);
      const upload = await this.loadUpload(entry);
      this.store.setState({ uploads: [...this.uploads, upload] });
      this.sendWaitingUploads();
      return entry.id;
    });
  }

  async retryUpload(id: string): Promise<void> {
    await this.setFailureMessage(id, null);
    this.sendWaitingUploads();
  }

  /** Also aborts the request, if the upload is being sent. */
  async removeUpload(id: string): Promise<void> {
    this.controllersByUploadId.get(id)?.abort();
    this.store.setState({ uploads: this.uploads.filter((upload) => upload.id !== id) });
    await this.storage.removeMany([id]);
    await this.files.deleteFile(id);
  }

  private sendWaitingUploads(): void {
    if (!this.isRunning) return;
    for (const upload of this.uploads) {
      const isPathBusy = this.uploads.some(({ path, progress }) => path === upload.path && progress !== null);
      if (isPathBusy || upload.failureMessage !== null) continue;
      this.updateUpload(upload.id, { progress: 0 });
      this.sendUpload(upload)
        .finally(() => this.updateUpload(upload.id, { progress: null }))
        .then(
          () => this.sendWaitingUploads(),
          () => this.isRunning && this.retryTimer.schedule(),
        );
    }
  }

  /** Rejects if the upload must be sent again later. */
  private async sendUpload(upload: Upload): Promise<void> {
    const { id, collectionNames } = upload;
    const controller = new AbortController();
    this.controllersByUploadId.set(id, controller);
    try {
      const imagePart = await this.files.getFormPart(id);
      await postUpload(
        this.engine.connection,
        upload,
        imagePart,
        (progress) => this.updateUpload(id, { progress }),
        controller,
      );
    } catch (error) {
      const wasRemoved = !this.uploads.some((candidate) => candidate.id === id);
      if (wasRemoved) return;
      if (isRetryable(error)) throw error;
      return this.setFailureMessage(id, describeError(error));
    } finally {
      this.controllersByUploadId.delete(id);
    }
    const isPulled = await this.engine.pull(collectionNames.map((name) => ({ name })));
    if (!isPulled)
      throw new ConnectionError(`Pull of ${collectionNames.join(", ")} failed after upload ${id}`);
    this.retryTimer.resetDelay();
    await this.removeUpload(id);
  }

  private async setFailureMessage(id: string, failureMessage: string | null): Promise<void> {
    this.updateUpload(id, { failureMessage });
    const upload = this.uploads.find((candidate) => candidate.id === id);
    if (upload && this.isRunning) await this.persistEntry(upload);
  }

  private updateUpload(id: string, changes: Partial<Upload>): void {
    const uploads = this.uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload));
    this.store.setState({ uploads });
  }

  private async loadUpload(entry: StoredUpload): Promise<Upload> {
    return { ...entry, previewUri: await this.files.getUri(entry.id), progress: null };
  }

  private persistEntry(entry: StoredUpload): Promise<void> {
    return this.storage.setMany([[entry.id, JSON.stringify(entry)]]);
  }
}
