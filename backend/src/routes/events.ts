import { eventRules } from "../services/calendar/eventRules";
import { defineCollectionRoutes } from "./collectionRoutes";

export const eventEndpoints = defineCollectionRoutes(eventRules);
