import type { Settings } from "../config/settings";
import { createCalendarAdapters } from "./calendars";
import { createInboxAdapters } from "./inbox";
import { createSmtpMailer } from "./mailer";
import { createMediaAdapters } from "./media";
import { createArtworkAdapters } from "./artwork";
import { createModelAdapters } from "./model";
import { createIdentityAdapters } from "./identity";
import type { PurchaseVerifier } from "./purchaseVerifier";
import { createWorkerPool, type WorkerScripts } from "./workerPool";

/** Creates the real adapters. The dev entry and the tests spread their stand-ins over the result. */
export function createAdapters(settings: Settings, workerScripts: WorkerScripts) {
  return {
    mailer: createSmtpMailer(settings),
    workerPool: createWorkerPool(workerScripts),
    ...createCalendarAdapters(settings),
    ...createInboxAdapters(),
    ...createMediaAdapters(settings),
    ...createIdentityAdapters(settings),
    ...createModelAdapters(settings),
    ...createArtworkAdapters(settings),
  };
}

export type Adapters = ReturnType<typeof createAdapters> & { purchaseVerifier?: PurchaseVerifier };
