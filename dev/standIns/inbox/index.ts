import type { StandIn } from "../standIn";

export function startInboxStandIn(): Promise<StandIn> {
  return Promise.resolve({});
}
