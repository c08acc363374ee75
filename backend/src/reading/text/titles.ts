import { collapseSpaces } from "./spans";
import { createWordSet, WORD_PATTERN } from "./words";

const MAX_READ_TITLE_LENGTH = 80;

/** Words that are left at the edge of a title once its date, place or member has been removed. */
const LEADING_CONNECTORS = createWordSet("and, or, at, on, from, for, by, to, is, are, of, as, that");
const TRAILING_CONNECTORS = createWordSet(`
  and, or, at, on, from, for, by, to, is, are, of, as, the, a, an, with, until, till, through, before, between, will, be,
  starting, starts, begins, beginning, this, due, around, about, my, our, but, so`);
const MINOR_WORDS = createWordSet("a, an, and, at, by, for, from, in, of, on, or, the, to, vs, with");
const ACRONYMS = createWordSet("pta, pto, ptsa, rsvp, bbq, dmv, hoa, iep, ymca, agm, mri, tv, gp, hvac");

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isDangling(word: string, connectors: ReadonlySet<string>): boolean {
  const letters = word.replace(/[^\p{L}\p{N}]/gu, "").toLowerCase();
  return letters === "" || connectors.has(letters);
}

function trimConnectors(words: string[]): string[] {
  const firstIndex = words.findIndex((word) => !isDangling(word, LEADING_CONNECTORS));
  const lastIndex = words.findLastIndex((word) => !isDangling(word, TRAILING_CONNECTORS));
  return firstIndex < 0 ? [] : words.slice(firstIndex, lastIndex + 1);
}

function truncateAtWord(text: string): string {
  if (text.length <= MAX_READ_TITLE_LENGTH) return text;
  const spaceIndex = text.lastIndexOf(" ", MAX_READ_TITLE_LENGTH);
  return text.slice(0, spaceIndex > 0 ? spaceIndex : MAX_READ_TITLE_LENGTH);
}

function restoreAcronym(word: string): string {
  return ACRONYMS.has(word.toLowerCase()) ? word.toUpperCase() : word;
}

/** A word with a digit, such as "U10" or "5pm", keeps its letter case. */
export function toTitleCase(text: string): string {
  const titleCased = text.replace(WORD_PATTERN, (word) => {
    const lowerCased = word.toLowerCase();
    if (/\d/.test(word)) return word;
    return MINOR_WORDS.has(lowerCased) ? lowerCased : restoreAcronym(capitalize(lowerCased));
  });
  return capitalize(titleCased);
}

/**
 * Makes a title of at most 80 characters: no dangling connectors or punctuation, a capital first letter, and title
 * case in place of all capitals. Returns "" if no word is left.
 */
export function cleanTitle(text: string): string {
  const line = collapseSpaces(text.replace(/\(\s*\)/g, " ")).replace(/(?: ?,)+/g, ",");
  const casedLine = line === line.toUpperCase() ? toTitleCase(line) : line;
  const title = trimConnectors(truncateAtWord(casedLine).split(" ")).map(restoreAcronym).join(" ");
  return capitalize(title.replace(/^[-–—•*·|:;,.]+|[-–—•*·|:;,.!?]+$/g, ""));
}
