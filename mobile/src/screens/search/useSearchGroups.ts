import {
  addDays,
  compareByCreation,
  compareStrings,
  createDayRange,
  eventCollection,
  formatCount,
  formatTimeSpan,
  getDayStart,
  getSeriesId,
  isTaskOutstanding,
  joinDetails,
  listOccurrences,
  noteCollection,
  omitPastInstances,
  recipeCollection,
  reminderCollection,
  taskCollection,
} from "@wrenhouse/domain";
import type { CalendarEvent, Day, Task } from "@wrenhouse/domain";
import type { IconName } from "@wrenhouse/ui";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { useScheduledReminders } from "../../hooks/useReminders";
import { describeReminder } from "../reminders/describeReminder";
import { describeTaskState } from "../tasks/describeTask";
import { searchEvents, searchNotes, searchRecipes, searchReminders, searchTasks } from "./recordSearches";

export const MAX_HITS_PER_GROUP = 10;
/** How far before and after today a series is expanded to find its nearest occurrence. */
const SERIES_WINDOW_DAYS = 366;

interface SearchGroup {
  title: string;
  icon: IconName;
  collectionName: string;
  hits: { id: string; title: string; detail: string; originalDay?: Day | null }[];
}

/** Returns upcoming matches and then past ones, each nearest first, with one occurrence for each series. */
function findOccurrences(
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

function compareOpenFirst(left: Task, right: Task): number {
  return Number(isTaskOutstanding(right)) - Number(isTaskOutstanding(left)) || compareByCreation(right, left);
}

function takeHits<R>(records: R[], toHit: (record: R) => SearchGroup["hits"][number]): SearchGroup["hits"] {
  return records.slice(0, MAX_HITS_PER_GROUP).map(toHit);
}

/** Searches the cache, so it works offline and finds only what this member may see. */
export function useSearchGroups(query: string): SearchGroup[] {
  const household = useHousehold();
  const { family, members } = household;
  const today = useToday();
  const events = useRecords(eventCollection);
  const tasks = useRecords(taskCollection);
  const reminders = useScheduledReminders();
  const notes = useRecords(noteCollection);
  const recipes = useRecords(recipeCollection);
  if (query.trim() === "") return [];

  const groups: SearchGroup[] = [
    {
      title: "Events",
      icon: "calendar",
      collectionName: eventCollection.name,
      hits: takeHits(findOccurrences(events, query, today, family.timeZone), (event) => ({
        ...event,
        detail: formatTimeSpan(event, today, family),
      })),
    },
    {
      title: "Tasks",
      icon: "checkbox",
      collectionName: taskCollection.name,
      hits: takeHits(omitPastInstances(searchTasks(tasks, query)).sort(compareOpenFirst), (task) => ({
        ...task,
        detail: joinDetails(
          members.find(({ id }) => id === task.assigneeId)?.displayName,
          describeTaskState(task, { ...household, today }),
        ),
      })),
    },
    {
      title: "Reminders",
      icon: "notifications",
      collectionName: reminderCollection.name,
      hits: takeHits(searchReminders(reminders, query), (reminder) => ({
        ...reminder,
        detail: describeReminder(reminder, reminder.dueAt, today, family),
      })),
    },
    {
      title: "Memory",
      icon: "bookmark",
      collectionName: noteCollection.name,
      hits: takeHits(searchNotes(notes, query), ({ id, text, tags }) => ({
        id,
        title: text,
        detail: joinDetails(...tags),
      })),
    },
    {
      title: "Recipes",
      icon: "restaurant",
      collectionName: recipeCollection.name,
      hits: takeHits(searchRecipes(recipes, query), (recipe) => ({
        ...recipe,
        detail: formatCount(recipe.ingredients.length, "ingredient"),
      })),
    },
  ];
  return groups.filter((group) => group.hits.length > 0);
}
