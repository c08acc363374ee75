import { recipeImportSchema, type Draft } from "@wrenhouse/domain";
import { useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../controls/Button";
import { FormError } from "../../components/form/FormError";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { useDraftRequest } from "../../hooks/useDraftRequest";
import type { ScreenProps } from "../../routeParams";
import { RecipeDraft } from "./RecipeDraft";

export function RecipeImportScreen({ navigation }: ScreenProps<"RecipeImport">) {
  const requestImport = useDraftRequest("/recipes/import");
  const [drafts, setDrafts] = useState<Draft[]>([]);
  const form = useSchemaForm(recipeImportSchema, { url: "" }, async (body) => {
    Keyboard.dismiss();
    setDrafts([]);
    setDrafts((await requestImport(body)).drafts);
  });

  function openPasteEditor() {
    const sourceUrl = recipeImportSchema.safeParse(form.getValues()).data?.url;
    navigation.replace("RecipeEditor", { isPasting: true, sourceUrl });
  }

  return (
    <Screen title="From a web page">
      <TextField
        control={form.control}
        name="url"
        label="Web address"
        placeholder="Paste the recipe's link"
        hint="You get the ingredients and steps, without the rest of the page."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      <OnlineButton
        label="Get recipe"
        variant={drafts.length > 0 ? "secondary" : "primary"}
        onPress={form.submit}
      />
      <FormError control={form.control} />
      {form.formState.errors.root && (
        <Button
          label="Paste the text instead"
          icon="clipboard-outline"
          variant="secondary"
          onPress={openPasteEditor}
        />
      )}
      {drafts.map(({ id }) => (
        <RecipeDraft key={id} draftId={id} />
      ))}
    </Screen>
  );
}
