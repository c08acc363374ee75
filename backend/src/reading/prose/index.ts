import type { Proposal } from "@wrenhouse/domain";
import { findChildIds } from "../names";
import { tagWords, type ReadingContext } from "../text";
import { isAdvertisement } from "./advertisements";
import { anchorPartialDays } from "./anchoredDates";
import { mergeFindings } from "./duplicates";
import { impliesEvent } from "./eventEvidence";
import { readEvent } from "./events";
import { addHeadingToTitle, addSourceToTitle } from "./contextTitles";
import type { Finding, Passage, ProseDocument, ProseSource } from "./passage";
import { isRelevant } from "./relevance";
import { applySharedDates, isUndatedSeries } from "./sharedDates";
import { isDated, splitStatements, type Statement } from "./statements";
import { isRequest, isTask, readTask } from "./tasks";
import type { TextBlock } from "./textBlock";
import { extractTopic } from "./topics";

export type { Finding, TextBlock };

/** How many statements on each side of a date can add to it. */
const PASSAGE_RADIUS = 8;
const FIRST_PERSON = /\b(?:i(?![-.]\w)|me)\b/i;

function isPersonName(name: string): boolean {
  return name !== "" && tagWords(name).every(({ tags }) => tags.has("Person"));
}

/** "We meet on Mondays at 4" is a schedule of its own, unless it follows the date that the series starts on. */
function startsSeries(statement: Statement, previous: Statement | undefined): boolean {
  return (
    isUndatedSeries(statement) &&
    !(previous?.paragraphIndex === statement.paragraphIndex && isDated(previous))
  );
}

function takeUntil(statements: Statement[], isBoundary: (statement: Statement) => boolean): Statement[] {
  const boundaryIndex = statements.findIndex(isBoundary);
  return boundaryIndex < 0 ? statements : statements.slice(0, boundaryIndex);
}

function listPassages(document: ProseDocument): Passage[] {
  const { statements } = document;
  const startsSection = ({ isHeading, tokens }: Statement) => isHeading && !tokens.some(({ date }) => date);
  return statements.map((statement, index) => ({
    statement,
    document,
    before: takeUntil(statements.slice(Math.max(0, index - PASSAGE_RADIUS), index).reverse(), isDated),
    after: takeUntil(
      statements.slice(index + 1, index + 1 + PASSAGE_RADIUS),
      (each) => isDated(each) || startsSection(each),
    ),
  }));
}

function readEvents(passages: Passage[]): Map<Passage, Finding> {
  const events = new Map<Passage, Finding>();
  let previousEvent: Finding | undefined;
  for (const [index, passage] of passages.entries()) {
    const { statement } = passage;
    const isCandidate = isDated(statement)
      ? !isTask(statement)
      : startsSeries(statement, passages[index - 1]?.statement);
    const event = isCandidate ? readEvent(passage, previousEvent) : undefined;
    if (event) events.set(passage, (previousEvent = event));
  }
  for (const [passage, { payload, update }] of events) {
    // The title selects the event to cancel. Under the subject "Hockey game", "Brunch is cancelled" leaves the game.
    if (update?.action === "cancel") continue;
    const title = addHeadingToTitle(String(payload.title), passage);
    payload.title = events.size === 1 ? addSourceToTitle(title, passage.document) : title;
  }
  return events;
}

/** A task belongs to the event in its paragraph, or to the only event of the text. */
function findEventTitle({ statement }: Passage, events: Map<Passage, Finding>): string | undefined {
  const [, event] =
    [...events].find(
      ([each]) => events.size === 1 || each.statement.paragraphIndex === statement.paragraphIndex,
    ) ?? [];
  return event && String(event.payload.title);
}

function readPassages(passages: Passage[]): Finding[] {
  const events = readEvents(passages);
  return passages.flatMap((passage) => {
    const isDeadline = isDated(passage.statement) && isTask(passage.statement);
    return (isDeadline ? readTask(passage, findEventTitle(passage, events)) : events.get(passage)) ?? [];
  });
}

/** For a personal message in which no statement announces an event outright. */
function readImpliedEvent(passages: Passage[]): Finding | undefined {
  for (const passage of passages) {
    const { statement, document } = passage;
    const isCandidate = document.isPersonal && isDated(statement) && !isTask(statement);
    const event = isCandidate && readEvent(passage, undefined, impliesEvent);
    if (!event) continue;
    return {
      ...event,
      payload: { ...event.payload, title: addSourceToTitle(String(event.payload.title), document) },
    };
  }
  return undefined;
}

/**
 * A request with no date counts only in a text that has nothing else, since most letters have incidental
 * ones.
 */
function readUndatedRequest(passages: Passage[]): Finding | undefined {
  const passage = passages.find(({ statement }) => isRequest(statement));
  return passage && readTask(passage, undefined);
}

/** Finds the events, deadlines, changes and cancellations in a letter, each with its source sentence. */
export function listProseFindings(
  blocks: TextBlock[],
  context: ReadingContext,
  source: ProseSource = {},
): Finding[] {
  const { topic = "", senderName = "", memberIds = [] } = source;
  const text = [topic, ...blocks.map((block) => block.text)].join("\n");
  if (isAdvertisement(text)) return [];

  const statements = applySharedDates(
    anchorPartialDays(splitStatements(blocks, context)).filter((statement) => isRelevant(statement, context)),
  );
  const passages = listPassages({
    text,
    statements,
    context,
    senderName,
    memberIds,
    isPersonal: FIRST_PERSON.test(text) || isPersonName(senderName),
    childIds: findChildIds([text, ...statements.map((statement) => statement.text)].join("\n"), context),
    topic: extractTopic(topic, context),
  });
  const findings = mergeFindings(readPassages(passages), context.timeZone);
  if (findings.length > 0) return findings;
  const finding = readImpliedEvent(passages) ?? readUndatedRequest(passages);
  return finding ? [finding] : [];
}

/**
 * For callers that do not compare with the calendar: a moved event is proposed as new, and a cancelled one is
 * not.
 */
export function readProse(blocks: TextBlock[], context: ReadingContext, source?: ProseSource): Proposal[] {
  return listProseFindings(blocks, context, source).flatMap(({ update, ...proposal }) =>
    update?.action === "cancel" ? [] : proposal,
  );
}
