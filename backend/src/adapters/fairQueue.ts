/** Runs at most `concurrency` jobs at once, taking turns between keys so that one key cannot starve the rest. */
export class FairQueue {
  // Map order is turn order: a key moves to the back each time one of its jobs starts.
  private readonly waitingByKey = new Map<string, (() => void)[]>();
  private runningCount = 0;

  constructor(private readonly concurrency: number) {}

  get isIdle(): boolean {
    return this.runningCount === 0;
  }

  async run<T>(key: string, job: () => Promise<T>): Promise<T> {
    await new Promise<void>((start) => {
      this.waitingByKey.set(key, [...(this.waitingByKey.get(key) ?? []), start]);
      this.startNext();
    });
    try {
      return await job();
    } finally {
      this.runningCount -= 1;
      this.startNext();
    }
  }

  private startNext(): void {
    const [nextEntry] = this.waitingByKey;
    if (!nextEntry || this.runningCount >= this.concurrency) return;
    const [key, [start, ...remaining]] = nextEntry;
    this.waitingByKey.delete(key);
    if (remaining.length > 0) this.waitingByKey.set(key, remaining);
    this.runningCount += 1;
    start?.();
  }
}
