import type { CaptureIntent } from "@wrenhouse/domain";
import type { SpokenKind } from "../speech/intents";
import type { ReadingContext } from "../text";
import { createItemReplySchema, type ItemReply, type ModelItemKind } from "./itemSchemas";
import type { ModelPrompt } from "./prompt";

const MAX_TOKEN_COUNT = 4000;

const SHARED_INSTRUCTIONS = [
  "You read a source for a family organizer, and list the items that the family may want to save.",
  "List each item once, and one item for each separate date. Leave out whatever the source does not state.",
  "If the source holds nothing to save, return no items.",
];

/** What to look for in one type of source. */
interface ReadingTask<Kind extends ModelItemKind> {
  name: string;
  kinds: Kind[];
  instructions: string[];
}

export const SPEECH_TASK: ReadingTask<SpokenKind> = {
  name: "speech",
  kinds: ["event", "task", "reminder", "shopping", "meal", "memory"],
  instructions: [
    'The source is a transcript of what the author said. "I" and "me" mean the author. A self-correction replaces what came before it.',
    "Small talk, questions, and requests to change or cancel something give no item.",
  ],
};

export type EmailItemKind = "event" | "task" | "eventUpdate";

export const EMAIL_TASK: ReadingTask<EmailItemKind> = {
  name: "email",
  kinds: ["event", "task", "eventUpdate"],
  instructions: [
    "The source is an email that a parent forwarded, with the text of its attachments. Its newest message is first, and overrides the ones that it quotes.",
    "Something to attend is an event. Something to pay, sign, send or bring is a task. An event that is moved or cancelled is an eventUpdate.",
    "Advertisements, opening hours, signatures and reports of past events give no item.",
  ],
};

const SCHEDULE_RULE =
  'A deadline is a task. If a heading gives the month or year of a date, include it in "when".';
const LIST_RULE =
  "Each line of a list is a task, or a shopping item if it is a product. Skip crossed-out lines.";
const RECIPE_RULE =
  "Copy a written recipe exactly. For a menu, a dish or a picture of ingredients, invent up to three simple recipes.";

export const PHOTO_TASKS: Record<CaptureIntent, ReadingTask<ModelItemKind>> = {
  event: { name: "photo_event", kinds: ["event", "task"], instructions: [SCHEDULE_RULE] },
  tasks: { name: "photo_tasks", kinds: ["task", "shopping"], instructions: [LIST_RULE] },
  recipe: { name: "photo_recipe", kinds: ["recipe"], instructions: [RECIPE_RULE] },
  memory: { name: "photo_memory", kinds: ["memory"], instructions: ["Copy all of the text as one memory."] },
  auto: {
    name: "photo_auto",
    kinds: ["event", "task", "shopping", "recipe", "memory"],
    instructions: [
      SCHEDULE_RULE,
      LIST_RULE,
      RECIPE_RULE,
      "A label or a card with facts to keep is one memory.",
    ],
  },
};

export function buildItemPrompt<Kind extends ModelItemKind>(
  { name, kinds, instructions }: ReadingTask<Kind>,
  source: { text: string } | { jpegImage: Uint8Array },
  { members, speakerId }: ReadingContext,
): ModelPrompt<ItemReply<Kind>> {
  return {
    name,
    instructions: [...SHARED_INSTRUCTIONS, ...instructions],
    data: {
      familyMembers: members.map(({ displayName }) => displayName),
      author: members.find(({ id }) => id === speakerId)?.displayName,
      source: "text" in source ? source.text : "the attached picture",
    },
    jpegImage: "jpegImage" in source ? source.jpegImage : undefined,
    replySchema: createItemReplySchema(kinds),
    maxTokenCount: MAX_TOKEN_COUNT,
  };
}
