import {
  EMPTY_DISH,
  filterRecipes,
  formatCount,
  MAX_TITLE_LENGTH,
  recipeCollection,
  type Dish,
} from "@wrenhouse/domain";
import { Icon, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Chip } from "../../controls/Chip";
import { EmptyView } from "../../components/EmptyView";
import { Column, Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { TextBox } from "../../components/TextBox";
import { useRecords } from "../../hooks/useRecords";

const COMMON_NOTES = ["Leftovers", "Eating out", "Takeout"];
const MAX_VISIBLE_RECIPE_COUNT = 30;

/** Picks one of the family's recipes, or takes what was typed as a note. */
export function DishPicker({ onPick, isInSheet }: { onPick: (dish: Dish) => unknown; isInSheet?: boolean }) {
  const [query, setQuery] = useState("");
  const recipes = filterRecipes(useRecords(recipeCollection), query);
  const typedNote = query.trim();
  const pickNote = (note: string) => onPick({ ...EMPTY_DISH, note });

  return (
    <Column gap="md">
      <TextBox
        label="Recipe or note"
        placeholder="Search recipes, or type a note"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_TITLE_LENGTH}
        isInSheet={isInSheet}
      />
      <Row isWrapping>
        {typedNote === "" ? (
          COMMON_NOTES.map((note) => (
            <Chip key={note} role="button" label={note} onPress={() => pickNote(note)} />
          ))
        ) : (
          <Chip
            role="button"
            label={`Add note “${typedNote}”`}
            leading={<Icon name="add" size={18} />}
            onPress={() => pickNote(typedNote)}
          />
        )}
      </Row>
      {recipes.length === 0 && typedNote === "" && (
        <EmptyView
          icon="book-outline"
          title="No recipes yet"
          message="Type any dish above. Recipes that you add will show here."
        />
      )}
      {recipes.length > 0 && (
        <ListCard>
          {recipes.slice(0, MAX_VISIBLE_RECIPE_COUNT).map((recipe) => (
            <ListRow
              key={recipe.id}
              title={recipe.title}
              detail={formatCount(recipe.servings, "serving")}
              trailing={<Icon name="add-circle-outline" />}
              onPress={() => onPick({ ...EMPTY_DISH, recipeId: recipe.id })}
            />
          ))}
        </ListCard>
      )}
      {recipes.length > MAX_VISIBLE_RECIPE_COUNT && (
        <Text variant="caption" color="secondary" align="center">
          Search to find the other {recipes.length - MAX_VISIBLE_RECIPE_COUNT}.
        </Text>
      )}
    </Column>
  );
}
