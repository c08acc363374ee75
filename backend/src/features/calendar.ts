import { eventEndpoints } from "../routes/events";
import { familyFeedEndpoints } from "../routes/familyFeed";
import { eventRulesWithDrafts } from "../services/calendar/eventDrafts";
import type { Feature } from "./feature";

export const calendarFeature: Feature = {
  collections: [eventRulesWithDrafts],
  routes: [...eventEndpoints, ...familyFeedEndpoints],
};
