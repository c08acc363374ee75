import {
  DAY_MS,
  deriveUuid,
  type Draft,
  type IdeaRequest,
  type IdeaResponse,
  type RecipeFields,
} from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { draftTable } from "../../models/drafts";
import { recipeTable } from "../../models/meals";
import { memberTable } from "../../models/members";
import { selectIdeas } from "../../reading/ideas/selectIdeas";
import { draftRules } from "../drafts/draftRules";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { runMeteredAction } from "../plans/planLimits";
import { removeRecord } from "../records/recordStore";

/** New ideas replace the member's undecided ones, so that browsing does not fill Needs you. */
function replaceIdeaDrafts(caller: Caller, recipes: RecipeFields[], sourceLabel: string): Draft[] {
  const { database, family, member } = caller;
  const batchId = deriveUuid(member.id, "meal-ideas");
  return database.transaction(() => {
    for (const draft of draftTable.listReferencing(database, family.id, "batchId", batchId)) {
      if (draft.status === "pending") removeRecord(caller, draftRules, draft);
    }
    const proposals = recipes.map((payload) => ({ kind: "recipe" as const, payload, rawText: sourceLabel }));
    return proposeDrafts(caller, { origin: "app", batchId }, proposals);
  });
}

function buildIdeas(caller: Caller, request: IdeaRequest): IdeaResponse {
  const { database, family, clock } = caller;
  const { notes, familyIdeas, starterIdeas } = selectIdeas(request, {
    familyRecipes: recipeTable.list(database, family.id),
    memberNames: memberTable.list(database, family.id).map(({ displayName }) => displayName),
    dayNumber: Math.floor(clock.now() / DAY_MS),
  });
  return {
    excludedFoods: notes.excludedFoods,
    unrecognizedNotes: notes.unrecognizedNotes,
    familyRecipes: familyIdeas.map(({ id, title }) => ({ id, title })),
    drafts: replaceIdeaDrafts(caller, starterIdeas, "From the starter cookbook"),
  };
}

export function suggestIdeas(caller: Caller, request: IdeaRequest): Promise<IdeaResponse> {
  return runMeteredAction(
    caller,
    "aiActions",
    () => buildIdeas(caller, request),
    ({ drafts }) => drafts.length > 0,
  );
}
