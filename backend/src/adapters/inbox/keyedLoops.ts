/** Runs at most one loop for each key, and lets shutdown wait for the steps that are in progress. */
export class KeyedLoops {
  private readonly loopsByKey = new Map<string, Promise<void>>();
  private isStopping = false;

  /** Calls `step` until it returns false. If a loop for `key` is already running, returns that loop. */
  run(key: string, step: () => Promise<boolean>): Promise<void> {
    const loop = this.loopsByKey.get(key) ?? this.repeatStep(step).finally(() => this.loopsByKey.delete(key));
    this.loopsByKey.set(key, loop);
    return loop;
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await Promise.allSettled(this.loopsByKey.values());
  }

  private async repeatStep(step: () => Promise<boolean>): Promise<void> {
    let hasMore = true;
    while (hasMore && !this.isStopping) hasMore = await step();
  }
}
