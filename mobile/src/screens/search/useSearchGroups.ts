import {
  compareByCreation,
  eventCollection,
  formatCount,
  formatTimeSpan,
  isTaskOutstanding,
  joinDetails,
  noteCollection,
  omitPastInstances,
  recipeCollection,
  reminderCollection,
  searchOccurrences,
  searchRecipes,
  taskCollection,
} from "@wrenhouse/domain";
import type { Day, Task } from "@wrenhouse/domain";
import type { IconName } from "@wrenhouse/ui";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { useScheduledReminders } from "../../hooks/useReminders";
import { describeReminder } from "../reminders/describeReminder";
import { describeTaskState } from "../tasks/describeTask";
import { searchNotes, searchReminders, searchTasks } from "./recordSearches";

export const MAX_HITS_PER_GROUP = 10;

interface SearchGroup {
  title: string;
  icon: IconName;
  collectionName: string;
  hits: { id: string; title: string; detail: string; originalDay?: Day | null }[];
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
      hits: takeHits(searchOccurrences(events, query, today, family.timeZone), (event) => ({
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
