import { draftCollection, recipeCollection } from "@wrenhouse/domain";
import { Pill } from "@wrenhouse/ui";
import { ListCard } from "../../components/ListCard";
import { useRecord } from "../../hooks/useRecords";
import { DraftCard } from "../drafts/DraftCard";
import { RecipeRow } from "../recipes/RecipeRow";

/** A recipe's draft card, which turns into a link to the recipe once it is confirmed. */
export function RecipeDraft({ draftId }: { draftId: string }) {
  const draft = useRecord(draftCollection, draftId);
  const recipe = useRecord(recipeCollection, draft?.recordId);
  if (!recipe) return draft && <DraftCard draft={draft} />;
  return (
    <ListCard>
      <RecipeRow recipe={recipe} trailing={<Pill tone="success" icon="checkmark" label="Added" />} />
    </ListCard>
  );
}
