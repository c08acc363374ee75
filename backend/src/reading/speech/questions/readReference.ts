import { joinAlternatives, pattern, toAlternation, toGlobal } from "../../text";
import { getWhen, listEntities, MEMBER, removeDetails, type Clause } from "../clause";
import type { RecordReference } from "../intents";
import { AT_STORE, MEAL_NAME } from "../items/cues";
import { listNamedPeople } from "../items/people";
import { extractSearchTerms } from "./searchTerms";

const MEMBER_WORD = pattern`${MEMBER}(?:'s)?`;
/** The "walk me" of "walk me through my list". */
const REQUEST_TO_TELL = pattern`^\w+ (?:me|us)\b`;

const SHOPPING_PHRASE = joinAlternatives(
  pattern`\b(?:shopping list|grocery list|groceries)\b`,
  pattern`\b(?:need|have) to (?:buy\b.*|get$)`, // "what do we need to get"
  AT_STORE,
  pattern`\bout of$`, // "what are we out of"
);
const TASK_WORD = toAlternation("chores?, tasks?, jobs, to-?dos?, to dos, to do list, overdue, due");
const OBLIGATION_WORD = toAlternation("needs?, have, has, left, things, supposed, got");
const TASK_PHRASE = joinAlternatives(
  pattern`\b${TASK_WORD}\b`,
  pattern`\b${OBLIGATION_WORD} to (?:do|get done)\b`, // "left to do"
  pattern`\bneeds? (?:doing|to be done)\b`,
  pattern`(?:${MEMBER}'s|\bmy) list\b`, // "Sam's list"
);
/** The shopping list is meant only if no task phrase is present. */
const UNNAMED_LIST_PHRASE = pattern`\b(?:the|our) list\b|^what do we need$`;
const RECIPE_PHRASE = pattern`\brecipes?\b|\bhow do (?:i|we|you) (?:make|cook)\b`;
const MEAL_PHRASE = joinAlternatives(
  pattern`\bfor ${MEAL_NAME}`,
  pattern`\b(?:meals?|menu|dinners)\b`,
  pattern`(?<=^what (?:are|am) (?:we|i) )(?:eating|cooking|making|having)\b`, // "what are we eating"
  pattern`(?<=^what is )(?:breakfast|lunch|dinner)$`,
);
const EVENT_WORD = toAlternation("calend[ae]r, schedule, agenda, diary, events?, appointments?, meetings");

/** Phrases that name a kind of record. The first that matches decides, and is not searched for. */
const KIND_PHRASES: [NonNullable<RecordReference["kind"]>, RegExp][] = [
  ["reminder", pattern`\b(?:reminders?|be reminded)\b`],
  ["shopping", SHOPPING_PHRASE],
  ["task", TASK_PHRASE],
  ["shopping", UNNAMED_LIST_PHRASE],
  ["recipe", RECIPE_PHRASE],
  ["meal", MEAL_PHRASE],
  ["memory", pattern`\bnotes?\b`],
  ["event", pattern`\b${EVENT_WORD}\b`],
];

/** Reads which existing records `clause` describes. */
export function readReference(clause: Clause): RecordReference {
  const isAboutDeadline = listEntities(clause).some(({ when, text }) => when && /\bdue\b/i.test(text));
  const words = removeDetails(clause.text) + (isAboutDeadline ? " due" : "");
  const [kind, phrase = ""] = KIND_PHRASES.find(([, regex]) => regex.test(words)) ?? [];
  // A pronoun in the member's position keeps the sentence grammatical for the tagger.
  const description = words
    .replace(REQUEST_TO_TELL, "")
    .replace(phrase, " ")
    .replace(toGlobal(MEMBER_WORD), (word) => (/'s$/i.test(word) ? "my" : "she"));
  const timeBound = (["before", "after"] as const).find((word) =>
    listEntities(clause).some(({ when, text }) => when?.time && text.toLowerCase().includes(`${word} `)),
  );
  return {
    kind,
    timeBound,
    terms: extractSearchTerms(description),
    memberIds: listNamedPeople(clause),
    when: getWhen(clause),
  };
}
