import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { SheetScreen } from "../../components/SheetScreen";
import type { ScreenProps } from "../../routeParams";

export function AddRecipeSheet({ navigation }: ScreenProps<"AddRecipe">) {
  return (
    <SheetScreen title="Add a recipe" isFitted>
      <ListCard>
        <ListRow
          title="From a web page"
          detail="Paste a link to any recipe"
          leading={<IconTile icon="globe-outline" />}
          onPress={() => navigation.replace("RecipeImport")}
        />
        <ListRow
          title="From a photo"
          detail="A cookbook page or a recipe card"
          leading={<IconTile icon="camera" />}
          onPress={() => navigation.replace("Capture", { intent: "recipe" })}
        />
        <ListRow
          title="Paste the text"
          detail="From a message, a note or a page"
          leading={<IconTile icon="clipboard" />}
          onPress={() => navigation.replace("RecipeEditor", { isPasting: true })}
        />
        <ListRow
          title="Type it in"
          detail="One ingredient to a line"
          leading={<IconTile icon="create" />}
          onPress={() => navigation.replace("RecipeEditor", {})}
        />
        <ListRow
          title="Suggest ideas"
          detail="To suit your diet and pantry"
          leading={<IconTile icon="sparkles" />}
          onPress={() => navigation.replace("MealIdeas")}
        />
      </ListCard>
    </SheetScreen>
  );
}
