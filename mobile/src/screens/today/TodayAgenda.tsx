import { useNavigation } from "@react-navigation/native";
import {
  createDayRange,
  eventCollection,
  isAdult,
  listTasksDueToday,
  reminderCollection,
  taskCollection,
  type ScheduledReminder,
  type Task,
} from "@wrenhouse/domain";
import { useDeferredValue, useMemo } from "react";
import { Button } from "../../controls/Button";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { ListCard, ListRow } from "../../components/ListCard";
import { Pane, Panes } from "../../components/Panes";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { useRemindersForToday } from "../../hooks/useReminders";
import { OccurrenceList } from "../calendar/occurrences/OccurrenceList";
import { useOccurrences } from "../calendar/occurrences/useOccurrences";
import { DinnerSection } from "../meals/DinnerSection";
import { usePlannedMeal } from "../meals/useMealPlan";
import { ReminderRow } from "../reminders/ReminderRow";
import { TaskRow } from "../tasks/TaskRow";

const MAX_TASK_ROWS = 12;
const FIRST_PAINT_OCCURRENCE_COUNT = 12;

function EmptyDay() {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <EmptyView
      icon="sunny"
      title="Nothing planned today"
      message="Tap the mic and say what's coming up, or add it by hand."
    >
      <Button
        label="Add event"
        icon="calendar-outline"
        variant="secondary"
        onPress={() => navigation.navigate("EventEditor", { day: today })}
      />
      <Button
        label="Add task"
        icon="checkbox-outline"
        variant="secondary"
        onPress={() => navigation.navigate("TaskEditor", { dueAt: today })}
      />
    </EmptyView>
  );
}

/** Children's chores come last, because a few a day for each child would push the rest out of view. */
function ToDoSection({
  tasks,
  reminders,
}: {
  tasks: readonly Task[];
  reminders: readonly ScheduledReminder[];
}) {
  const navigation = useNavigation();
  const { members } = useHousehold();
  const isChore = (task: Task) => members.some((member) => member.id === task.assigneeId && !isAdult(member));
  const adultTasks = tasks.filter((task) => !isChore(task)).slice(0, MAX_TASK_ROWS);
  const chores = tasks.filter(isChore).slice(0, MAX_TASK_ROWS - adultTasks.length);
  const renderTask = (task: Task) => <TaskRow key={task.id} task={task} hidesDay />;
  return (
    <Section title="To do">
      <ListCard>
        {adultTasks.map(renderTask)}
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        {chores.map(renderTask)}
        {tasks.length > MAX_TASK_ROWS && (
          <ListRow
            title={`${tasks.length - MAX_TASK_ROWS} more in Tasks`}
            onPress={() => navigation.navigate("Tabs", { screen: "Tasks" })}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function TodayAgenda() {
  const { timeZone } = useHousehold().family;
  const today = useToday();
  const isLoaded = useIsLoaded(eventCollection, taskCollection, reminderCollection);
  const occurrences = useOccurrences(createDayRange(today));
  // The rows below the first screenful are rendered after the first paint.
  const occurrenceLimit = useDeferredValue(Infinity, FIRST_PAINT_OCCURRENCE_COUNT);
  const allTasks = useRecords(taskCollection);
  const tasks = useMemo(() => listTasksDueToday(allTasks, today, timeZone), [allTasks, today, timeZone]);
  const reminders = useRemindersForToday();
  const hasThingsToDo = tasks.length + reminders.length > 0;
  const hasDinner = Boolean(usePlannedMeal({ date: today, meal: "dinner" }));

  if (occurrences.length === 0 && !hasThingsToDo) {
    return (
      <>
        {isLoaded ? <EmptyDay /> : <LoadingView />}
        <DinnerSection />
      </>
    );
  }
  return (
    <Panes>
      {occurrences.length > 0 && (
        <Pane>
          <Section title="Schedule">
            <OccurrenceList occurrences={occurrences.slice(0, occurrenceLimit)} day={today} />
          </Section>
        </Pane>
      )}
      {(hasThingsToDo || hasDinner) && (
        <Pane>
          {hasThingsToDo && <ToDoSection tasks={tasks} reminders={reminders} />}
          <DinnerSection />
        </Pane>
      )}
    </Panes>
  );
}
