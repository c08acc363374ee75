import { addDays, WEEK_DAY_COUNT } from "@wrenhouse/domain";
import nlp from "compromise/two";
import { convertNumberWords, findDateCandidates, type DatePhrase } from "../dates";
import {
  collapseSpaces,
  foldText,
  getReferenceDay,
  joinAlternatives,
  pattern,
  toGlobal,
  type ReadingContext,
} from "../text";
import { PLACE_NOUNS } from "../vocabulary";
import { restoreLetterCase } from "./letterCase";
import type { Token } from "./tokens";
import { getWordRole } from "./wordRoles";

const DATE_PLACEHOLDER = "xdatex";
const COMPOUND_TAGS = new Set(["Noun"]);
const NEIGHBOR_COUNT = 4;
const POSSESSIVE_SUFFIX = /^['’]s\b/;
const SENTENCE_START = /^ (?:\p{Lu}|(?:please|i|we|you|it|there)\b)/u;
/** In writing, "in two hours" is a duration, since the reader cannot know when to count from. */
const SHORT_OFFSET = /^in \S+ (?:minute|hour)s?$/i;
const LIST_MARKER = /^\s*(?:\(?\d{1,2}[.)]|[-*•·])\s+/;
/** Other number words stay, since they may be part of a title. */
const SPELLED_TIME = joinAlternatives(
  pattern`\b(?:[a-z-]{1,10} (?:to |until )?){1,2}(?=o'clock|[ap]\.?m\b|in the (?:morning|afternoon|evening))`,
  pattern`(?<=(?:day|\d\w{0,2}),? at )[a-z]+(?: fifteen| thirty| forty-five)?\b(?! [a-z]{3,}s\b)`, // "Friday at one"
  pattern`\b(?:with)?in [a-z]+ (?=days|weeks)`,
);

/** The period of "Elm Dr." ends a phrase, and that of "with Dr. Lee" does not. */
function hasPhrasePunctuation({ separator, word }: Token, preceding: Token[]): boolean {
  const previous = preceding.at(-1);
  const followsStreetName =
    !/^\p{Ll}/u.test(previous?.text ?? "") || /^\d+$/.test(preceding.at(-2)?.word ?? "");
  const isHonorific = (word === "dr" || word === "st") && !followsStreetName;
  const isStreetAbbreviation = PLACE_NOUNS.has(word) && previous?.role === "content" && !isHonorific;
  return /[^\s&'"#/.]/.test(separator) || (isStreetAbbreviation && separator.startsWith("."));
}

/** A date becomes one word, so that the periods of "Sat. Mar. 3, 5 p.m." end a sentence only where another starts. */
function replaceDates(text: string, dates: DatePhrase[]): string {
  return dates.reduceRight((result, { startIndex, endIndex }) => {
    const rest = result.slice(endIndex).replace(POSSESSIVE_SUFFIX, "");
    const period = text[endIndex - 1] === "." && SENTENCE_START.test(rest) ? "." : "";
    return `${result.slice(0, startIndex)} ${DATE_PLACEHOLDER}${period}${rest.replace(/^[.,:;!?)]*/, "$& ")}`;
  }, text);
}

/** compromise would keep these marks inside a word, or end a sentence at "vs.". */
function normalizePunctuation(text: string): string {
  const normalized = text
    .replace(/ *[|·•⋅]/g, ", ")
    .replace(/[–—(]/g, " $& ")
    .replace(/\b(vs?)\./gi, "$1");
  return collapseSpaces(normalized);
}

/** Someone who writes "on Monday" on a Monday means the next one, or would have written "today". */
function skipCurrentWeekday(date: DatePhrase, context: ReadingContext): DatePhrase {
  const { day, daySource, lastDay, dayPeriod } = date.when;
  const isCurrentWeekday =
    daySource === "weekday" && !lastDay && !dayPeriod && day === getReferenceDay(context);
  return isCurrentWeekday ? { ...date, when: { ...date.when, day: addDays(day, WEEK_DAY_COUNT) } } : date;
}

/** A number is an hour if commas set it off after the day of its sentence: "on Sunday at the pool, 12-3." */
function isAppendedHour(text: string, date: DatePhrase, previous: DatePhrase | undefined): boolean {
  if (!date.when.time || !previous?.when.day || previous.when.time || previous.isAmbiguous) return false;
  const [gap, rest] = [text.slice(previous.endIndex, date.startIndex), text.slice(date.endIndex)];
  return /^[^.!?]*, $/.test(gap) && /^(?:[.,!?]|$)/.test(rest);
}

/** Splits `line` into sentences of tokens. */
export function tokenizeSentences(line: string, context: ReadingContext): Token[][] {
  const text = restoreLetterCase(line.replace(LIST_MARKER, "")).replace(
    toGlobal(SPELLED_TIME),
    convertNumberWords,
  );
  const dates = findDateCandidates(text, context)
    .filter(
      (date, index, candidates) => !date.isAmbiguous || isAppendedHour(text, date, candidates[index - 1]),
    )
    .filter((date) => !SHORT_OFFSET.test(date.text))
    .map((date) => skipCurrentWeekday(date, context));
  return nlp(normalizePunctuation(replaceDates(text, dates))).docs.map((terms) => {
    const tokens: Token[] = [];
    for (const { pre, text: termText, post, tags = new Set<string>() } of terms) {
      const previous = tokens.at(-1);
      if (previous) previous.separator += pre;
      // compromise splits hyphenated words, and adds an empty term for the second half of a contraction.
      if (previous && (termText === "" || previous.separator === "-")) {
        if (termText !== "")
          Object.assign(previous, { text: `${previous.text}-${termText}`, tags: COMPOUND_TAGS });
        previous.word = foldText(previous.text);
        previous.separator = termText === "" ? previous.separator + post : post;
        continue;
      }
      const date = termText.includes(DATE_PLACEHOLDER) ? dates.shift() : undefined;
      const tokenText = date?.text ?? termText;
      tokens.push({
        text: tokenText,
        word: foldText(tokenText),
        separator: post,
        endsPhrase: false,
        tags,
        role: "content",
        date,
      });
    }
    for (const [index, token] of tokens.entries()) {
      const preceding = tokens.slice(Math.max(0, index - NEIGHBOR_COUNT), index);
      token.endsPhrase = hasPhrasePunctuation(token, preceding);
      token.role = getWordRole(token, preceding, tokens.slice(index + 1, index + 1 + NEIGHBOR_COUNT));
    }
    return tokens;
  });
}
