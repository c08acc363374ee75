import { eventEndpoints } from "../routes/events";
import { eventRules } from "../services/calendar/eventRules";
import type { Feature } from "./feature";

export const calendarFeature: Feature = { collections: [eventRules], routes: eventEndpoints };
