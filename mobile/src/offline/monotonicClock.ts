import type { ServerConnection } from "@wrenhouse/client";
import type { Clock } from "@wrenhouse/domain";

/**
 * The server's time as this device estimates it. Only a response from the server moves it back, so setting the
 * device's clock back while offline does not reopen a missed chore.
 */
export class MonotonicClock implements Clock {
  private latestTimeMs = 0;

  constructor(private readonly connection: ServerConnection) {
    connection.store.subscribe(({ isOnline }) => {
      if (isOnline) this.latestTimeMs = connection.getServerTime();
    });
  }

  now(): number {
    this.advanceTo(this.connection.getServerTime());
    return this.latestTimeMs;
  }

  advanceTo(timeMs: number): void {
    this.latestTimeMs = Math.max(this.latestTimeMs, timeMs);
  }

  /** Calls `listener` after each request, answered or not. An offline device keeps retrying, and so keeps calling. */
  subscribe(listener: () => void): () => void {
    return this.connection.store.subscribe(listener);
  }
}
