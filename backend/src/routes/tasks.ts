import { choreRules } from "../services/chores/choreRules";
import { defineCollectionRoutes } from "./collectionRoutes";

export const taskEndpoints = defineCollectionRoutes(choreRules);
