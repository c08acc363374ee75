import { Screen } from "../../components/Screen";

export function TasksScreen() {
  return (
    <Screen title="Tasks" isTab>
      {null}
    </Screen>
  );
}
