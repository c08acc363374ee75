import { pattern, toGlobal } from "../../text";
import { getWhen, listEntities, MEMBER, removeDetails, type Clause } from "../clause";
import type { RecordReference } from "../intents";
import { STORE } from "../items/cues";
import { listNamedPeople } from "../items/people";
import { extractSearchTerms } from "./searchTerms";

const MEMBER_WORD = pattern`${MEMBER}(?:'s)?`;

/** Phrases that name a kind of record. The first that matches decides, and is not searched for. */
const KIND_PHRASES: [NonNullable<RecordReference["kind"]>, RegExp][] = [
  ["reminder", pattern`\breminders?\b|\bbe reminded\b`],
  [
    "shopping",
    pattern`\b(?:shopping|grocery) list\b|\bgroceries\b|\b(?:need|have) to (?:buy\b.*|get$)|\b(?:from|at) (?:the )?${STORE}\b|\bout of$`,
  ],
  [
    "task",
    pattern`\b(?:chores?|tasks?|jobs|to-?dos?|to dos|to do list|overdue|due)\b|\b(?:needs?|have|has|left|things|supposed|got) to (?:do|get done)\b|\bneeds? (?:doing|to be done)\b|(?:${MEMBER}'s|\bmy) list\b`,
  ],
  ["shopping", pattern`\b(?:the|our) list\b|^what do we need$`],
  ["recipe", pattern`\brecipes?\b|\bhow do (?:i|we|you) (?:make|cook)\b`],
  [
    "meal",
    pattern`\bfor (?:breakfast|lunch|dinner|supper|tea|snack)\b|\bmeals?\b|\bmenu\b|(?<=^what (?:are|am) (?:we|i) )(?:eating|cooking|making|having)\b|(?<=^what is )(?:breakfast|lunch|dinner)$|\bdinners\b`,
  ],
  ["memory", pattern`\bnotes?\b`],
  ["event", pattern`\b(?:calend[ae]r|schedule|agenda|diary|events?|appointments?|meetings)\b`],
];

/** Reads which existing records `clause` describes. */
export function readReference(clause: Clause): RecordReference {
  const isAboutDeadline = listEntities(clause).some(({ when, text }) => when && /\bdue\b/i.test(text));
  const words = removeDetails(clause.text) + (isAboutDeadline ? " due" : "");
  const [kind, phrase = ""] = KIND_PHRASES.find(([, regex]) => regex.test(words)) ?? [];
  // A pronoun in the member's position keeps the sentence grammatical for the tagger.
  const description = words
    .replace(phrase, " ")
    .replace(toGlobal(MEMBER_WORD), (word) => (word.endsWith("'s") ? "my" : "she"));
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
