import type { Draft, RecipeFields } from "@wrenhouse/domain";
import { Pill, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Column, Row } from "../../components/layout";
import { Touchable } from "../../components/Touchable";
import { listIngredientNames } from "./describeRecipe";
import { RecipeSteps } from "./RecipeSteps";

export function RecipeDraftDetails({ fields: recipe, draft }: { fields: RecipeFields; draft: Draft }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {/* A suggestion was read from nothing, so its rawText names where it came from. */}
      {draft.origin === "app" && recipe.origin === "ai" && (
        <Row>
          <Pill tone="accent" icon="sparkles" label={draft.rawText} />
        </Row>
      )}
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Column gap="sm">
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {listIngredientNames(recipe).join(", ")}
          </Text>
          <Text variant="smallLabel" color="accent">
            {isExpanded ? "Hide the recipe" : "Show the whole recipe"}
          </Text>
        </Column>
      </Touchable>
      {isExpanded && (
        <>
          <Text selectable>{recipe.ingredients.map(({ text }) => text).join("\n")}</Text>
          <RecipeSteps steps={recipe.steps} />
        </>
      )}
    </>
  );
}
