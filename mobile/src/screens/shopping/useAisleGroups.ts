import {
  aisleCorrectionCollection,
  groupOpenItemsByAisle,
  shoppingItemCollection,
  type AisleGroup,
} from "@wrenhouse/domain";
import { useMemo } from "react";
import { useRecords } from "../../hooks/useRecords";

/** Returns the items that are still to buy. */
export function useAisleGroups(): AisleGroup[] {
  const items = useRecords(shoppingItemCollection);
  const corrections = useRecords(aisleCorrectionCollection);
  return useMemo(() => groupOpenItemsByAisle(items, corrections), [items, corrections]);
}
