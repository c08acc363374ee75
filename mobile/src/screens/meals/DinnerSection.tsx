import { useNavigation } from "@react-navigation/native";
import { Icon } from "@wrenhouse/ui";
import { ListCard, ListRow } from "../../components/ListCard";
import { Section } from "../../components/Section";
import { useToday } from "../../hooks/useNow";
import { usePlannedMeal } from "./useMealPlan";

/** Tonight's dinner, or nothing if none is planned. */
export function DinnerSection() {
  const navigation = useNavigation();
  const dinner = usePlannedMeal({ date: useToday(), meal: "dinner" });
  if (!dinner) return null;

  const openDinner = () =>
    dinner.recipe
      ? navigation.navigate("RecipeDetail", { recipeId: dinner.recipe.id, servings: dinner.slot.servings })
      : navigation.navigate("Tabs", { screen: "Meals" });

  return (
    <Section title="Dinner">
      <ListCard>
        <ListRow title={dinner.title} leading={<Icon name="restaurant-outline" />} onPress={openDinner} />
      </ListCard>
    </Section>
  );
}
