import { compactionJob } from "../jobs/compaction";
import { accountEndpoints } from "../routes/account";
import type { Feature } from "./feature";

export const accountFeature: Feature = { routes: accountEndpoints, jobs: [compactionJob] };
