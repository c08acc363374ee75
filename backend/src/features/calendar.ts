import { eventEndpoints } from "../routes/events";
import { familyFeedEndpoints } from "../routes/familyFeed";
import { eventRules } from "../services/calendar/eventRules";
import type { Feature } from "./feature";

export const calendarFeature: Feature = {
  collections: [eventRules],
  routes: [...eventEndpoints, ...familyFeedEndpoints],
};
