import { findMemberMentions } from "../names";
import { cleanTitle, createWordSet, foldText, hasWord, pattern, removeSpans, splitWords } from "../text";
import { GENERIC_EVENT_NOUNS, hasPlaceHead, MESSAGE_WORDS, namesEvent } from "../vocabulary";
import { OPPONENT } from "./eventTitles";
import { isPlaceLine, hasEventNoun } from "./nounPhrases";
import { isAboutTopic, type Passage, type ProseDocument } from "./passage";
import { readSentenceTitle, sumEvidence } from "./sentenceTitles";
import { isFragment, type Statement } from "./statements";
import { measureTitleOverlap } from "./titleOverlap";
import { extractTopic } from "./topics";

const MAX_HEADING_WORDS = 9;
const MAX_TOPIC_WORDS = 6;
const MAX_VAGUE_TOPIC_WORDS = 4;
/** A nearby line must score above this to be a better title than the topic. */
const TOPIC_SCORE = 3.5;
const UNSPECIFIC_WORDS = createWordSet(
  "time, first, last, big, annual, regular, same, special, great, fun, make-up, makeup, order, received, ticket",
);
const GREETING = pattern`^(?:hi|hello|hey|dear)\b`;
/** "Good morning", "Thanks" or "Best wishes,". */
const COURTESY = pattern`^(?:good \w+|thanks?)\b|^\S+(?: \S+){0,2}[,!]$`;

function removeMembers(title: string, { context }: ProseDocument): string {
  return removeSpans(title, findMemberMentions(title, context.members));
}

/** Whether `title` could be any event, as "Practice" or "Sam's first appointment" could. */
function isGenericTitle(title: string, document: ProseDocument): boolean {
  const words = splitWords(removeMembers(title, document));
  const wordLists = [GENERIC_EVENT_NOUNS, MESSAGE_WORDS, UNSPECIFIC_WORDS];
  return words.every(({ folded }) => /^\d+$/.test(folded) || wordLists.some((list) => hasWord(list, folded)));
}

function readNeighborTitle(statement: Statement, document: ProseDocument): string {
  const { tokens, text, rawText, fields } = statement;
  if (fields.title) return fields.title;
  if (!isFragment(statement) && document.isPersonal && /^thank/i.test(text)) return "";
  if (!isFragment(statement)) return readSentenceTitle(tokens, document);
  const isOtherKindOfLine =
    GREETING.test(rawText) || (!hasEventNoun(tokens) && (COURTESY.test(rawText) || /: ./.test(rawText)));
  return tokens.length > MAX_HEADING_WORDS || isOtherKindOfLine || isPlaceLine(tokens)
    ? ""
    : extractTopic(text, document.context);
}

/** Lists what the text around a statement is about, likeliest first. */
export function listContextTitles({ statement, before, document }: Passage): string[] {
  const candidates = before.map((neighbor, index) => {
    const title = readNeighborTitle(neighbor, document);
    const paragraphDistance = statement.paragraphIndex - neighbor.paragraphIndex;
    const isTitleLine =
      neighbor.fields.title !== undefined || (isFragment(neighbor) && !/[.?]$/.test(neighbor.rawText));
    const score = sumEvidence([
      [hasEventNoun(neighbor.tokens), 2],
      [neighbor.isHeading, 1],
      // A line of figures, such as a running time or an account number, is a detail.
      [isTitleLine && /\d+\b.*\d/.test(title) && !namesEvent(title), -3],
      [isTitleLine, 1],
      [isTitleLine && index === 0, 1],
      [paragraphDistance === 0, 1],
      [paragraphDistance <= 1, 2],
      [paragraphDistance <= 1 && measureTitleOverlap(title, document.topic) > 0.5, 4],
    ]);
    return { title, score };
  });
  return [...candidates, { title: document.topic, score: TOPIC_SCORE }]
    .sort((left, right) => right.score - left.score)
    .flatMap(({ title }) => title || []);
}

/** Lists the events that the rest of a statement's paragraph names. */
export function listLaterTitles({ statement, after, document }: Passage): string[] {
  return after
    .filter(
      ({ paragraphIndex, tokens }) => paragraphIndex === statement.paragraphIndex && hasEventNoun(tokens),
    )
    .flatMap(({ tokens }) => readSentenceTitle(tokens, document) || []);
}

/** Completes a missing or generic title from the text around it: "Class" becomes "Beginner Judo class". */
export function completeTitle(ownTitle: string, contextTitles: string[], document: ProseDocument): string {
  if (OPPONENT.test(ownTitle)) return cleanTitle(`${document.topic || "Game"} ${ownTitle}`);
  if (/^with /i.test(ownTitle))
    return cleanTitle(`${completeTitle("", contextTitles, document).replace(/ with .*/, "")} ${ownTitle}`);
  if (!isGenericTitle(ownTitle, document)) return cleanTitle(ownTitle);
  const specificTitles = contextTitles.filter((title) => !isGenericTitle(title, document));
  const statedTitle = ownTitle || (contextTitles.slice(0, 1).find(namesEvent) ?? "");
  const noun = foldText(statedTitle).replace(/^.* |s$/g, "");
  const fullerTitle = specificTitles.find((title) => foldText(title).includes(noun));
  if (fullerTitle) return cleanTitle(fullerTitle);
  const qualifier = specificTitles[0] ?? document.senderName;
  return cleanTitle(
    [qualifier, cleanTitle(statedTitle || (contextTitles[0] ?? ""))].filter(Boolean).join(": "),
  );
}

/** `topic` is the subject or heading that an event has to itself, which may say more than its sentence did. */
function addTopic(title: string, topic: string, document: ProseDocument): string {
  const isOnlyPlace = hasPlaceHead(splitWords(title).map(({ folded }) => folded));
  const isInformative = !isGenericTitle(topic, document) || (isOnlyPlace && namesEvent(topic));
  if (!isInformative || splitWords(topic).length > MAX_TOPIC_WORDS) return title;
  // The title is only the end of a name: the "House" of "Graduation open house".
  if (foldText(topic).endsWith(` ${foldText(title)}`)) return topic;
  if (isAboutTopic(document) && namesEvent(topic) && !namesEvent(title)) return topic;
  const isMoreSpecific =
    isAboutTopic(document) || namesEvent(topic) || !namesEvent(title) || isGenericTitle(title, document);
  return isMoreSpecific && measureTitleOverlap(title, topic) === 0 ? cleanTitle(`${topic}: ${title}`) : title;
}

/** Adds the heading of a newsletter's section to the title of the first event under it. */
export function addHeadingToTitle(title: string, { statement, before, document }: Passage): string {
  const heading = isFragment(statement) ? undefined : before.find(({ isHeading }) => isHeading);
  const topic = extractTopic(heading?.text ?? "", document.context);
  return namesEvent(topic) ? addTopic(title, topic, document) : title;
}

/** For the only event of a text. The sender is named where nothing else says what the event is. */
export function addSourceToTitle(title: string, document: ProseDocument): string {
  const { topic, senderName } = document;
  const fullTitle = addTopic(title, topic, document);
  const isOnlyTopic =
    foldText(fullTitle) === foldText(topic) &&
    !namesEvent(topic) &&
    !/'s /i.test(topic) &&
    splitWords(topic).length <= MAX_VAGUE_TOPIC_WORDS;
  return isOnlyTopic && senderName ? cleanTitle(`${senderName}: ${topic}`) : fullTitle;
}
