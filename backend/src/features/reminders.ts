import { reminderEndpoints } from "../routes/reminders";
import { reminderRules } from "../services/reminders/reminderRules";
import type { Feature } from "./feature";

export const remindersFeature: Feature = { collections: [reminderRules], routes: reminderEndpoints };
