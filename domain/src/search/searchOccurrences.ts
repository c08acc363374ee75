import { createDayRange, getSeriesId, listOccurrences, type CalendarEvent } from "../calendar";
import { compareStrings } from "../records";
import { addDays, getDayStart, type Day } from "../time";
import { createRecordSearch } from "./textMatcher";

/** How far before and after today a series is expanded to find its nearest occurrence. */
const SERIES_WINDOW_DAYS = 366;

const searchEvents = createRecordSearch((event: CalendarEvent) => [event.title, event.location, event.notes]);

/** Returns upcoming matches and then past ones, each nearest first, with one occurrence for each series. */
export function searchOccurrences(
  events: readonly CalendarEvent[],
  query: string,
  today: Day,
  timeZone: string,
): CalendarEvent[] {
  const matches = searchEvents(events, query);
  const seriesIds = new Set(matches.map(getSeriesId));
  const seriesEvents = events.filter(
    (event) => getSeriesId(event) !== null && seriesIds.has(getSeriesId(event)),
  );
  const range = createDayRange(addDays(today, -SERIES_WINDOW_DAYS), 2 * SERIES_WINDOW_DAYS);
  const candidates = [
    ...matches.filter((event) => getSeriesId(event) === null),
    ...searchEvents(listOccurrences(seriesEvents, range, timeZone), query),
  ];
  candidates.sort((left, right) => compareStrings(left.start, right.start));

  const todayStart = getDayStart(today, timeZone);
  const isPast = ({ end, allDay }: CalendarEvent) => end <= (allDay ? today : todayStart);
  const nearestBySeries = new Map<string, CalendarEvent>();
  for (const event of [
    ...candidates.filter((candidate) => !isPast(candidate)),
    ...candidates.filter(isPast).reverse(),
  ]) {
    const key = getSeriesId(event) ?? event.id;
    if (!nearestBySeries.has(key)) nearestBySeries.set(key, event);
  }
  return [...nearestBySeries.values()];
}
