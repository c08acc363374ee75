import { useNavigation } from "@react-navigation/native";
import type { Recipe } from "@wrenhouse/domain";
import type { IconName } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListCard";
import { describeRecipe } from "./describeRecipe";

const ORIGIN_ICONS: Record<Recipe["origin"], IconName> = {
  manual: "restaurant",
  photo: "camera",
  url: "globe-outline",
  ai: "sparkles",
};

export function RecipeRow({ recipe, trailing }: { recipe: Recipe; trailing?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={recipe.title}
      detail={describeRecipe(recipe)}
      leading={<IconTile icon={ORIGIN_ICONS[recipe.origin]} />}
      trailing={trailing}
      onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
    />
  );
}
