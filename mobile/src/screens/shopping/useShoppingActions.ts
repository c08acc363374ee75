import {
  aisleCorrectionCollection,
  computeRequirements,
  computeTickChanges,
  computeWeekChanges,
  diffFields,
  getDayAt,
  getMergeKey,
  getPurchaseQty,
  isOpenItem,
  listWeekSlots,
  mealSlotCollection,
  recipeCollection,
  shoppingItemCollection,
  sumQuantities,
} from "@wrenhouse/domain";
import type { Day, MergedItem, NamedAmount, ShoppingItem } from "@wrenhouse/domain";
import { showUndoToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import { buildDeleteEffect, buildEffects, buildUpdateEffect } from "../../offline/outboxEntry";
import type { ShoppingItemFields } from "./ShoppingItemForm";

function buildClearCommand(items: ShoppingItem[]) {
  return {
    method: "POST" as const,
    path: "/shopping-items/clear",
    body: { ids: items.map((item) => item.id) },
    label: "Take items off the shopping list",
    effects: items.map(({ id, plan }) =>
      plan
        ? buildUpdateEffect(shoppingItemCollection, id, { cleared: true })
        : buildDeleteEffect(shoppingItemCollection, id),
    ),
  };
}

export function useShoppingActions() {
  const { writer, views, connection } = useSyncEngine();
  const { family } = useHousehold();
  const { haptics } = useDevice();
  const listItems = () => views.getView(shoppingItemCollection).records;

  async function makeListFromWeek(weekStart: Day, skipBefore: Day): Promise<void> {
    const nowMs = connection.getServerTime();
    const slots = listWeekSlots(views.getView(mealSlotCollection).records, weekStart);
    const requirements = computeRequirements(
      slots.filter(({ date }) => date >= skipBefore),
      (id) => views.getView(recipeCollection).recordsById.get(id),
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
      body: { start: weekStart, skipBefore },
      label: "Make the shopping list",
      effects: buildEffects(shoppingItemCollection, changes),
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

  async function setChecked(item: ShoppingItem, checked: boolean): Promise<void> {
    // The amount goes with the tick, because another phone may have made the list again in the meantime.
    const changes = item.plan && checked ? { checked, qty: getPurchaseQty(item) } : { checked };
    await writer.enqueueCommand({
      method: "PATCH",
      path: `/shopping-items/${item.id}`,
      body: changes,
      label: `${checked ? "Check off" : "Uncheck"} ${item.name}`,
      effects: [
        buildUpdateEffect(shoppingItemCollection, item.id, changes),
        ...buildEffects(
          shoppingItemCollection,
          computeTickChanges(listItems(), item, { ...item, ...changes }),
        ),
      ],
    });
  }

  async function toggleTick({ parts, checked }: MergedItem): Promise<void> {
    haptics.playTick();
    for (const part of parts) await setChecked(part, !checked);
  }

  /** A new amount is the row's total, so the first part takes all of it and the others leave the list. */
  async function editItem(item: MergedItem, fields: ShoppingItemFields): Promise<void> {
    const { name, qty, unit } = fields;
    const changes = diffFields(shoppingItemCollection, item, fields);
    if (qty === item.qty && unit === item.unit) {
      for (const { id } of item.parts) await writer.editRecord(shoppingItemCollection, id, changes);
      return;
    }
    const [firstPart, ...otherParts] = item.parts;
    // The name goes too, because the row can show the plural of its first part's.
    await writer.editRecord(shoppingItemCollection, firstPart.id, { ...changes, name, qty, unit });
    if (otherParts.length > 0) await writer.enqueueCommand(buildClearCommand(otherParts));
  }

  async function clearItems(items: MergedItem[], toastMessage: string): Promise<void> {
    const command = buildClearCommand(items.flatMap((item) => item.parts));
    showUndoToast(toastMessage, await writer.enqueueUndoableCommand(command));
  }

  return { makeListFromWeek, addItem, toggleTick, editItem, clearItems };
}
