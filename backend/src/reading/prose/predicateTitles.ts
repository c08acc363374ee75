import { stemmer } from "stemmer";
import { parseWordList, pattern } from "../text";
import { SCHEDULING_VERBS } from "../vocabulary";
import { joinTokens, splitRuns, type Token } from "./tokens";
import { isPersonalPronoun } from "./wordRoles";

/** These arrange or announce a plan without saying what it is. */
const UNINFORMATIVE_VERB_STEMS = new Set(
  parseWordList(`
    arrive, be, book, come, confirm, do, drop, excite, expect, get, have, hope, invite, join, leave, let, look, make,
    mark, meet, need, note, pick, please, put, remember, save, say, see, stop, swing, thank, wait, work`).map(
    stemmer,
  ),
);
const FUTURE_AUXILIARY = pattern`^(?:will|be|is|are|getting)$|'(?:ll|re)$`;

function isPlannedVerb({ role, word, tags }: Token, previous: Token | undefined): boolean {
  const isInformative = !SCHEDULING_VERBS.has(word) && !UNINFORMATIVE_VERB_STEMS.has(stemmer(word));
  const isPlanned = previous ? FUTURE_AUXILIARY.test(previous.word) : tags.has("Infinitive");
  return role === "verb" && isInformative && isPlanned;
}

/**
 * For a sentence in which no noun names the event, returns the words that say what will happen: "School will dismiss
 * early", or the "serve at the food pantry" of "We'll serve at the food pantry". Returns "" if there are none.
 */
export function readPredicateTitle(tokens: Token[]): string {
  // "On Friday to fit the retainer".
  const purposeIndex = tokens.findIndex(
    ({ word }, index) => word === "to" && tokens[index - 1]?.date && tokens[index + 1]?.role === "verb",
  );
  const [purpose = []] =
    purposeIndex < 0 ? [] : splitRuns(tokens.slice(purposeIndex + 1), ({ date }) => !date);
  for (const clause of splitRuns(tokens, ({ date }) => !date)) {
    const verbIndex = clause.findIndex((token, index) => isPlannedVerb(token, clause[index - 1]));
    if (verbIndex < 0) continue;
    const subject = clause.slice(0, verbIndex);
    const subjectIndex = subject.some(isPersonalPronoun)
      ? -1
      : subject.findIndex(({ role }) => role === "content");
    const words = clause.slice(subjectIndex < 0 ? verbIndex : subjectIndex);
    if (words.some(({ role }) => role === "content")) return joinTokens(words);
  }
  return purpose.some(({ role }) => role === "content") ? joinTokens(purpose) : "";
}
