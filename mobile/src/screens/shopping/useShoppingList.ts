import {
  aisleCorrectionCollection,
  groupOpenItemsByAisle,
  mergeShoppingItems,
  shoppingItemCollection,
} from "@wrenhouse/domain";
import { useMemo } from "react";
import { useToday } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";

/** Returns the list as the shopper sees it. `groups` holds `openItems` by aisle. */
export function useShoppingList() {
  const items = useRecords(shoppingItemCollection);
  const corrections = useRecords(aisleCorrectionCollection);
  const today = useToday();
  return useMemo(() => {
    const groups = groupOpenItemsByAisle(items, corrections, today);
    return {
      groups,
      openItems: groups.flatMap((group) => group.items),
      cartItems: mergeShoppingItems(items.filter((item) => item.checked && !item.cleared)),
    };
  }, [items, corrections, today]);
}
