import { shoppingItemRules } from "../services/meals/shoppingItemRules";
import { defineCollectionRoutes } from "./collectionRoutes";

export const shoppingItemEndpoints = defineCollectionRoutes(shoppingItemRules);
