import { findRecipesForDish, MINUTE_MS, parseShoppingLine, toFoodKey, toInstant } from "@wrenhouse/domain";
import type { DraftPayload, DraftWarning, Proposal } from "@wrenhouse/domain";
import {
  applyImpliedPeriod,
  buildEventPayload,
  buildReminderPayload,
  buildTaskPayload,
  listDateWarnings,
  resolveWhen,
  toWhen,
  type When,
} from "../../dates";
import { MONTH, ORDINAL_SUFFIX } from "../../dates/calendarDays";
import { getReferenceDay, pattern, type ReadingContext } from "../../text";
import type { SpokenItem, SpokenKind } from "../intents";

export interface ProposalContext extends ReadingContext {
  listRecipes: () => { id: string; title: string }[];
}

/** The field that holds the day or time, for the kinds that have one. */
export const DATE_FIELDS: Partial<Record<string, string>> = {
  event: "start",
  task: "dueAt",
  reminder: "remindAt",
  meal: "date",
};

const DATE_OR_TIME = pattern`\b${MONTH} \d\d?${ORDINAL_SUFFIX}?\b|\b\d\d:\d\d\b`;

/** Settles what only the subject can: "dinner at 7" is in the evening, and a reminder "for 10 minutes" is a timer. */
function refineWhen({ kind, title, when }: SpokenItem, context: ReadingContext): When {
  if (kind === "reminder" && when.durationMinutes && !when.time && !when.day && !when.repeat) {
    return toWhen(toInstant(context.referenceMs + when.durationMinutes * MINUTE_MS), context.timeZone);
  }
  return applyImpliedPeriod(when, title);
}

/** Uses a recipe only if it has the dish's exact name or is the only one that fits. */
export function buildDishFields(dish: string, context: ProposalContext): DraftPayload {
  const recipes = findRecipesForDish(dish, context.listRecipes());
  const recipe =
    recipes.length === 1 ? recipes[0] : recipes.find(({ title }) => toFoodKey(title) === toFoodKey(dish));
  return recipe ? { recipeId: recipe.id, note: null } : { recipeId: null, note: dish };
}

const PAYLOAD_BUILDERS: Record<SpokenKind, (item: SpokenItem, context: ProposalContext) => DraftPayload> = {
  event: ({ title, when, location, memberIds, reminderMinutes }, context) =>
    buildEventPayload({ title, when, location, memberIds, reminderMinutes }, context),
  task: ({ title, when, memberIds, points }, context) =>
    buildTaskPayload({ title, when, assigneeId: memberIds[0], points }, context),
  reminder: ({ title, when, memberIds }, context) =>
    buildReminderPayload({ title, when, memberIds }, context),
  memory: ({ title }) => ({ text: title }),
  shopping: ({ title }) => ({ ...parseShoppingLine(title) }),
  meal: ({ title, when, meal = "dinner" }, context) => ({
    date: resolveWhen({ ...when, time: undefined }, context)?.start ?? getReferenceDay(context),
    meal,
    ...buildDishFields(title, context),
  }),
};

/** Only events can repeat at intervals, and a meal does not repeat at all. */
function listRepeatWarnings({ kind, when: { repeat } }: SpokenItem): DraftWarning[] {
  if (!repeat || kind === "event") return [];
  if (kind === "meal") return [{ field: "date", message: "Meals don't repeat, so this plans the first one" }];
  const isSimplified = repeat.interval > 1 || repeat.weekOfMonth !== null;
  return isSimplified
    ? [{ field: "repeat", message: `A ${kind} can't repeat that way, so this one is ${repeat.frequency}` }]
    : [];
}

/** A date or time is still in the words only if it does not exist, such as February 30. */
function listUnreadDateWarnings({ title, location = "" }: SpokenItem, field: string): DraftWarning[] {
  const unreadText = DATE_OR_TIME.exec(`${title} ${location}`)?.[0];
  return unreadText ? [{ field, message: `Couldn't read “${unreadText}”, so check the day and time` }] : [];
}

/** Resolves an item from any reader into the payload of its draft. */
export function buildProposal(item: SpokenItem, context: ProposalContext): Proposal {
  const { kind, rawText } = item;
  const dateField = DATE_FIELDS[kind];
  return {
    kind,
    rawText,
    payload: PAYLOAD_BUILDERS[kind]({ ...item, when: refineWhen(item, context) }, context),
    warnings: dateField
      ? [
          ...listDateWarnings(item.when, dateField, context),
          ...listUnreadDateWarnings(item, dateField),
          ...listRepeatWarnings(item),
        ]
      : [],
  };
}
