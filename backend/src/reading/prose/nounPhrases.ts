import { createWordSet, pattern, toAlternation } from "../text";
import { COUNTED_NOUN, hasPlaceHead, isEventNoun, STREET_TYPES } from "../vocabulary";
import { getPrecedingWords, joinTokens, splitRuns, type Token } from "./tokens";
import { isCapitalized, isPersonalPronoun } from "./wordRoles";

export interface NounPhrase {
  text: string;
  tokens: Token[];
  /** The word that governs the phrase, such as a preposition or verb; "" at the start of a clause. */
  governor: string;
  /** Whether the phrase has a preposition and "the" between a date and itself: "at 5 in the annex". */
  followsDate: boolean;
}

const ARTICLES = createWordSet("a, an, the, my, our, your, his, her, their, this, next, upcoming");
const PLACE_PREPOSITIONS = createWordSet("at, in, @, inside, outside, behind");
const DIRECTION_PREPOSITIONS = createWordSet("on, via, visit, visiting");
const INVITATION_VERB = toAlternation(`
  (?:invit\\w+|welcome)(?: \\w+){0,2} to, join(?: \\w+){1,3} for, register\\w* for, signed up for,
  (?:enrolled|placed|cast|a spot|a place) in, accepted (?:in)?to, attend, host\\w*, hold, holding, having`);
const INVITATION = pattern`\b${INVITATION_VERB}$`;
/** Stands for "invited to", "join us for" and the like, whose object is the event itself. */
export const INVITATION_GOVERNOR = "invited to";
/** "Dr. Lee", "no school" and "same field" contain a place noun without naming a place. */
const NOT_A_PLACE = pattern`^(?:dr|no|same|usual)\b`;
const OUTING_CUE = pattern`\b(?:(?:go|going|heading|headed|off) to|visit|visiting|do|doing)(?: the)?$`;
/** "8 Elm Drive", but not "20 minute drive". */
const FULL_STREET_ADDRESS = pattern`^\d+\w? (?!${COUNTED_NOUN}\b).+ ${toAlternation(STREET_TYPES)}$`;
/** With no word for a street, a single digit is more often a count: "2 Adults". */
const STREET_ADDRESS = /^\d{2,}\w? \p{Lu}/u;

function findGovernor(tokens: Token[], phraseIndex: number): string {
  const token = tokens.slice(0, phraseIndex).findLast((each) => each.endsPhrase || !ARTICLES.has(each.word));
  if (!token || token.endsPhrase || token.date) return "";
  const governingWords = `${getPrecedingWords(
    tokens.filter(({ date }) => !date),
    token,
    4,
  )} ${token.word}`;
  return INVITATION.test(governingWords) ? INVITATION_GOVERNOR : token.word;
}

export function listNounPhrases(tokens: Token[]): NounPhrase[] {
  return splitRuns(tokens, ({ role }) => role === "content").map((phraseTokens) => {
    const index = tokens.findIndex((token) => token === phraseTokens[0]);
    return {
      text: joinTokens(phraseTokens),
      tokens: phraseTokens,
      governor: findGovernor(tokens, index),
      followsDate: tokens[index - 1]?.word === "the" && tokens[index - 3]?.date !== undefined,
    };
  });
}

export function hasEventNoun(tokens: Token[]): boolean {
  return tokens.some(({ word, date }) => !date && isEventNoun(word));
}

function namesPlace({ text, tokens }: NounPhrase): boolean {
  return (
    !NOT_A_PLACE.test(text) && (STREET_ADDRESS.test(text) || hasPlaceHead(tokens.map(({ word }) => word)))
  );
}

function isProperName({ tokens }: NounPhrase): boolean {
  const words = tokens.filter(({ word }) => !/^\d+$/.test(word));
  return (
    words.some((token) => isCapitalized(token) && !token.tags.has("Date")) && !hasEventNoun(words.slice(-1))
  );
}

function isPlace(phrase: NounPhrase, isFirstPhrase: boolean): boolean {
  const { text, tokens, governor } = phrase;
  if (FULL_STREET_ADDRESS.test(text)) return true;
  if (PLACE_PREPOSITIONS.has(governor))
    return namesPlace(phrase) || isProperName(phrase) || (phrase.followsDate && !hasEventNoun(tokens));
  if (governor === "to")
    return (
      namesPlace(phrase) ||
      (isProperName(phrase) && !tokens.at(-1)?.tags.has("Person") && !tokens[0]?.tags.has("Infinitive"))
    );
  return (DIRECTION_PREPOSITIONS.has(governor) || (governor === "" && !isFirstPhrase)) && namesPlace(phrase);
}

export function listPlaces(phrases: NounPhrase[]): NounPhrase[] {
  return phrases.filter((phrase, index) => isPlace(phrase, index === 0));
}

/** Finds the place of an outing, as in "We are going to the aquarium". */
export function findDestination(tokens: Token[]): NounPhrase | undefined {
  return listNounPhrases(tokens)
    .filter(namesPlace)
    .find(
      ({ tokens: [firstToken] }) => firstToken && OUTING_CUE.test(getPrecedingWords(tokens, firstToken, 3)),
    );
}

/** Whether a line of its own, such as "Galaxy Hall" or "12 Elm St", is a place. */
export function isPlaceLine(tokens: Token[]): boolean {
  const [firstPhrase] = listNounPhrases(tokens);
  const startsWithEvent =
    firstPhrase !== undefined && hasEventNoun(firstPhrase.tokens) && !namesPlace(firstPhrase);
  return (
    listNounPhrases(tokens).some(namesPlace) &&
    !startsWithEvent &&
    !tokens.some(isPersonalPronoun) &&
    tokens.every(({ role }) => role !== "verb" && role !== "date")
  );
}
