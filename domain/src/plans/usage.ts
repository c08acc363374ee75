import { z } from "zod";
import { defineCollection, deriveUuid, type RecordOf } from "../records";
import type { Day } from "../time";

export function getMonthOf(day: Day): string {
  return day.slice(0, "YYYY-MM".length);
}

/** One record for each month in which the family used a monthly allowance. Only the server writes it. */
export const usageCollection = defineCollection({
  name: "ai-usage",
  entity: "ai-usage",
  fieldsSchema: z.custom<object>(),
  getInitialState: () => ({ month: "", aiActions: 0, artworks: 0 }),
});
export type MonthlyUsage = RecordOf<typeof usageCollection>;

export function deriveUsageId(familyId: string, today: Day): string {
  return deriveUuid("usage", familyId, getMonthOf(today));
}
