import { reminderRules } from "../services/reminders/reminderRules";
import { defineCollectionRoutes } from "./collectionRoutes";

export const reminderEndpoints = defineCollectionRoutes(reminderRules);
