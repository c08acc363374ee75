import { recipeCollection, type RecipeFields } from "@wrenhouse/domain";
import type { RecordFormProps } from "../../components/form/FormScreen";
import { RecordEditor } from "../../components/form/RecordEditor";
import type { ScreenProps } from "../../routeParams";
import { RecipeForm } from "./RecipeForm";

function PastedRecipeForm(props: RecordFormProps<RecipeFields>) {
  return <RecipeForm {...props} hasPasteBox />;
}

export function RecipeEditorScreen({ route }: ScreenProps<"RecipeEditor">) {
  const { recipeId, isPasting, sourceUrl = null } = route.params;
  return (
    <RecordEditor
      collection={recipeCollection}
      recordId={recipeId}
      noun="recipe"
      Form={isPasting ? PastedRecipeForm : RecipeForm}
      newRecordValues={{ sourceUrl }}
    />
  );
}
