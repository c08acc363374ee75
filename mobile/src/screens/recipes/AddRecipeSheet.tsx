import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { SheetScreen } from "../../components/SheetScreen";
import type { ScreenProps } from "../../navigation/screenRegistry";

const SHEET_HEIGHT = 450;

export function AddRecipeSheet({ navigation }: ScreenProps<"AddRecipe">) {
  return (
    <SheetScreen title="Add a recipe" height={SHEET_HEIGHT}>
      <ListCard>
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
      </ListCard>
    </SheetScreen>
  );
}
