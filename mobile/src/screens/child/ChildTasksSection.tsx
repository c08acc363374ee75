import { isTaskFinished, listChildTasksForToday, taskCollection, type Task } from "@wrenhouse/domain";
import { useState } from "react";
import { LoadingView } from "../../components/EmptyView";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { Notice } from "../../components/Notice";
import { Section } from "../../components/Section";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { useTaskActions } from "../../hooks/useTaskActions";
import { ChildTaskRow } from "./ChildTaskRow";
import { StarBurst } from "./StarBurst";

export function ChildTasksSection() {
  const { haptics } = useDevice();
  const { completeTask } = useTaskActions();
  const { timeZone } = useHousehold().family;
  const tasks = listChildTasksForToday(useRecords(taskCollection), useToday(), timeZone);
  const isLoaded = useIsLoaded(taskCollection);
  const [completionCount, setCompletionCount] = useState(0);
  if (!isLoaded) return <LoadingView />;

  async function completeWithCelebration(task: Task) {
    await completeTask(task);
    haptics.playSuccess();
    setCompletionCount((count) => count + 1);
  }

  return (
    <Section title="My jobs">
      <ListCard>
        {tasks.map((task) => (
          <ChildTaskRow key={task.id} task={task} onComplete={() => completeWithCelebration(task)} />
        ))}
        {tasks.length === 0 && (
          <ListRow
            title="No jobs today"
            detail="Enjoy your day!"
            leading={<IconTile icon="happy" tone="success" />}
          />
        )}
      </ListCard>
      {tasks.length > 0 && tasks.every(isTaskFinished) && (
        <Notice tone="success" icon="trophy" message="That's everything for today. Well done!" />
      )}
      {completionCount > 0 && <StarBurst key={completionCount} />}
    </Section>
  );
}
