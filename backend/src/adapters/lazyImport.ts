import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { computeOnce } from "@wrenhouse/domain";

/**
 * Returns a function that runs `importModule` on its first call. Evaluating a large library blocks the thread, so it
 * gets an event loop iteration of its own, and other requests are answered before and after it.
 */
export function createLazyImport<Module>(importModule: () => Promise<Module>): () => Promise<Module> {
  return computeOnce(() => yieldToEventLoop().then(importModule).finally(yieldToEventLoop));
}
