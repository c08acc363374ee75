import { useNavigation } from "@react-navigation/native";
import { getThumbnailPath, type Recipe } from "@wrenhouse/domain";
import { RADIUS, type IconName } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListCard";
import { StoredImage } from "../../components/StoredImage";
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
      leading={
        recipe.photoPath === null ? (
          <IconTile icon={ORIGIN_ICONS[recipe.origin]} />
        ) : (
          <StoredImage path={getThumbnailPath(recipe.photoPath)} label="Photo" style={styles.thumbnail} />
        )
      }
      trailing={trailing}
      onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40, height: 40, borderRadius: RADIUS.control } });
