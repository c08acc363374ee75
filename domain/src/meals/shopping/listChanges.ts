// The server applies these changes, and a phone shows the same ones until the server's result arrives.
import { deriveUuid, diffRecords, groupBy, NEVER_EDITED, type RecordChanges } from "../../records";
import { addDays, countDaysBetween, toInstant, type Day } from "../../time";
import { WEEK_DAY_COUNT } from "../mealSlot";
import { findAisle, type AisleCorrection } from "./aisles";
import { sumQuantities, type Requirement } from "./requirements";
import { isOpenItem, shoppingItemCollection, type PlanLink, type ShoppingItem } from "./shoppingItem";

export type ListChanges = RecordChanges<ShoppingItem>;

interface WeekContext {
  familyId: string;
  weekStart: Day;
  today: Day;
  nowMs: number;
  corrections: readonly AisleCorrection[];
}

type PlannedItem = ShoppingItem & { plan: PlanLink };

const isPlannedItem = (item: ShoppingItem): item is PlannedItem => item.plan !== null;

/** Weeks that share most of their days are one week, as after the family changes the day on which weeks start. */
function isSameWeek(left: Day, right: Day): boolean {
  return Math.abs(countDaysBetween(left, right)) < WEEK_DAY_COUNT / 2;
}

function deriveUnusedId({ familyId, plan }: Omit<PlannedItem, "id">, usedItems: ShoppingItem[]): string {
  for (let index = 0; ; index++) {
    const id = deriveUuid(familyId, "shopping-item", plan.weekStart, plan.mergeKey, String(index));
    if (!usedItems.some((item) => item.id === id)) return id;
  }
}

/** Returns the bought items of `group`, and one open item for what they leave of `total`. */
function coverTotal(group: PlannedItem[], total: Omit<PlannedItem, "id">): PlannedItem[] {
  const boughtItems = group.filter((item) => !isOpenItem(item));
  const shortfall = total.qty && sumQuantities([total.qty, ...boughtItems.map(({ qty }) => qty && -qty)]);
  // An amount that the shopper rewrote in another unit cannot be compared, so it counts as enough.
  const isCovered = boughtItems.some((item) => (shortfall ?? 0) <= 0 || item.unit !== total.unit);
  if (isCovered) return boughtItems;
  const openItem = group.find(isOpenItem) ?? { ...total, id: deriveUnusedId(total, group) };
  return [...boughtItems, { ...openItem, qty: shortfall, unit: total.unit }];
}

function applyRequirement(
  group: PlannedItem[],
  requirement: Requirement,
  context: WeekContext,
): PlannedItem[] {
  const { mergeKey, fromRecipeIds, ...amount } = requirement;
  const plan = { weekStart: context.weekStart, mergeKey, totalQty: amount.qty };
  const linkedGroup = group.map((item) => ({ ...item, plan, fromRecipeIds }));
  // While the plan needs the same total, amounts that someone edited by hand stand.
  if (group.some((item) => item.plan.totalQty === amount.qty)) return linkedGroup;
  return coverTotal(linkedGroup, {
    ...amount,
    familyId: context.familyId,
    createdAt: toInstant(context.nowMs),
    editedAt: NEVER_EDITED,
    aisle: findAisle(amount, context.corrections),
    checked: false,
    cleared: false,
    fromRecipeIds,
    plan,
  });
}

/** Sets one week's items to `requirements`, and drops what was bought for earlier weeks that are over. */
export function computeWeekChanges(
  items: readonly ShoppingItem[],
  requirements: Requirement[],
  context: WeekContext,
): ListChanges {
  const { weekStart, today } = context;
  const plannedItems = items.filter(isPlannedItem);
  const weekItems = plannedItems.filter(({ plan }) => isSameWeek(plan.weekStart, weekStart));
  const expiredItems = plannedItems.filter((item) => {
    const weekEnd = addDays(item.plan.weekStart, WEEK_DAY_COUNT);
    return !isOpenItem(item) && weekEnd <= today && weekEnd <= weekStart;
  });

  const groups = groupBy(weekItems, ({ plan }) => plan.mergeKey);
  const requiredItems = requirements.flatMap((requirement) =>
    applyRequirement(groups.get(requirement.mergeKey) ?? [], requirement, context),
  );
  const requiredKeys = new Set(requirements.map(({ mergeKey }) => mergeKey));
  const surplusItems = weekItems
    .filter((item) => !isOpenItem(item) && !requiredKeys.has(item.plan.mergeKey))
    .map((item) => ({ ...item, plan: { ...item.plan, totalQty: 0 } }));
  return diffRecords(
    shoppingItemCollection,
    [...weekItems, ...expiredItems],
    [...requiredItems, ...surplusItems],
  );
}

/**
 * Keeps an ingredient's total when one of its items is ticked or unticked. A tick carries the amount that the shopper
 * saw, so a larger total leaves an open item for the rest, and unticking joins the two again.
 */
export function computeTickChanges(
  items: readonly ShoppingItem[],
  before: ShoppingItem,
  after: ShoppingItem,
): ListChanges {
  if (!isPlannedItem(after)) return { created: [], updated: [], deleted: [] };
  const otherItems = items
    .filter(isPlannedItem)
    .filter(
      ({ id, unit, plan }) => id !== after.id && unit === after.unit && plan.mergeKey === after.plan.mergeKey,
    )
    .filter(({ plan }) => plan.weekStart === after.plan.weekStart);
  const qty = sumQuantities([before, ...otherItems].map((item) => item.qty));
  const group = [after, ...otherItems];
  return diffRecords(
    shoppingItemCollection,
    group,
    coverTotal(group, { ...after, qty, checked: false, cleared: false }),
  );
}
