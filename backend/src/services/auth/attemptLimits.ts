import { formatCount, HOUR_MS, MINUTE_MS } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { RateLimitError } from "../../errors";
import { findAttemptCounter, saveAttemptCounter } from "../../models/attemptCounters";
import { hashWithSecret } from "./secrets";

/** A fixed-window limit for codes and PINs. It is stored, so a restart does not reset it. */
interface AttemptLimit {
  /** Names the action and the account or client address that is counted. */
  key: string;
  maxAttempts: number;
  windowMs: number;
}

export function buildHourlyLimit(key: string, maxAttempts: number): AttemptLimit {
  return { key, maxAttempts, windowMs: HOUR_MS };
}

export function assertAttemptsRemain(
  { database, settings, clock }: AppContext,
  limits: AttemptLimit[],
): void {
  for (const { key, maxAttempts } of limits) {
    const counter = findAttemptCounter(database, hashWithSecret(settings, "attempt", key), clock.now());
    if (counter && counter.attemptCount >= maxAttempts) {
      const minuteCount = Math.ceil((counter.expiresAtMs - clock.now()) / MINUTE_MS);
      throw new RateLimitError(`Too many tries. Try again in ${formatCount(minuteCount, "minute")}.`);
    }
  }
}

/** Call this outside a transaction that is about to throw, or the count is rolled back with it. */
export function recordAttempt({ database, settings, clock }: AppContext, limits: AttemptLimit[]): void {
  database.transaction(() => {
    for (const { key, windowMs } of limits) {
      const keyHash = hashWithSecret(settings, "attempt", key);
      const counter = findAttemptCounter(database, keyHash, clock.now());
      saveAttemptCounter(database, keyHash, {
        attemptCount: (counter?.attemptCount ?? 0) + 1,
        expiresAtMs: counter?.expiresAtMs ?? clock.now() + windowMs,
      });
    }
  });
}

/** For an action that counts whether it succeeds or not. */
export function consumeAttempt(context: AppContext, limits: AttemptLimit[]): void {
  assertAttemptsRemain(context, limits);
  recordAttempt(context, limits);
}
