import { recipeCollection, type IdeaResponse } from "@wrenhouse/domain";
import { EmptyView } from "../../components/EmptyView";
import { ListCard } from "../../components/ListCard";
import { Notice } from "../../components/Notice";
import { Section } from "../../components/Section";
import { useRecords } from "../../hooks/useRecords";
import { RecipeDraft } from "./RecipeDraft";
import { RecipeRow } from "../recipes/RecipeRow";

export function IdeaResults({ familyRecipes, drafts, excludedFoods, unrecognizedNotes }: IdeaResponse) {
  const recipes = useRecords(recipeCollection).filter((recipe) =>
    familyRecipes.some(({ id }) => id === recipe.id),
  );
  const quotedNotes = unrecognizedNotes.map((note) => `“${note}”`).join(", ");
  return (
    <>
      {quotedNotes !== "" && (
        <Notice message={`We didn't understand ${quotedNotes}. Check these ideas for that yourself.`} />
      )}
      {excludedFoods.length > 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={`Left out: ${excludedFoods.join(", ")}. For an allergy, read the package labels too.`}
        />
      )}
      {recipes.length > 0 && (
        <Section title="From your recipes">
          <ListCard>
            {recipes.map((recipe) => (
              <RecipeRow key={recipe.id} recipe={recipe} />
            ))}
          </ListCard>
        </Section>
      )}
      {drafts.length > 0 && (
        <Section title="Something new">
          {drafts.map(({ id }) => (
            <RecipeDraft key={id} draftId={id} />
          ))}
        </Section>
      )}
      {recipes.length + drafts.length === 0 && (
        <EmptyView
          icon="sparkles"
          title="No more ideas fit"
          message="Change your notes, or ask again to start over."
        />
      )}
    </>
  );
}
