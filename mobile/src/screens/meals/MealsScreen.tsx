import { Screen } from "../../components/Screen";

export function MealsScreen() {
  return (
    <Screen title="Meals" isTab>
      {null}
    </Screen>
  );
}
