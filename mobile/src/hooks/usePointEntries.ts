import { pointEntryCollection, type PointEntry } from "@wrenhouse/domain";
import { useMemo } from "react";
import { useRecords } from "./useRecords";

/** Returns a member's ledger, including adjustments that are still in the outbox, in no particular order. */
export function usePointEntries(memberId: string): readonly PointEntry[] {
  const entries = useRecords(pointEntryCollection);
  return useMemo(() => entries.filter((entry) => entry.memberId === memberId), [entries, memberId]);
}
