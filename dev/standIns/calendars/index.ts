import type { StandIn } from "../standIn";

export function startCalendarStandIn(): Promise<StandIn> {
  return Promise.resolve({});
}
