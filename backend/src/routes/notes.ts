import { noteRules } from "../services/notes/noteRules";
import { defineCollectionRoutes } from "./collectionRoutes";

export const noteEndpoints = defineCollectionRoutes(noteRules);
