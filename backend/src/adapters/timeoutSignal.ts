/**
 * Returns a signal that aborts after `timeoutMs` or with `parentSignal`. It owns its timer, because Node 20 can
 * garbage-collect an AbortSignal.timeout() that only AbortSignal.any() refers to, and that one then never fires.
 */
export function createTimeoutSignal(timeoutMs: number, parentSignal?: AbortSignal) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  return {
    signal: parentSignal ? AbortSignal.any([parentSignal, controller.signal]) : controller.signal,
    clearTimer: () => clearTimeout(timer),
  };
}
