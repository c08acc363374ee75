import { Screen } from "../../components/Screen";

export function CalendarScreen() {
  return (
    <Screen title="Calendar" isTab>
      {null}
    </Screen>
  );
}
