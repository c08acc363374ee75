import { findDraftTarget, type DraftWarning } from "@wrenhouse/domain";
import { mergeWhens, resolveWhen, type When } from "../dates";
import type { Finding } from "../prose";
import { annotateTranscript, getWhen } from "../speech/clause";
import { normalizeTranscript } from "../speech/cleanUp/normalizeTranscript";
import type { SpokenItem, SpokenKind } from "../speech/intents";
import { listNamedPeople } from "../speech/items/people";
import { buildProposal, DATE_FIELDS } from "../speech/proposals/buildProposal";
import { capitalize, cleanTitle, type ReadingContext } from "../text";
import { createGroundingCheck, type GroundingCheck } from "./grounding";
import type { ModelItem } from "./itemSchemas";

function readWhen(text: string, context: ReadingContext): When {
  return getWhen(annotateTranscript(normalizeTranscript(text), context));
}

function readMemberIds(names: string[], context: ReadingContext): string[] {
  return [...new Set(names.flatMap((name) => listNamedPeople(annotateTranscript(name, context))))];
}

function readTitle(item: ModelItem<SpokenKind>): string {
  if (item.kind === "memory") return capitalize(item.quote);
  return item.kind === "shopping" ? item.title : cleanTitle(item.title);
}

/** Resolves the model's words with the built-in date and name readers. A task becomes one for each assignee. */
export function toSpokenItems(item: ModelItem<SpokenKind>, context: ReadingContext): SpokenItem[] {
  const spokenItem: SpokenItem = {
    kind: item.kind,
    title: readTitle(item),
    rawText: item.quote,
    when: "when" in item ? readWhen(item.when, context) : {},
    memberIds: "people" in item ? readMemberIds(item.people, context) : [],
    ...(item.kind === "event" && item.location !== "" && { location: item.location }),
    ...(item.kind === "task" && { points: item.points }),
    ...(item.kind === "meal" && { meal: item.meal }),
  };
  return item.kind === "task" && spokenItem.memberIds.length > 1
    ? spokenItem.memberIds.map((memberId) => ({ ...spokenItem, memberIds: [memberId] }))
    : [spokenItem];
}

function buildFinding(item: SpokenItem, context: ReadingContext): Finding {
  // Only a meal looks for recipes, and only speech gives meals.
  return buildProposal(item, { ...context, listRecipes: () => [] });
}

function resolveRecipe({ kind, isInvented, ...fields }: ModelItem<"recipe">, sourceText: string): Finding {
  // A source with no text cannot have been copied from, whatever the model says.
  const isSuggestion = isInvented || sourceText === "";
  const message = isSuggestion
    ? "A suggestion from the AI server. The photo doesn't give this recipe."
    : "Read by the AI server. Check the amounts against the photo.";
  return {
    kind,
    payload: { ...fields, origin: isSuggestion ? "ai" : "photo" },
    rawText: isSuggestion ? fields.title : [fields.title, ...fields.ingredients, ...fields.steps].join("\n"),
    warnings: [{ field: isSuggestion ? "title" : "ingredients", message }],
  };
}

/** A new time with no day is on the event's own day, and a cancellation is dated by what it cancels. */
function resolveEventUpdate(item: ModelItem<"eventUpdate">, context: ReadingContext): Finding[] {
  const previousWhen = readWhen(item.previousWhen, context);
  const { day, daySource } = previousWhen;
  const event = { ...item, kind: "event" as const, people: [], when: item.when || item.previousWhen };
  return toSpokenItems(event, context).map(({ when, ...fields }) => ({
    ...buildFinding({ ...fields, when: when.day ? when : mergeWhens([{ day, daySource }, when]) }, context),
    update: {
      action: item.action,
      previousStart: day && resolveWhen(previousWhen, context)?.start,
      hasStatedEnd: Boolean(when.endTime ?? when.lastDay ?? when.durationMinutes),
    },
  }));
}

function listGroundingWarnings(item: ModelItem, kind: string, isGrounded: GroundingCheck): DraftWarning[] {
  if ("quote" in item && !isGrounded(item.quote)) {
    return [
      { field: "title", message: "Only the AI server could read this. Check it against the original." },
    ];
  }
  return "when" in item && !isGrounded(item.when)
    ? [{ field: DATE_FIELDS[kind] ?? "title", message: "Check the day and time against the original." }]
    : [];
}

function resolveItem(item: ModelItem, sourceText: string, context: ReadingContext): Finding[] {
  if (item.kind === "recipe") return [resolveRecipe(item, sourceText)];
  if (item.kind === "eventUpdate") return resolveEventUpdate(item, context);
  return toSpokenItems(item, context).map((spokenItem) => buildFinding(spokenItem, context));
}

function isValidProposal({ kind, payload }: Finding): boolean {
  return findDraftTarget(kind)?.fieldsSchema.safeParse(payload).success ?? false;
}

/** Turns the items of a photo or an email into valid proposals, and flags what `sourceText` does not confirm. */
export function resolveItems(items: ModelItem[], sourceText: string, context: ReadingContext): Finding[] {
  const isGrounded = createGroundingCheck(sourceText);
  return items.flatMap((item) =>
    resolveItem(item, sourceText, context)
      .filter(isValidProposal)
      .map(({ warnings = [], ...finding }) => ({
        ...finding,
        warnings: [...warnings, ...listGroundingWarnings(item, finding.kind, isGrounded)],
      })),
  );
}
