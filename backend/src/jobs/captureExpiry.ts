import { MINUTE_MS } from "@wrenhouse/domain";
import { listCapturesWithoutDrafts } from "../models/captures";
import { captureRules } from "../services/capture/captureRules";
import { removeRecord } from "../services/records/recordStore";
import { createFamilyScope } from "../services/scopes";
import type { Job } from "./scheduler";

/** A capture is deleted once its drafts have expired. */
export const captureExpiryJob: Job = {
  name: "captureExpiry",
  intervalMs: MINUTE_MS,
  run(context) {
    for (const capture of listCapturesWithoutDrafts(context.database)) {
      removeRecord(createFamilyScope(context, capture.familyId), captureRules, capture);
    }
  },
};
