// The model copies dates and names as words. It never computes a date or sees an id: resolveItems.ts does that with
// the built-in reader's code.
import { MAX_SERVINGS, MEALS } from "@wrenhouse/domain";
import { z } from "zod";
import { createTextSchema, MAX_REPLY_STRING_LENGTH } from "./prompt";

const quote = createTextSchema(300, "The exact words of the source that this item was read from").min(1);
const title = createTextSchema(80, "A short title, without the date, the place or who it is for");
const when = createTextSchema(
  120,
  'The day, time, end and repeat in the words of the source, such as "next Friday 3 to 4 pm". Never compute a date. "" if none is stated',
);
const people = z
  .array(createTextSchema(60, 'A name from familyMembers, "the kids" or "everyone"'))
  .describe("Who it is for. Empty if the source does not say");
const location = createTextSchema(120, 'The place. "" if none is stated');

export const recipeFieldsSchema = z.object({
  title: createTextSchema(80, "The name of the dish"),
  servings: z.int().min(1).max(MAX_SERVINGS),
  ingredients: z.array(createTextSchema(150, 'One ingredient with its amount, such as "2 cups rice"')).min(1),
  steps: z.array(createTextSchema(600, "One step, without its number")),
});

const ITEM_SCHEMAS = {
  event: z.object({ kind: z.literal("event"), quote, title, when, people, location }),
  task: z.object({
    kind: z.literal("task"),
    quote,
    title,
    when,
    people,
    points: z.int().min(0).max(1000).describe("Reward points. 0 if none are stated"),
  }),
  reminder: z.object({ kind: z.literal("reminder"), quote, title, when, people }),
  shopping: z.object({
    kind: z.literal("shopping"),
    quote,
    title: createTextSchema(80, "One product to buy, after its amount if one is stated"),
  }),
  meal: z.object({ kind: z.literal("meal"), quote, title, when, meal: z.enum(MEALS) }),
  memory: z.object({
    kind: z.literal("memory"),
    quote: createTextSchema(
      MAX_REPLY_STRING_LENGTH,
      "A fact to remember, in the exact words of the source",
    ).min(1),
  }),
  recipe: z.object({
    kind: z.literal("recipe"),
    isInvented: z.boolean().describe("False only if the source itself lists these ingredients with amounts"),
    ...recipeFieldsSchema.shape,
  }),
  eventUpdate: z.object({
    kind: z.literal("eventUpdate"),
    quote,
    action: z.enum(["change", "cancel"]),
    title,
    previousWhen: createTextSchema(
      120,
      'When it was planned for, in the words of the source. "" if not stated',
    ),
    when: createTextSchema(120, 'The new day and time, in the words of the source. "" if there is none'),
    location,
  }),
};

export type ModelItemKind = keyof typeof ITEM_SCHEMAS;
export type ModelItem<Kind extends ModelItemKind = ModelItemKind> = z.infer<(typeof ITEM_SCHEMAS)[Kind]>;

export interface ItemReply<Kind extends ModelItemKind> {
  items: ModelItem<Kind>[];
}

/** The list has no maximum, because a grammar would close it there and silently drop the remaining items. */
export function createItemReplySchema<Kind extends ModelItemKind>(
  kinds: readonly Kind[],
): z.ZodType<ItemReply<Kind>> {
  return z.object({ items: z.array(z.union(kinds.map((kind) => ITEM_SCHEMAS[kind]))) });
}
