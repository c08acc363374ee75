import { isAdult, MAX_SERVINGS, recipeCollection } from "@wrenhouse/domain";
import { Card, MIN_TOUCH_SIZE, RADIUS } from "@wrenhouse/ui";
import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "../../controls/Button";
import { CountStepper } from "../../controls/CountStepper";
import { EmptyView } from "../../components/EmptyView";
import { IconButton } from "../../controls/IconButton";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Pane, Panes } from "../../components/Panes";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { StoredImage } from "../../components/StoredImage";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { IngredientChecklist } from "./IngredientChecklist";
import { RecipeSteps } from "./RecipeSteps";

export function RecipeDetailScreen({ route, navigation }: ScreenProps<"RecipeDetail">) {
  const { recipeId } = route.params;
  const canEdit = isAdult(useHousehold().currentMember);
  const deleteWithUndo = useDeleteWithUndo();
  const recipe = useRecord(recipeCollection, recipeId);
  const [selectedServings, setSelectedServings] = useState(route.params.servings);
  // The cook's hands are busy. A browser may have refused the wake lock, and releasing it then fails.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!recipe) return <MissingRecordScreen noun="recipe" />;

  const { title, ingredients, steps, sourceUrl, photoPath } = recipe;
  const servings = selectedServings ?? recipe.servings;

  async function deleteRecipe() {
    navigation.goBack();
    await deleteWithUndo(recipeCollection, recipeId, `Deleted ${title}`);
  }

  return (
    <Screen
      title={title}
      isFullWidth
      headerActions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label="Edit recipe"
            onPress={() => navigation.navigate("RecipeEditor", { recipeId })}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            label="Add to plan"
            icon="calendar"
            onPress={() => navigation.navigate("PlanRecipe", { recipeId, servings })}
          />
        )
      }
    >
      <Panes>
        <Pane>
          {photoPath !== null && (
            <StoredImage
              path={photoPath}
              label={`Photo of ${title}`}
              contentFit="contain"
              style={styles.photo}
            />
          )}
          {ingredients.length > 0 && (
            <Section
              title="Ingredients"
              trailing={
                <CountStepper
                  noun="serving"
                  max={MAX_SERVINGS}
                  value={servings}
                  onChange={setSelectedServings}
                />
              }
            >
              <IngredientChecklist ingredients={ingredients} factor={servings / recipe.servings} />
            </Section>
          )}
          {ingredients.length + steps.length === 0 && (
            <EmptyView
              icon="book-outline"
              title="Only a name so far"
              message="With ingredients, it can fill the shopping list."
            />
          )}
        </Pane>
        <Pane>
          {steps.length > 0 && (
            <Section title="Steps" trailing={<View style={styles.stepperSpacer} />}>
              <Card>
                <RecipeSteps steps={steps} />
              </Card>
            </Section>
          )}
          {sourceUrl !== null && (
            <Button
              label="Open the original page"
              icon="open-outline"
              variant="secondary"
              onPress={() => Linking.openURL(sourceUrl)}
            />
          )}
          {canEdit && (
            <Button label="Delete recipe" icon="trash-outline" variant="danger" onPress={deleteRecipe} />
          )}
        </Pane>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.card },
  // Gives both headings the same height, so that the panes line up.
  stepperSpacer: { height: MIN_TOUCH_SIZE },
});
