import { recipeRules } from "../services/meals/recipeRules";
import { defineCollectionRoutes } from "./collectionRoutes";

export const recipeEndpoints = defineCollectionRoutes(recipeRules);
