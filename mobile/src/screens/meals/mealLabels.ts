import { formatDay, type Meal, type SlotKey } from "@wrenhouse/domain";

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  snack: "Snack",
};

/** Returns "Wednesday dinner". */
export function formatSlotName({ date, meal }: SlotKey, locale: string): string {
  return `${formatDay(date, locale, "weekday")} ${meal}`;
}

const LONG_WORD = /\p{L}{11,}/gu;
const SYLLABLE_START = /(?<=.{5})(?=(?:[bcfgpt][lr]|[^aeiou])[aeiou]..)/i;
const SOFT_HYPHEN = "\u00AD";

/** Lets a word that is wider than a grid cell wrap with a hyphen, instead of losing its last letter to the next line. */
export function hyphenateLongWords(title: string): string {
  return title.replace(LONG_WORD, (word) => word.replace(SYLLABLE_START, SOFT_HYPHEN));
}
