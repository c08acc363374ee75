import type { MonthlyUsage } from "@wrenhouse/domain";
import { RecordTable } from "./recordTable";

export const usageTable = new RecordTable<MonthlyUsage>("monthly_usage", {
  month: "scalar",
  aiActions: "scalar",
  artworks: "scalar",
});
