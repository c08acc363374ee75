import { daySchema, idSchema } from "@wrenhouse/domain";
import { z } from "zod";
import { aisleCorrectionRules } from "../services/meals/aisleCorrections";
import { clearItems, makeListFromWeek } from "../services/meals/shoppingCommands";
import { shoppingItemRules } from "../services/meals/shoppingItemRules";
import { defineCollectionRoutes, definePullRoute } from "./collectionRoutes";
import { defineCommand } from "./route";

export const shoppingItemEndpoints = [
  ...defineCollectionRoutes(shoppingItemRules),
  definePullRoute(aisleCorrectionRules),
  defineCommand({
    method: "post",
    path: "/shopping-items/from-week",
    access: "adult",
    bodySchema: z.object({ start: daySchema, skipBefore: daySchema.optional() }),
    rules: shoppingItemRules,
    execute: (caller, { body }) => makeListFromWeek(caller, body.start, body.skipBefore),
  }),
  defineCommand({
    method: "post",
    path: "/shopping-items/clear",
    access: "adult",
    bodySchema: z.object({ ids: z.array(idSchema) }),
    rules: shoppingItemRules,
    execute: (caller, { body }) => clearItems(caller, body.ids),
  }),
];
