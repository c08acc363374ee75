import { Pill } from "@wrenhouse/ui";
import { useMonthlyAllowance } from "../../hooks/usePlan";

export function AiAllowancePill() {
  const { remainingCount, maximum } = useMonthlyAllowance("aiActions");
  if (maximum === Infinity) return null;
  return (
    <Pill
      label={`${remainingCount} of ${maximum} left`}
      tone={remainingCount === 0 ? "warning" : "neutral"}
    />
  );
}
