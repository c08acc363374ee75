import { stemmer } from "stemmer";
import { parseWordList, pattern } from "../text";
import { SCHEDULING_VERBS } from "../vocabulary";
import { hasEventNoun } from "./nounPhrases";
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

function hasNoun(tokens: Token[]): boolean {
  return tokens.some(({ role, tags }) => role === "content" && tags.has("Noun"));
}

/** The "fit the retainer" of "Come back on Friday to fit the retainer". */
function readPurpose(tokens: Token[]): string {
  const verbIndex = tokens.findIndex(
    ({ role }, index) => role === "verb" && tokens[index - 1]?.word === "to" && tokens[index - 2]?.date,
  );
  const [purpose = []] = verbIndex < 0 ? [] : splitRuns(tokens.slice(verbIndex), ({ date }) => !date);
  return hasNoun(purpose) ? joinTokens(purpose) : "";
}

/**
 * For a sentence in which no noun names the event, returns the words that say what will happen: "School will dismiss
 * early", or the "serve at the food pantry" of "We'll serve at the food pantry". Returns "" if there are none.
 */
export function readPredicateTitle(tokens: Token[]): string {
  // Unless the date opens the sentence, what follows it is advice: "come at 10, wear boots".
  const dateIndex = tokens.findLastIndex(({ date }) => date);
  const hasEarlierVerb = tokens.slice(0, dateIndex + 1).some(({ role }) => role === "verb");
  for (const clause of splitRuns(hasEarlierVerb ? tokens.slice(0, dateIndex) : tokens, ({ date }) => !date)) {
    const verbIndex = clause.findIndex((token, index) => isPlannedVerb(token, clause[index - 1]));
    if (verbIndex < 0) continue;
    const subject = clause.slice(0, verbIndex);
    const subjectIndex = subject.some(isPersonalPronoun)
      ? -1
      : subject.findIndex(({ role }) => role === "content");
    const words = clause.slice(subjectIndex < 0 ? verbIndex : subjectIndex);
    if (hasNoun(words) || hasEventNoun(words)) return joinTokens(words);
  }
  return readPurpose(tokens);
}
