import { expiryJob } from "../jobs/expiry";
import { authEndpoints } from "../routes/auth";
import { changeEndpoints } from "../routes/changes";
import { draftEndpoints } from "../routes/drafts";
import { familyEndpoints } from "../routes/families";
import { healthEndpoints } from "../routes/health";
import { memberEndpoints } from "../routes/members";
import { draftRules } from "../services/drafts/draftRules";
import { familyRules } from "../services/family/familyRules";
import { memberRules } from "../services/family/memberRules";
import type { Feature } from "./feature";

export const coreFeature: Feature = {
  collections: [familyRules, memberRules, draftRules],
  routes: [
    ...healthEndpoints,
    ...authEndpoints,
    ...familyEndpoints,
    ...memberEndpoints,
    ...draftEndpoints,
    ...changeEndpoints,
  ],
  jobs: [expiryJob],
};
