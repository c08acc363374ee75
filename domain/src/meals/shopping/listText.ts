import { compareStrings, groupBy } from "../../records";
import { formatShoppingItem } from "../ingredients/formatAmount";
import { AISLES, findAisle, type AisleCorrection } from "./aisles";
import { isOpenItem, type ShoppingItem } from "./shoppingItem";

export interface AisleGroup {
  aisle: string;
  items: ShoppingItem[];
}

// A browser's address bar encodes the braces when the address is copied from it.
const LIST_PLACEHOLDER = /(?:\{|%7B)list(?:\}|%7D)/i;
const ITEM_PLACEHOLDER = /(?:\{|%7B)item(?:\}|%7D)/i;

const getAisleIndex = (aisle: string) => (AISLES.includes(aisle) ? AISLES.indexOf(aisle) : AISLES.length);

export function compareItemsByName(left: ShoppingItem, right: ShoppingItem): number {
  return (
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase()) || compareStrings(left.id, right.id)
  );
}

export function groupOpenItemsByAisle(
  items: readonly ShoppingItem[],
  corrections: readonly AisleCorrection[],
): AisleGroup[] {
  const openItems = items.filter(isOpenItem).sort(compareItemsByName);
  return [...groupBy(openItems, (item) => item.aisle ?? findAisle(item, corrections))]
    .map(([aisle, aisleItems]) => ({ aisle, items: aisleItems }))
    .sort((left, right) => getAisleIndex(left.aisle) - getAisleIndex(right.aisle));
}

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
