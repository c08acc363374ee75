import { formatShoppingItem } from "../ingredients/formatAmount";
import type { AisleGroup } from "./mergedItems";
import type { ShoppingItem } from "./shoppingItem";

// A browser's address bar encodes the braces when the address is copied from it.
const LIST_PLACEHOLDER = /(?:\{|%7B)list(?:\}|%7D)/i;
const ITEM_PLACEHOLDER = /(?:\{|%7B)item(?:\}|%7D)/i;

/** One item to a line with nothing else, which is what a shop's "paste a list" box reads. */
export function formatPlainList(items: readonly ShoppingItem[]): string {
  return items.map(formatShoppingItem).join("\n");
}

export function formatListByAisle(groups: AisleGroup[]): string {
  return groups
    .map(({ aisle, items }) => [aisle, ...items.map((item) => `• ${formatShoppingItem(item)}`)].join("\n"))
    .join("\n\n");
}

/** Whether the family's grocery page takes one item at a time. */
export function hasItemPlaceholder(groceryUrl: string): boolean {
  return ITEM_PLACEHOLDER.test(groceryUrl);
}

/** Puts all `items` in place of "{list}", and the first one's name in place of "{item}". */
export function buildGroceryUrl(groceryUrl: string, items: readonly ShoppingItem[]): string {
  return groceryUrl
    .replace(ITEM_PLACEHOLDER, encodeURIComponent(items[0]?.name ?? ""))
    .replace(LIST_PLACEHOLDER, encodeURIComponent(formatPlainList(items)));
}
