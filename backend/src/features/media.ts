import { captureExpiryJob } from "../jobs/captureExpiry";
import { imageCleanupJob } from "../jobs/imageCleanup";
import { captureEndpoints } from "../routes/captures";
import { mediaEndpoints } from "../routes/media";
import { captureRules } from "../services/capture/captureRules";
import type { Feature } from "./feature";

export const mediaFeature: Feature = {
  collections: [captureRules],
  routes: [...captureEndpoints, ...mediaEndpoints],
  jobs: [captureExpiryJob, imageCleanupJob],
};
