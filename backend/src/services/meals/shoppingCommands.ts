import {
  addDays,
  computeRequirements,
  computeWeekChanges,
  getDayAt,
  WEEK_DAY_COUNT,
  type Day,
} from "@wrenhouse/domain";
import type { Caller } from "../../context";
import {
  aisleCorrectionTable,
  listMealSlotsBetween,
  recipeTable,
  shoppingItemTable,
} from "../../models/meals";
import { deleteRecord, editRecord, isDeleted } from "../records/recordCommands";
import { getRecord } from "../records/recordQueries";
import { applyListChanges, shoppingItemRules } from "./shoppingItemRules";

/**
 * Sets the list's amounts for the seven days from `weekStart`, without the meals dated before `skipBefore`. It never
 * adds to the amounts, so it is safe to repeat.
 */
export function makeListFromWeek(caller: Caller, weekStart: Day, skipBefore = weekStart): void {
  const { database, family, clock } = caller;
  const nowMs = clock.now();
  database.transaction(() => {
    const slots = listMealSlotsBetween(database, family.id, weekStart, addDays(weekStart, WEEK_DAY_COUNT));
    const requirements = computeRequirements(
      slots.filter(({ date }) => date >= skipBefore),
      (id) => recipeTable.find(database, family.id, id),
    );
    const changes = computeWeekChanges(shoppingItemTable.list(database, family.id), requirements, {
      familyId: family.id,
      weekStart,
      today: getDayAt(nowMs, family.timeZone),
      nowMs,
      corrections: aisleCorrectionTable.list(database, family.id),
    });
    applyListChanges(caller, changes);
  });
}

/** Takes items off the list. A planned item is only hidden, so that it still counts for its week. */
export function clearItems(caller: Caller, ids: string[]): void {
  caller.database.transaction(() => {
    for (const id of ids) {
      if (isDeleted(caller, shoppingItemRules.collection, id)) continue;
      if (getRecord(caller, shoppingItemRules, id).plan)
        editRecord(caller, shoppingItemRules, id, { cleared: true });
      else deleteRecord(caller, shoppingItemRules, id);
    }
  });
}
