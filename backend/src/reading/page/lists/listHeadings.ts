import { findDatePhrases, mergeWhens, removeDatePhrases, type When } from "../../dates";
import { findMemberMentions } from "../../names";
import { createWordSet, removeSpans, splitWords, type ReadingContext } from "../../text";
import { STORES } from "../../vocabulary";

const SHOPPING_WORDS = createWordSet(
  "shopping, grocery, groceries, buy, produce, dairy, frozen, pantry, bakery",
  STORES,
);
const TASK_WORDS = createWordSet(
  "do, dos, do's, todo, todos, chore, chores, job, jobs, task, tasks, errands, checklist",
);
const NEUTRAL_WORDS = createWordSet(`
  to, list, chart, things, stuff, my, our, the, for, and, family, house, home, household, daily, weekly, week,
  weekend, morning, evening, don't, dont, forget, remember, reminder, reminders, note, notes, important,
  honey, need, needed, get, who, what, when, day, points, name, done, due, kids`);

/** What a heading says about the items under it. */
export interface ListScope {
  kind?: "task" | "shopping";
  assigneeId?: string;
  when?: When;
}

/** Reads a line such as "To do", "Groceries", "Sam's chores" or "Saturday". Returns undefined for an item. */
export function readListHeading(text: string, context: ReadingContext): ListScope | undefined {
  const datePhrases = findDatePhrases(text, context);
  const undatedText = removeDatePhrases(text, datePhrases);
  const mentions = findMemberMentions(undatedText, context.members);
  const words = splitWords(removeSpans(undatedText, mentions)).map(({ folded }) => folded);
  const isHeadingWord = (word: string) =>
    [SHOPPING_WORDS, TASK_WORDS, NEUTRAL_WORDS].some((list) => list.has(word));
  // "Buy groceries" and "do the shopping" are tasks.
  const isTask = words.length > 1 && /^(?:buy|get|do)$/.test(words[0] ?? "");
  if (isTask || !words.every(isHeadingWord)) return undefined;

  return {
    ...(words.some((word) => TASK_WORDS.has(word)) && { kind: "task" }),
    ...(words.some((word) => SHOPPING_WORDS.has(word)) && { kind: "shopping" }),
    ...(mentions[0] && { assigneeId: mentions[0].memberId }),
    ...(datePhrases.length > 0 && { when: mergeWhens(datePhrases.map(({ when }) => when)) }),
  };
}
