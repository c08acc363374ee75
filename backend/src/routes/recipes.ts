import { ideaRequestSchema, recipeImportSchema } from "@wrenhouse/domain";
import { importRecipe } from "../services/meals/importRecipe";
import { recipeRules } from "../services/meals/recipeRules";
import { replayIdeas, suggestIdeas } from "../services/meals/suggestIdeas";
import { defineCollectionRoutes } from "./collectionRoutes";
import { createDisconnectSignal } from "./disconnectSignal";
import { replayDrafts } from "./drafts";
import { defineRoute } from "./route";

export const recipeEndpoints = [
  ...defineCollectionRoutes(recipeRules),
  defineRoute({
    method: "post",
    path: "/recipes/import",
    access: "adult",
    bodySchema: recipeImportSchema,
    handle: async (caller, { body }) => ({ drafts: await importRecipe(caller, body.url) }),
    replay: replayDrafts,
  }),
  defineRoute({
    method: "post",
    path: "/recipes/ideas",
    access: "adult",
    bodySchema: ideaRequestSchema,
    handle: (caller, { body, response }) => suggestIdeas(caller, body, createDisconnectSignal(response)),
    replay: (caller, draftIds, { body }) => replayIdeas(caller, body, draftIds),
  }),
];
