import type { Day } from "@wrenhouse/domain";
import { DeleteSeriesSheet } from "../screens/calendar/DeleteSeriesSheet";
import { EventDetailScreen } from "../screens/calendar/EventDetailScreen";
import { EventEditorScreen } from "../screens/calendar/EventEditorScreen";
import { FamilyFeedScreen } from "../screens/calendar/feed/FamilyFeedScreen";
import type { OccurrenceParams } from "../screens/calendar/useOccurrences";
import type { ScreenRegistry } from "./screenRegistry";

export type CalendarRouteParams = {
  EventDetail: OccurrenceParams;
  /** Without `eventId`, adds an event at `start` (a day or an instant), or at a suggested time on `day`. */
  EventEditor: Partial<OccurrenceParams> & { day?: Day; start?: string; memberIds?: string[] };
  DeleteSeries: OccurrenceParams;
  FamilyFeed: undefined;
};

export const calendarScreens: ScreenRegistry<CalendarRouteParams> = {
  EventDetail: { getComponent: () => EventDetailScreen },
  EventEditor: { getComponent: () => EventEditorScreen, isAdultsOnly: true },
  DeleteSeries: { getComponent: () => DeleteSeriesSheet, isSheet: true, isAdultsOnly: true },
  FamilyFeed: { getComponent: () => FamilyFeedScreen, isAdultsOnly: true },
};
