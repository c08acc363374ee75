import {
  DAY_MS,
  deriveUuid,
  type Draft,
  type IdeaRequest,
  type IdeaResponse,
  type Proposal,
  type RecipeFields,
} from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { draftTable } from "../../models/drafts";
import { recipeTable } from "../../models/meals";
import { memberTable } from "../../models/members";
import { selectIdeas } from "../../reading/ideas/selectIdeas";
import { draftRules } from "../drafts/draftRules";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { startModelSession, type ModelSession } from "../model/modelSession";
import { suggestIdeasWithModel } from "../model/suggestIdeasWithModel";
import { runMeteredAction } from "../plans/planLimits";
import { commitWithKey, presentCurrentRecords } from "../records/idempotency";
import { removeRecord } from "../records/recordStore";

function labelIdeas(recipes: RecipeFields[], sourceLabel: string): Proposal[] {
  return recipes.map((payload) => ({ kind: "recipe", payload, rawText: sourceLabel }));
}

/** New ideas replace the member's undecided ones, so that browsing does not fill Needs you. */
function replaceIdeaDrafts(caller: Caller, proposals: Proposal[]): Draft[] {
  const { database, family, member } = caller;
  const batchId = deriveUuid(member.id, "meal-ideas");
  return commitWithKey(caller, () => {
    for (const draft of draftTable.listReferencing(database, family.id, "batchId", batchId)) {
      if (draft.status === "pending") removeRecord(caller, draftRules, draft);
    }
    return proposeDrafts(caller, { origin: "app", batchId }, proposals);
  });
}

function selectBuiltInIdeas({ database, family, clock }: Caller, request: IdeaRequest) {
  const familyRecipes = recipeTable.list(database, family.id);
  const { notes, familyIdeas, starterIdeas } = selectIdeas(request, {
    familyRecipes,
    memberNames: memberTable.list(database, family.id).map(({ displayName }) => displayName),
    dayNumber: Math.floor(clock.now() / DAY_MS),
  });
  const summary: Omit<IdeaResponse, "drafts"> = {
    excludedFoods: notes.excludedFoods,
    unrecognizedNotes: notes.unrecognizedNotes,
    familyRecipes: familyIdeas.map(({ id, title }) => ({ id, title })),
  };
  const knownTitles = [...familyRecipes, ...starterIdeas].map(({ title }) => title);
  return { notes, starterIdeas, knownTitles, summary };
}

async function buildIdeas(
  caller: Caller,
  request: IdeaRequest,
  model: ModelSession | undefined,
): Promise<IdeaResponse> {
  const { notes, starterIdeas, knownTitles, summary } = selectBuiltInIdeas(caller, request);
  const modelIdeas = model
    ? await suggestIdeasWithModel(model, request, { notes, knownTitles, locale: caller.family.locale })
    : [];
  const starterCount = Math.max(0, starterIdeas.length - modelIdeas.length);
  return {
    ...summary,
    drafts: replaceIdeaDrafts(caller, [
      ...labelIdeas(modelIdeas, "Suggested by the AI server"),
      ...labelIdeas(starterIdeas.slice(0, starterCount), "From the starter cookbook"),
    ]),
  };
}

export function replayIdeas(caller: Caller, request: IdeaRequest, draftIds: string[]): IdeaResponse {
  const { summary } = selectBuiltInIdeas(caller, request);
  return { ...summary, drafts: presentCurrentRecords(caller, draftRules, draftIds) };
}

export function suggestIdeas(
  caller: Caller,
  request: IdeaRequest,
  cancelSignal?: AbortSignal,
): Promise<IdeaResponse> {
  return runMeteredAction(
    caller,
    "aiActions",
    () => buildIdeas(caller, request, startModelSession(caller, cancelSignal)),
    ({ drafts }) => drafts.length > 0,
  );
}
