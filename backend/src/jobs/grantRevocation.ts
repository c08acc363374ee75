import { MINUTE_MS } from "@wrenhouse/domain";
import { revokeDueGrants } from "../services/connections/grantRevocations";
import type { Job } from "./scheduler";

export const grantRevocationJob: Job = {
  name: "grantRevocation",
  intervalMs: MINUTE_MS,
  run: revokeDueGrants,
};
