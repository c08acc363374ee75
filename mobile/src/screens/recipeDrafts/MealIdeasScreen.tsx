import { ideaRequestSchema, type IdeaRequest, type IdeaResponse } from "@wrenhouse/domain";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { FormError } from "../../components/form/FormError";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { useDraftRequest } from "../../hooks/useDraftRequest";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import { AiAllowancePill } from "../plans/AiAllowancePill";
import { IdeaProgress } from "./IdeaProgress";
import { IdeaResults } from "./IdeaResults";
import { UndecidedIdeas } from "./UndecidedIdeas";

const DIETARY_NOTES_KEY = "dietaryNotes";
const BLANK_REQUEST: IdeaRequest = { dietaryNotes: "", pantry: "", excludedTitles: [] };

function listTitles({ familyRecipes, drafts }: IdeaResponse): string[] {
  return [...familyRecipes, ...drafts.map(({ payload }) => payload)].map(({ title }) => String(title));
}

export function MealIdeasScreen() {
  const { storage } = useSyncEngine();
  const requestIdeas = useDraftRequest<IdeaResponse>("/recipes/ideas");
  const [result, setResult] = useState<{ response: IdeaResponse; nextRequest: IdeaRequest }>();
  const [pendingRequest, setPendingRequest] = useState<AbortController>();
  useEffect(() => () => pendingRequest?.abort(), [pendingRequest]);

  async function loadIdeas(request: IdeaRequest) {
    Keyboard.dismiss();
    await storage.setMany([[DIETARY_NOTES_KEY, request.dietaryNotes]]);
    const controller = new AbortController();
    setPendingRequest(controller);
    try {
      const response = await requestIdeas(request, controller.signal);
      setResult({
        response,
        nextRequest: { ...request, excludedTitles: [...request.excludedTitles, ...listTitles(response)] },
      });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      setPendingRequest(undefined);
    }
  }

  const { control, submit, setValue } = useSchemaForm(ideaRequestSchema, BLANK_REQUEST, loadIdeas);
  // An allergy must not depend on being typed again each time.
  useEffect(() => {
    void storage.getMany([DIETARY_NOTES_KEY]).then(([notes]) => notes && setValue("dietaryNotes", notes));
  }, [storage, setValue]);

  return (
    <Screen
      title="Meal ideas"
      headerActions={<AiAllowancePill />}
      footer={pendingRequest && <IdeaProgress onCancel={() => pendingRequest.abort()} />}
    >
      <TextField
        control={control}
        name="dietaryNotes"
        label="Dietary notes"
        placeholder="No nuts, vegetarian"
      />
      <TextField
        control={control}
        name="pantry"
        label="What's in the house"
        placeholder="Chicken, rice, broccoli"
      />
      <OnlineButton
        label="Suggest ideas"
        icon="sparkles"
        variant={result ? "secondary" : "primary"}
        isDisabled={pendingRequest !== undefined}
        onPress={submit}
      />
      <FormError control={control} />
      {result ? <IdeaResults {...result.response} /> : <UndecidedIdeas />}
      {result && listTitles(result.response).length > 0 && (
        <OnlineButton
          label="Show other ideas"
          variant="link"
          isDisabled={pendingRequest !== undefined}
          onPress={() => loadIdeas(result.nextRequest)}
        />
      )}
    </Screen>
  );
}
