import type { Draft, RecipeFields } from "@wrenhouse/domain";
import { Pill, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Column, Row } from "../../components/layout";
import { Touchable } from "../../controls/Touchable";
import { listIngredientNames } from "./describeRecipe";
import { RecipeSteps } from "./RecipeSteps";

export function RecipeDraftDetails({ fields: recipe, draft }: { fields: RecipeFields; draft: Draft }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // A requested idea was read from no text, so its rawText names where it came from.
  const suggestionLabel = draft.origin === "app" ? draft.rawText : "Suggestion";
  return (
    <>
      {recipe.origin === "ai" && (
        <Row>
          <Pill tone="accent" icon="sparkles" label={suggestionLabel} />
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
