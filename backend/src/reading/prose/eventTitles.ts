import { findMemberMentions } from "../names";
import { cleanTitle, createWordSet, foldText, pattern, removeSpans, splitWords } from "../text";
import {
  INVITATION_GOVERNOR,
  isPlaceLine,
  listNounPhrases,
  listPlaces,
  namesEvent,
  type NounPhrase,
} from "./nounPhrases";
import type { Passage, ProseDocument } from "./passage";
import { isFragment, type Statement } from "./statements";
import { isCapitalized, joinTokens, splitRuns, type Token } from "./tokens";
import { extractTopic } from "./topics";
import { GENERIC_EVENT_NOUNS, hasWord, MESSAGE_WORDS, SCHEDULING_VERBS } from "./vocabulary";

const MAX_HEADING_WORDS = 9;
/** Prepositions whose object completes a title, as in "trip to the zoo". */
const COMPLEMENT_PREPOSITIONS = createWordSet("to, with, vs, versus, against, of");
const UNSPECIFIC_WORDS = createWordSet(
  "first, last, big, annual, regular, same, special, great, fun, make-up, makeup",
);
const TIME_PREPOSITIONS = createWordSet("after, before, during, since, until");
const TIME_NOUNS = createWordSet("day, time, week, night, evening, morning, afternoon, year");
const GREETING = pattern`^(?:hi|hello|hey|dear|good \w+|thanks?)\b|^\S+(?: \S+){0,2},$`;
const CLOSURE = pattern`\bno school\b|\b(?:is|are|be) closed\b`;
const OPPONENT = pattern`^(?:vs?\.?|versus|at|@) `;

/** Whether `title` could be any event, as "Practice" or "Sam's first appointment" could. */
export function isGenericTitle(title: string, { context }: ProseDocument): boolean {
  const words = splitWords(removeSpans(title, findMemberMentions(title, context.members)));
  const wordLists = [GENERIC_EVENT_NOUNS, MESSAGE_WORDS, UNSPECIFIC_WORDS];
  return words.every(({ folded }) => /^\d+$/.test(folded) || wordLists.some((list) => hasWord(list, folded)));
}

/** The words of a list line other than its date and place. */
function readFragmentTitle(tokens: Token[]): string {
  const placeTokens = listPlaces(listNounPhrases(tokens)).flatMap((place) =>
    place.governor === "to" ? [] : place.tokens,
  );
  const runs = splitRuns(tokens, (token) => !token.date && !placeTokens.includes(token)).filter((run) =>
    run.some(({ role, word }) => role !== "function" && /\p{L}/u.test(word) && !hasWord(MESSAGE_WORDS, word)),
  );
  const opponent = runs.slice(1).find((run) => OPPONENT.test(joinTokens(run))) ?? [];
  return `${joinTokens(runs[0] ?? [])} ${joinTokens(opponent)}`.trim();
}

function isScheduledSubject({ tokens }: NounPhrase, sentence: Token[]): boolean {
  const followingTokens = sentence.slice(sentence.findIndex((token) => token === tokens.at(-1)) + 1);
  return (
    followingTokens[0]?.role === "verb" &&
    followingTokens.slice(0, 3).some(({ word }) => SCHEDULING_VERBS.has(word))
  );
}

