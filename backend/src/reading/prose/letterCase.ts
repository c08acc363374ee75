// Capitals mark names. A line that is typed in one letter case has no such marks, so they are inferred.
import nlp from "compromise/two";
import { capitalize, createWordSet, foldText, hasWord, pattern, toAlternation, toTitleCase } from "../text";
import { isDictionaryWord, isEventNoun, PLACE_NOUNS, STARTS_WITH_TASK_VERB } from "../vocabulary";
import type { Token } from "./tokens";
import { isAuxiliary, isFunctionWord } from "./wordRoles";

type Term = Pick<Token, "word" | "tags" | "separator">;

const MAX_VENUE_WORD_COUNT = 5;
const SENTENCE_WORD = pattern`\b${toAlternation("is, are, was, will, has, have, must, should, closed, please, i, you, we, us")}\b`;
/** Five words before a period or question mark. A heading has neither. */
const SENTENCE_END = /(?: \S+){4}(?<![ap]\.m)[.?](?: |$)/i;
/** After "at", these name no venue although they have no article. */
const BARE_OBJECTS_OF_AT = createWordSet("home, last, least, mine, most, once, ours, school, work, yours");

/** The "pm" of "5pm" and the "th" of "5th" are common in a line of capitals. */
function hasOneLetterCase(line: string): boolean {
  return !/\p{Lu}/u.test(line) || !/\p{Lu}\p{Ll}|\p{Ll}{3}/u.test(line);
}

function isSentence(line: string): boolean {
  const unlabelledLine = line.replace(/^\D+: /, "");
  return SENTENCE_WORD.test(line) || SENTENCE_END.test(line) || STARTS_WITH_TASK_VERB.test(unlabelledLine);
}

function isProperNoun({ word, tags }: Term): boolean {
  const stem = word.replace(/'s$/, "");
  return tags.has("ProperNoun") || (tags.has("Noun") && !isDictionaryWord(stem) && !isEventNoun(stem));
}

function canBeInName(term: Term): boolean {
  return !isFunctionWord(term) && !isAuxiliary(term) && !term.tags.has("Date");
}

function continuesVenueName({ word, tags }: Term, previous: Term | undefined): boolean {
  if (previous?.separator !== " ") return false;
  if (hasWord(PLACE_NOUNS, word)) return true;
  return !hasWord(PLACE_NOUNS, previous.word) && (word === "of" || tags.has("Noun") || tags.has("Gerund"));
}

/** Whether the last of `terms` is in the object of "at". Only a name stands there without an article. */
function isInVenueName(terms: Term[]): boolean {
  const startIndex = terms.findLastIndex((term) => !canBeInName(term) && term.word !== "of") + 1;
  const name = terms.slice(startIndex);
  return (
    terms[startIndex - 1]?.word === "at" &&
    !BARE_OBJECTS_OF_AT.has(name[0]?.word ?? "") &&
    name.slice(1).every((term, index) => continuesVenueName(term, name[index]))
  );
}

function needsCapital(term: Term, preceding: Term[]): boolean {
  const previous = preceding.at(-1);
  if (!previous || term.tags.has("Month") || term.tags.has("WeekDay")) return true;
  return (
    canBeInName(term) &&
    (isProperNoun(term) ||
      previous.tags.has("Honorific") ||
      isInVenueName([...preceding.slice(-MAX_VENUE_WORD_COUNT), term]))
  );
}

function toSentenceCase(text: string): string {
  const words = nlp(text).docs.flatMap((sentence) => {
    const preceding: Term[] = [];
    return sentence.map(({ pre, text: termText, post, tags = new Set<string>() }) => {
      const term = { word: foldText(termText), separator: post, tags };
      const casedText = needsCapital(term, preceding) ? capitalize(termText) : termText;
      preceding.push(term);
      return pre + casedText + post;
    });
  });
  return words.join("");
}

/** Gives a line in one letter case the capitals of a sentence or of a heading. Any other line is returned unchanged. */
export function restoreLetterCase(line: string): string {
  if (!hasOneLetterCase(line)) return line;
  return isSentence(line) ? toSentenceCase(line.toLowerCase()) : toTitleCase(line);
}
