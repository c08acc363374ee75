// Each week's plan, and each phone that was offline, stores its own item. The shopper sees their sum.
import pluralize from "pluralize";
import { compareStrings, groupBy } from "../../records";
import { addDays, type Day } from "../../time";
import { isMeasureUnit } from "../ingredients/units";
import { WEEK_DAY_COUNT } from "../mealSlot";
import { AISLES, findAisle, type AisleCorrection } from "./aisles";
import { sumQuantities } from "./requirements";
import { getMergeKey, isOpenItem, type ShoppingItem } from "./shoppingItem";

/** Takes the place of an aisle for what was planned for a week that is over. */
export const EARLIER_WEEKS_TITLE = "Left from earlier weeks";

/** One row of the list. It has the `id` of its first part, and the `qty` and `fromRecipeIds` of all. */
export interface MergedItem extends ShoppingItem {
  parts: [ShoppingItem, ...ShoppingItem[]];
}

export interface AisleGroup {
  aisle: string;
  items: MergedItem[];
}

/** Rounds a planned count up, because onions and cans are sold whole. Weights and volumes stay exact. */
export function getPurchaseQty({ qty, unit, plan }: ShoppingItem): number | null {
  const isCount = unit === null || !isMeasureUnit(unit);
  return plan && isCount && qty !== null ? Math.ceil(qty) : qty;
}

function compareUnplannedFirst(left: ShoppingItem, right: ShoppingItem): number {
  return Number(left.plan !== null) - Number(right.plan !== null) || compareStrings(left.id, right.id);
}

function compareByName(left: ShoppingItem, right: ShoppingItem): number {
  return (
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase()) || compareStrings(left.id, right.id)
  );
}

function mergeParts(parts: MergedItem["parts"]): MergedItem {
  const [firstPart] = parts;
  const qty = sumQuantities(parts.map(getPurchaseQty));
  const becomesPlural = firstPart.unit === null && getPurchaseQty(firstPart) === 1 && qty !== 1;
  return {
    ...firstPart,
    name: becomesPlural ? pluralize.plural(firstPart.name) : firstPart.name,
    qty,
    fromRecipeIds: [...new Set(parts.flatMap((part) => part.fromRecipeIds))],
    parts,
  };
}

/** Sums the items that share a name and a unit, and sorts the result by name. */
export function mergeShoppingItems(items: readonly ShoppingItem[]): MergedItem[] {
  return [...groupBy([...items].sort(compareUnplannedFirst), getMergeKey).values()]
    .map(mergeParts)
    .sort(compareByName);
}

const getAisleIndex = (aisle: string) => (AISLES.includes(aisle) ? AISLES.indexOf(aisle) : AISLES.length);

/** Items of weeks that are over form a last group, so that meals already eaten do not inflate the amounts. */
export function groupOpenItemsByAisle(
  items: readonly ShoppingItem[],
  corrections: readonly AisleCorrection[],
  today: Day,
): AisleGroup[] {
  const isFromEarlierWeek = ({ plan }: ShoppingItem) =>
    plan !== null && addDays(plan.weekStart, WEEK_DAY_COUNT) <= today;
  const openItems = items.filter(isOpenItem);
  const currentItems = mergeShoppingItems(openItems.filter((item) => !isFromEarlierWeek(item)));
  const earlierItems = mergeShoppingItems(openItems.filter(isFromEarlierWeek));

  const groups = [...groupBy(currentItems, (item) => item.aisle ?? findAisle(item, corrections))]
    .map(([aisle, aisleItems]) => ({ aisle, items: aisleItems }))
    .sort((left, right) => getAisleIndex(left.aisle) - getAisleIndex(right.aisle));
  return earlierItems.length > 0 ? [...groups, { aisle: EARLIER_WEEKS_TITLE, items: earlierItems }] : groups;
}
