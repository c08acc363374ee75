import { createWordSet, hasWord } from "../text";
import { GENERIC_EVENT_NOUNS, isSpecificEventNoun, MESSAGE_WORDS, SCHEDULING_VERBS } from "../vocabulary";
import { findClause } from "./clauses";
import {
  INVITATION_GOVERNOR,
  listNounPhrases,
  listPlaces,
  hasEventNoun,
  type NounPhrase,
} from "./nounPhrases";
import type { ProseDocument } from "./passage";
import { measureTitleOverlap } from "./titleOverlap";
import { joinTokens, splitRuns, type Token } from "./tokens";
import { isCapitalized } from "./wordRoles";

/** Prepositions whose object completes a title, as in "trip to the zoo". */
const COMPLEMENT_PREPOSITIONS = createWordSet("to, with, vs, versus, against, of, from, for");
const ADVERBIAL_PREPOSITIONS = createWordSet("after, before, during, since, until, from");
/** Words whose object tends to be the event, as in "has a hearing check" and "for your boiler repair". */
const OBJECT_GOVERNORS = createWordSet(
  `has, have, for, about, take, welcome, celebrate, booked, scheduled, confirm, present, perform, got, play, playing,
  making, move, push, reschedule`,
);
const PEOPLE_NOUNS = createWordSet(`
  student, parent, family, families, kid, child, children, everyone, team, crew, technician, teacher, volunteer,
  friend, grader, boy, girl, staff, bus, door`);
/** Event nouns that stand for their members when they act, as in "the choir will perform". */
const GROUP_NOUNS = createWordSet("choir, class, club");
/** In "The pool opens on May 29", the event is the opening. */
const TRANSITION_VERBS = createWordSet("opens, reopens, closes, resume, resumes, ends, arrives");
const MODIFIER_TAGS = ["Adjective", "Adverb", "Possessive", "Value"];
const MIN_SCORE = 2.5;
/** A stated time already shows that the sentence is about an event, so its name needs less evidence. */
const MIN_SCORE_WITH_TIME = 1.5;
const TIME_NOUNS = createWordSet("day, time, week, night, evening, morning, afternoon, year");

/** Whether `phrase` is what "is on", "starts" or "will be held on" the date. */
function isScheduledSubject({ tokens }: NounPhrase, sentence: Token[]): boolean {
  const rest = sentence.slice(sentence.findIndex((token) => token === tokens.at(-1)) + 1);
  const [verbs = []] = splitRuns(rest, ({ role }) => role === "verb");
  const isSubject = rest[0] === verbs[0] || COMPLEMENT_PREPOSITIONS.has(rest[0]?.word ?? "");
  const nextToken = rest[rest.findIndex((token) => token === verbs.at(-1)) + 1];
  const hasOtherPredicate =
    nextToken?.word !== "place" && (nextToken?.role === "content" || /^an?$/.test(nextToken?.word ?? ""));
  return isSubject && SCHEDULING_VERBS.has(verbs.at(-1)?.word ?? "") && !hasOtherPredicate;
}

function isInUndatedClause({ tokens: [firstToken] }: NounPhrase, sentence: Token[]): boolean {
  const isDate = ({ date }: Token) => date !== undefined;
  return firstToken !== undefined && sentence.some(isDate) && !findClause(sentence, firstToken).some(isDate);
}

export function sumEvidence(evidence: [isPresent: boolean, weight: number][]): number {
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

/** Adds up the evidence that `phrase` names the event of `sentence`. */
function scorePhrase(phrase: NounPhrase, sentence: Token[], { topic }: ProseDocument): number {
  const { text, tokens, governor } = phrase;
  const headWord = tokens.at(-1)?.word ?? "";
  const isPerson =
    governor === "with" || hasWord(PEOPLE_NOUNS, headWord) || tokens.every(({ tags }) => tags.has("Person"));
  const isFiller =
    tokens[0]?.word === "same" ||
    tokens.every(
      ({ word, tags }) => tags.has("Value") || hasWord(MESSAGE_WORDS, word) || hasWord(TIME_NOUNS, word),
    );
  const lacksNoun = tokens.every(({ tags }) => MODIFIER_TAGS.some((tag) => tags.has(tag)));
  if (isFiller || ADVERBIAL_PREPOSITIONS.has(governor) || ((isPerson || lacksNoun) && !hasEventNoun(tokens)))
    return 0;
  const isCompound = tokens.length > 1;
  const isAgent = governor === "" && !isCompound && !isScheduledSubject(phrase, sentence);
  if (isAgent && GROUP_NOUNS.has(headWord)) return 0;
  return sumEvidence([
    [hasEventNoun(tokens), 3],
    [hasEventNoun(tokens.slice(-1)), 1],
    [isSpecificEventNoun(headWord), 1.5],
    [!isCompound && hasWord(GENERIC_EVENT_NOUNS, headWord), -1.5],
    [isCompound, 0.5],
    [(isCompound || topic === "") && OBJECT_GOVERNORS.has(governor), 1.5],
    [governor === INVITATION_GOVERNOR, 3],
    [tokens.filter(isCapitalized).length > 1, 2],
    [isScheduledSubject(phrase, sentence), 2.5],
    [measureTitleOverlap(text, topic) > 0.5, 1.5],
    [isInUndatedClause(phrase, sentence), -1.5],
  ]);
}

/** Whether two phrases make one name, as in "oil change and tire rotation". */
function isCoordination(
  left: NounPhrase | undefined,
  right: NounPhrase | undefined,
  sentence: Token[],
): boolean {
  const index = sentence.findIndex((token) => token === left?.tokens.at(-1));
  return (
    index >= 0 &&
    sentence[index + 1]?.word === "and" &&
    right !== undefined &&
    sentence[index + 2] === right.tokens[0]
  );
}

/** The noun phrase that most likely names the event, with its complement. */
export function readSentenceTitle(tokens: Token[], document: ProseDocument): string {
  const phrases = listNounPhrases(tokens);
  const places = listPlaces(phrases);
  const scores = phrases.map((phrase) =>
    places.includes(phrase) ? 0 : scorePhrase(phrase, tokens, document),
  );
  const minScore = tokens.some(({ date }) => date?.when.time) ? MIN_SCORE_WITH_TIME : MIN_SCORE;
  const bestIndex = scores.indexOf(Math.max(minScore, ...scores));
  const [best, next] = [phrases[bestIndex], phrases[bestIndex + 1]];
  if (!best) return "";
  const pair = [
    [phrases[bestIndex - 1], best],
    [best, next],
  ].find(([left, right]) => isCoordination(left, right, tokens));
  if (pair) return pair.map((phrase) => phrase?.text).join(" and ");
  const startIndex = tokens.findIndex((token) => token === best.tokens[0]);
  const withComplement = tokens.slice(
    startIndex,
    tokens.findIndex((token) => token === next?.tokens.at(-1)) + 1,
  );
  const isComplement =
    COMPLEMENT_PREPOSITIONS.has(next?.governor ?? "") &&
    withComplement[best.tokens.length]?.word === next?.governor;
  if (isComplement) return joinTokens(withComplement);
  const nextWord = tokens[startIndex + best.tokens.length]?.word ?? "";
  return TRANSITION_VERBS.has(nextWord) ? `${best.text} ${nextWord}` : best.text;
}
