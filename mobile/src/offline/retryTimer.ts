const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private delayMs = MIN_DELAY_MS;

  constructor(private readonly retry: () => void) {}

  schedule(): void {
    if (this.timer !== undefined) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.retry();
    }, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  resetDelay(): void {
    this.delayMs = MIN_DELAY_MS;
  }

  /** Also cancels a scheduled retry. */
  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.resetDelay();
  }
}