/** Adds up the evidence that `phrase` names the event of `sentence`. */
function scorePhrase(phrase: NounPhrase, sentence: Token[]): number {
  const { tokens, governor } = phrase;
  const isPerson = governor === "with" || tokens.every(({ tags }) => tags.has("Person"));
  const isFiller = tokens.every(({ word }) => hasWord(MESSAGE_WORDS, word) || hasWord(TIME_NOUNS, word));
  if (isFiller || TIME_PREPOSITIONS.has(governor) || (isPerson && !namesEvent(tokens))) return 0;
  const evidence: [boolean, number][] = [
    [namesEvent(tokens), 4],
    [namesEvent(tokens.slice(-1)), 1],
    [governor === INVITATION_GOVERNOR, 3],
    [tokens.filter(isCapitalized).length > 1, 2],
    [isScheduledSubject(phrase, sentence), 3],
  ];
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

/** The noun phrase that most likely names the event, with its complement. */
function readSentenceTitle(tokens: Token[]): string {
  const phrases = listNounPhrases(tokens);
  const places = listPlaces(phrases);
  const scores = phrases.map((phrase) => (places.includes(phrase) ? 0 : scorePhrase(phrase, tokens)));
  const bestIndex = scores.indexOf(Math.max(1, ...scores));
  const [best, next] = [phrases[bestIndex], phrases[bestIndex + 1]];
  if (!best) return "";
  const startIndex = tokens.findIndex((token) => token === best.tokens[0]);
  const withComplement = tokens.slice(
    startIndex,
    tokens.findIndex((token) => token === next?.tokens.at(-1)) + 1,
  );
  const isComplement =
    COMPLEMENT_PREPOSITIONS.has(next?.governor ?? "") &&
    withComplement[best.tokens.length]?.word === next?.governor;
  return isComplement ? joinTokens(withComplement) : best.text;
}

/** Returns the title that `statement` itself gives, or "". */
export function readOwnTitle(statement: Statement, document: ProseDocument): string {
  const { text, tokens, fields } = statement;
  if (fields.opponent) return OPPONENT.test(fields.opponent) ? fields.opponent : `vs. ${fields.opponent}`;
  if (fields.title) return fields.title;
  if (fields.date ?? fields.time) return namesEvent(tokens) ? readFragmentTitle(tokens) : "";
  if (isFragment(statement)) return readFragmentTitle(tokens);
  if (CLOSURE.test(text))
    return /school/i.test(text)
      ? "No school"
      : `${listNounPhrases(tokens)[0]?.text ?? document.senderName} closed`;
  return readSentenceTitle(tokens);
}

function readNeighbourTitle(statement: Statement, document: ProseDocument): string {
  const { tokens, rawText, fields } = statement;
  if (fields.title) return fields.title;
  if (GREETING.test(rawText) && !namesEvent(tokens)) return "";
  if (!isFragment(statement)) return readSentenceTitle(tokens);
  const isTitleLine =
    tokens.length <= MAX_HEADING_WORDS &&
    (namesEvent(tokens) || !(isPlaceLine(tokens) || /: ./.test(rawText)));
  return isTitleLine ? extractTopic(statement.text, document.context) : "";
}

/** Lists what the text around a statement is about, likeliest first. */
export function listContextTitles({ statement, before, document }: Passage): string[] {
  const isAdjacent = ({ paragraphIndex }: Statement) => paragraphIndex >= statement.paragraphIndex - 1;
  const readTitles = (statements: Statement[]) =>
    statements.map((each) => readNeighbourTitle(each, document));
  const namesAnEvent = ({ tokens, isHeading, fields }: Statement) =>
    isHeading || fields.title || namesEvent(tokens);
  return [
    ...readTitles(before.filter(isAdjacent).filter(namesAnEvent)),
    ...readTitles(before.slice(0, 1).filter(isFragment)),
    document.topic,
    ...readTitles(before),
  ].filter(Boolean);
}

/** Completes a missing or generic title from the text around it: "Class" becomes "Beginner Judo class". */
export function completeTitle(ownTitle: string, contextTitles: string[], document: ProseDocument): string {
  if (OPPONENT.test(ownTitle)) return cleanTitle(`${document.topic || "Game"} ${ownTitle}`);
  if (!isGenericTitle(ownTitle, document)) return cleanTitle(ownTitle);
  const specificTitles = contextTitles.filter((title) => !isGenericTitle(title, document));
  const noun = foldText(ownTitle).replace(/^.* |s$/g, "");
  const fullerTitle = specificTitles.find((title) => foldText(title).includes(noun));
  if (fullerTitle) return cleanTitle(fullerTitle);
  const qualifier = specificTitles[0] ?? document.senderName;
  return cleanTitle([cleanTitle(ownTitle || (contextTitles[0] ?? "")), qualifier].filter(Boolean).join(": "));
}
