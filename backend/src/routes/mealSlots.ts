import { EMPTY_DISH } from "@wrenhouse/domain";
import { mealSlotRules } from "../services/meals/mealSlotRules";
import { editRecord } from "../services/records/recordCommands";
import { defineCreateRoute, defineEditRoute, definePullRoute } from "./collectionRoutes";
import { defineCommand } from "./route";

export const mealSlotEndpoints = [
  definePullRoute(mealSlotRules),
  defineCreateRoute(mealSlotRules),
  defineEditRoute(mealSlotRules),
  defineCommand({
    method: "delete",
    path: "/meal-slots/:id",
    access: "adult",
    rules: mealSlotRules,
    // A tombstone on the derived id would block that day's meal for good, so the slot is emptied instead.
    execute: (caller, { id }) => void editRecord(caller, mealSlotRules, id, EMPTY_DISH),
  }),
];
