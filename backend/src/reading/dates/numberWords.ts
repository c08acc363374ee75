import { MONTH, WEEKDAY } from "./calendarDays";
import { joinAlternatives, parseWordList, pattern, toAlternation, toGlobal } from "../text";

const SMALL_CARDINALS =
  parseWordList(`zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
  thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`);
const TENS = parseWordList("twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety");
const SMALL_ORDINALS =
  parseWordList(`first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth,
  eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth`);

const VALUES_BY_WORD = new Map([
  ...SMALL_CARDINALS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ...SMALL_ORDINALS.map((word, index) => [word, index + 1] as const),
  ["thirtieth", 30],
]);

/** "Forty" or "forty-five". */
const TENS_AND_UNITS = pattern`(?:${TENS.join("|")})(?:[ -](?:${SMALL_CARDINALS.slice(1, 10).join("|")}))?`;
// One match is one number, so "four thirty" stays two numbers and can become a clock time.
const BELOW_HUNDRED = joinAlternatives(TENS_AND_UNITS, ...SMALL_CARDINALS);
const CARDINAL = pattern`\b(?:(?:a|${BELOW_HUNDRED}) hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})\b`;
const ORDINAL = pattern`\b(?:(?:(?:twenty|thirty)[ -])?(?:${SMALL_ORDINALS.join("|")})|thirtieth)\b`;

const WORD_BEFORE_PRONOUN = toAlternation(`no, this, (?<!make )that, which, the, any, other, another, first,
  second, third, last, next, new, little, one on`);
const WORD_AFTER_PRONOUN = toAlternation("of, more, on one, sec, second, moment");
const DATE_PREPOSITION = toAlternation("on, by, until, till, through, before, due");
const WORD_AFTER_DATE = toAlternation("at, to, from, through, and, for, in, is, no, i, we");

// In these two patterns "#" stands for the number word.
const ONE_AS_PRONOUN = joinAlternatives(
  pattern`\b${WORD_BEFORE_PRONOUN} #`, // "another one"
  pattern`# ${WORD_AFTER_PRONOUN}\b`, // "one of"
  pattern`\bthe \w+ #$`, // "the blue one"
);
const ORDINAL_AS_DATE = joinAlternatives(
  pattern`\b${MONTH} (?:the )?#(?! thing| aid| grade)`, // "May the third"
  pattern`# (?:of )?${MONTH}\b`, // "third of May"
  pattern`# of (?:the|every|each|next|this) month`,
  pattern`\b(?:${DATE_PREPOSITION}|${WEEKDAY}) the #(?! (?:${WEEKDAY}|day|week))`, // not "on the third Monday"
  pattern`\bthe #(?:$|[,.?]| (?:${WORD_AFTER_DATE}|\d+)\b)`, // "the third at 5"
);
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = { one: "st", two: "nd", few: "rd" };
const ordinalRules = new Intl.PluralRules("en", { type: "ordinal" });
const SURROUNDING_LENGTH = 24;

function parseNumberWords(words: string): number {
  return words
    .toLowerCase()
    .split(/[ -]/)
    .reduce(
      (total, word) => (word === "hundred" ? (total || 1) * 100 : total + (VALUES_BY_WORD.get(word) ?? 0)),
      0,
    );
}

function getSurroundings(words: string, index: number, text: string): string {
  const endIndex = index + words.length;
  return `${text.slice(Math.max(0, index - SURROUNDING_LENGTH), index)}#${text.slice(endIndex, endIndex + SURROUNDING_LENGTH)}`;
}

/** Writes numbers as digits. An ordinal is converted only where it is a date, so "first aid" keeps its words. */
export function convertNumberWords(transcript: string): string {
  return transcript
    .replace(toGlobal(ORDINAL), (words, index: number, text: string) => {
      const value = parseNumberWords(words);
      const isDate = value > 12 || ORDINAL_AS_DATE.test(getSurroundings(words, index, text));
      return isDate ? `${value}${ORDINAL_SUFFIXES[ordinalRules.select(value)] ?? "th"}` : words;
    })
    .replace(toGlobal(CARDINAL), (words, index: number, text: string) => {
      const value = parseNumberWords(words);
      return value === 1 && ONE_AS_PRONOUN.test(getSurroundings(words, index, text)) ? words : String(value);
    });
}
