import { filterRecipes, isAdult, recipeCollection } from "@wrenhouse/domain";
import { useState } from "react";
import { Button } from "../../controls/Button";
import { CardSegment } from "../../components/CardSegment";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../controls/FloatingButton";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { TextBox } from "../../components/TextBox";
import { useHousehold } from "../../hooks/useHousehold";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { RecipeRow } from "./RecipeRow";

export function RecipesScreen({ navigation }: ScreenProps<"Recipes">) {
  const canAdd = isAdult(useHousehold().currentMember);
  const isLoaded = useIsLoaded(recipeCollection);
  const recipes = useRecords(recipeCollection);
  const [query, setQuery] = useState("");
  const matches = filterRecipes(recipes, query);
  const openAddSheet = () => navigation.navigate("AddRecipe");

  if (recipes.length === 0) {
    const message = canAdd
      ? "Bring one in from a web page or a photo, or type your own."
      : "A grown-up can add some.";
    return (
      <Screen title="Recipes">
        {isLoaded ? (
          <EmptyView icon="book-outline" title="No recipes yet" message={message}>
            {canAdd && <Button label="Add a recipe" icon="add" onPress={openAddSheet} />}
          </EmptyView>
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }

  const list = (
    <ScreenList
      data={matches}
      keyExtractor={(recipe) => recipe.id}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
      ListEmptyComponent={
        <EmptyView icon="search" title="No recipe matches" message="Try another name or ingredient." />
      }
      renderItem={({ item: recipe, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <RecipeRow recipe={recipe} />
        </CardSegment>
      )}
    />
  );

  return (
    <Screen
      title="Recipes"
      list={list}
      floatingButtons={canAdd && <FloatingButton icon="add" label="Add a recipe" onPress={openAddSheet} />}
    >
      <TextBox
        label="Search recipes"
        placeholder="Search by name or ingredient"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
    </Screen>
  );
}
