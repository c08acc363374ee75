// Capitals mark names. A sentence that is typed in one letter case has no such marks, so they are inferred.
import { createWordSet, hasWord, pattern, toAlternation } from "../text";
import { PLACE_NOUNS } from "../vocabulary";
import type { Token } from "./tokens";
import { isAuxiliary, isCapitalized, isFunctionWord } from "./wordRoles";

const SENTENCE_WORD = pattern`\b${toAlternation("is, are, was, will, has, have, must, should, please, you, we, us")}\b`;
/** Five words before a period or question mark. A heading has neither. */
const SENTENCE_END = /(?: \S+){4}(?<![ap]\.m)[.?](?: |$)/i;
/** After "at", these name no venue although they have no article. */
const BARE_OBJECTS_OF_AT = createWordSet("home, last, least, mine, most, once, ours, school, work, yours");

/** False for a heading in capitals, which is read as a name. */
export function isCaselessSentence(line: string): boolean {
  const hasOneCase = !/\p{Ll}{3}/u.test(line) || !/\p{Lu}/u.test(line);
  return hasOneCase && (SENTENCE_WORD.test(line) || SENTENCE_END.test(line));
}

/** Whether `token` would start with a capital in ordinary writing. The `preceding` tokens already have theirs. */
export function needsCapital(token: Token, preceding: Token[]): boolean {
  const previous = preceding.at(-1);
  const { word, tags, date } = token;
  if (!previous) return true;
  if (date !== undefined || isFunctionWord(token) || isAuxiliary(token)) return false;
  if (tags.has("ProperNoun") || previous.tags.has("Honorific")) return true;
  if (previous.word === "at") return !BARE_OBJECTS_OF_AT.has(word);
  const followsName = previous.role === "content" && isCapitalized(previous) && !previous.endsPhrase;
  const isObjectOfAt = preceding.findLast(({ role }) => role !== "content")?.word === "at";
  return followsName && isObjectOfAt && (tags.has("Noun") || hasWord(PLACE_NOUNS, word));
}
