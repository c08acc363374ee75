import { Info } from "luxon";
import { FULL_OR_SHORT_WEEKDAY, MONTH, WEEKDAY } from "../dates/calendarDays";
import { pattern, toGlobal } from "../text";

/** Letters that OCR returns for digits. A crossed 7 looks like a z. */
const DIGITS_BY_LOOKALIKE: Partial<Record<string, string>> = {
  o: "0",
  l: "1",
  i: "1",
  s: "5",
  b: "6",
  z: "7",
  g: "9",
};
const DIGIT_LIKE = String.raw`[\d${Object.keys(DIGITS_BY_LOOKALIKE).join("")}]`;

/** Positions in which only digits can stand. */
const NUMBER_POSITIONS = {
  ordinal: String.raw`[\dl]?${DIGIT_LIKE}(?=th\b)(?<!\bli)`,
  temperature: String.raw`\d${DIGIT_LIKE}+(?=°)`,
  clockTime: String.raw`[\dlo]{1,2}:[\do]{2}(?![a-z]{3})`,
  hour: String.raw`\d[lo](?= ?[ap]m\b)`,
  amount: String.raw`[il](?= (?:tsp|tbsp|teaspoon|tablespoon|cup|lb)\b)`,
};
const NUMBER_POSITION = pattern`\b(?:${Object.values(NUMBER_POSITIONS).join("|")})`;
const ZERO_IN_WORD = /0(?<=\b[A-Za-z]+0)(?=[A-Za-z]*\b)/g;
const MISREAD_POUND = /(?<=\d ?)[I1](?=bs?\b)/g;
const TIME_PREPOSITION = "(?:at|by|from|on|to)";
const MISSING_SPACE_POSITIONS = {
  afterClause: String.raw`(?<=[a-z][,;])(?=\w)`,
  afterNumberAndComma: String.raw`(?<=\d,)(?=\d{4}\b|[a-z])`,
  aroundAmpersand: String.raw`(?<=\d)(?=&)|(?<=&)(?=\d)`,
  beforeClockTime: String.raw`(?<=[a-z]\d?:)(?=\d\d?[.:]\d\d)`,
  afterMonth: String.raw`(?<=\b${MONTH}\.?)(?=\d)`,
  afterDayOfMonth: String.raw`(?<=\b${MONTH} \d\d?\.)(?=\d)`,
  afterLeadingNumber: String.raw`(?=[a-z]{3})(?<=^\W*\d+)`,
  afterWeekday: String.raw`(?<=\b${FULL_OR_SHORT_WEEKDAY}\.?)(?=\d)`,
  beforePreposition: String.raw`(?<=\d)(?=${TIME_PREPOSITION} ?\d)`,
  afterPreposition: String.raw`(?<=(?:\b|\d)${TIME_PREPOSITION})(?=\d)`,
};
const MISSING_SPACE = pattern`${Object.values(MISSING_SPACE_POSITIONS).join("|")}`;
const MISSING_SENTENCE_SPACE = /(?<=[a-z]{2}[.!?:]|^\d\.)(?=[A-Z])/g;

const WORD_IN_MONTH_POSITION = pattern`(?<=${WEEKDAY},? )(?!${MONTH} )[a-z]+(?= \d)`;

/** Returns the month whose name has one letter that `word` has lost or changed, or else `word`. */
function restoreMonthName(word: string): string {
  const matchesWithoutLetter = (name: string, index: number) =>
    pattern`^${name.slice(0, index)}.?${name.slice(index + 1)}$`.test(word);
  const monthNames = Info.months("long", { locale: "en" });
  return monthNames.find((name) => [...name].some((_, index) => matchesWithoutLetter(name, index))) ?? word;
}

function restoreDigits(text: string): string {
  return [...text].map((character) => DIGITS_BY_LOOKALIKE[character.toLowerCase()] ?? character).join("");
}

/** Letters such as I, O and S look alike in both cases, so a word in capitals often has one in lower case. */
function restoreCapitals(word: string): string {
  const lowerCaseCount = word.replace(/[^a-z]/g, "").length;
  return lowerCaseCount <= word.length / 4 && !/^[A-Z]+s$/.test(word) ? word.toUpperCase() : word;
}

/** Repairs typical OCR errors in ordinary text. It must not be applied to codes or passwords. */
export function repairMisreadings(text: string): string {
  return text
    .replace(toGlobal(NUMBER_POSITION), restoreDigits)
    .replace(ZERO_IN_WORD, "o")
    .replace(MISREAD_POUND, "l")
    .replace(/[A-Za-z]+/g, restoreCapitals)
    .replace(toGlobal(MISSING_SPACE), " ")
    .replace(MISSING_SENTENCE_SPACE, " ")
    .replace(WORD_IN_MONTH_POSITION, restoreMonthName);
}
