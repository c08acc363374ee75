import {
  aisleCorrectionCollection,
  computeRequirements,
  computeTickChanges,
  computeWeekChanges,
  getDayAt,
  getMergeKey,
  isOpenItem,
  listWeekSlots,
  mealSlotCollection,
  recipeCollection,
  shoppingItemCollection,
  sumQuantities,
} from "@wrenhouse/domain";
import type { Day, ListChanges, NamedAmount, ShoppingItem } from "@wrenhouse/domain";
import { showUndoToast } from "../../components/toasts";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import {
  buildCreateEffect,
  buildDeleteEffect,
  buildUpdateEffect,
  type Effect,
} from "../../offline/outboxEntry";

function buildListEffects({ created, updated, removed }: ListChanges): Effect[] {
  return [
    ...removed.map((item) => buildDeleteEffect(shoppingItemCollection, item.id)),
    ...updated.map(({ item, changes }) => buildUpdateEffect(shoppingItemCollection, item.id, changes)),
    ...created.map((item) => buildCreateEffect(shoppingItemCollection, item)),
  ];
}

export function useShoppingActions() {
  const { writer, views, connection } = useSyncEngine();
  const { family } = useHousehold();
  const { haptics } = useDevice();
  const listItems = () => views.getView(shoppingItemCollection).records;

  async function makeListFromWeek(weekStart: Day): Promise<void> {
    const nowMs = connection.getServerTime();
    const slots = listWeekSlots(views.getView(mealSlotCollection).records, weekStart);
    const requirements = computeRequirements(slots, (id) =>
      views.getView(recipeCollection).recordsById.get(id),
    );
    const changes = computeWeekChanges(listItems(), requirements, {
      familyId: family.id,
      weekStart,
      today: getDayAt(nowMs, family.timeZone),
      nowMs,
      corrections: views.getView(aisleCorrectionCollection).records,
    });
    await writer.enqueueCommand({
      method: "POST",
      path: "/shopping-items/from-week",
      body: { start: weekStart },
      label: "Make the shopping list",
      effects: buildListEffects(changes),
    });
  }

  /** Adds to an open item of the same name and unit, unless the plan sets that item's amount. */
  async function addItem(amount: NamedAmount): Promise<void> {
    const mergeKey = getMergeKey(amount);
    const existingItem = listItems().find(
      (item) => !item.plan && isOpenItem(item) && getMergeKey(item) === mergeKey,
    );
    if (existingItem) {
      await writer.editRecord(shoppingItemCollection, existingItem.id, {
        qty: sumQuantities([existingItem.qty, amount.qty]),
      });
    } else {
      await writer.createRecord(shoppingItemCollection, amount);
    }
  }

  async function toggleTick(item: ShoppingItem): Promise<void> {
    haptics.playTick();
    // The amount goes with the tick, because another phone may have made the list again in the meantime.
    const changes =
      item.plan && !item.checked ? { checked: true, qty: item.qty } : { checked: !item.checked };
    await writer.enqueueCommand({
      method: "PATCH",
      path: `/shopping-items/${item.id}`,
      body: changes,
      label: `${changes.checked ? "Tick" : "Untick"} ${item.name}`,
      effects: [
        buildUpdateEffect(shoppingItemCollection, item.id, changes),
        ...buildListEffects(computeTickChanges(listItems(), item, { ...item, ...changes })),
      ],
    });
  }

  async function clearItems(items: ShoppingItem[], toastMessage: string): Promise<void> {
    const undoClear = await writer.enqueueUndoableCommand({
      method: "POST",
      path: "/shopping-items/clear",
      body: { ids: items.map((item) => item.id) },
      label: "Take items off the shopping list",
      effects: items.map(({ id, plan }) =>
        plan
          ? buildUpdateEffect(shoppingItemCollection, id, { cleared: true })
          : buildDeleteEffect(shoppingItemCollection, id),
      ),
    });
    showUndoToast(toastMessage, undoClear);
  }

  return { makeListFromWeek, addItem, toggleTick, clearItems };
}
