import {
  addDays,
  createDayRange,
  getDayOf,
  getSpanDays,
  hasEnded,
  toInstant,
  type DayRange,
} from "@wrenhouse/domain";
import type { EntryLink } from "../../../models/conversations";
import type { When } from "../../../reading/dates";
import { findMemberIds, findPossibleMemberIds } from "../../../reading/names";
import type { RecordReference } from "../../../reading/speech/intents";
import { createTextScorer, findBestMatches } from "../../../reading/speech/questions/searchTerms";
import { getTimeWindow } from "../../../reading/speech/questions/timeWindow";
import type { Turn } from "../turn";
import { listEntries, type Entry, type EntryKind } from "./listEntries";

/** Most searches end in the first window, which is far cheaper to list. */
const SEARCH_WINDOW_DAY_COUNTS = [45, 400];

/** Returns the days that `when` names, or undefined if it names none. A time alone means today. */
export function getStatedRange(
  { today }: Turn,
  { day, lastDay, time, dayPeriod }: When,
): DayRange | undefined {
  if (day) return { from: day, to: addDays(lastDay ?? day, 1) };
  return time || dayPeriod ? createDayRange(today) : undefined;
}

function createTimeFilter(turn: Turn, reference: RecordReference): (entry: Entry) => boolean {
  const { context, today } = turn;
  const range = getStatedRange(turn, reference.when);
  if (!range) return () => true;
  const timeWindow = getTimeWindow(reference, range.from, context);
  return ({ link, start, end = start }) => {
    if (start === null || end === null) return false;
    const isOverdue =
      link.kind !== "event" && range.from === today && getDayOf(start, context.timeZone) < today;
    const { firstDay, lastDay } = getSpanDays({ start, end }, context.timeZone);
    if (!isOverdue && (firstDay >= range.to || lastDay < range.from)) return false;
    const isTimedEvent = link.kind === "event" && start !== firstDay;
    return !timeWindow || !isTimedEvent || (start < timeWindow.end && end > timeWindow.start);
  };
}

function listOwnerIds({ context: { members } }: Turn, { link, memberIds, searchText }: Entry): string[] {
  if (link.kind === "memory") return findPossibleMemberIds(searchText, members);
  return memberIds.length > 0 ? memberIds : findMemberIds(searchText, members);
}

/** Keeps the entries of the named members. An entry that names nobody may be anyone's. */
function filterByMembers(turn: Turn, entries: Entry[], { memberIds, terms }: RecordReference): Entry[] {
  if (memberIds.length === 0) return entries;
  const isOwn = (entry: Entry) => listOwnerIds(turn, entry).some((id) => memberIds.includes(id));
  if (terms.length > 0 && entries.some(isOwn)) return entries.filter(isOwn);
  const isShared = (entry: Entry) =>
    listOwnerIds(turn, entry).length === 0 && (terms.length > 0 || entry.link.kind !== "task");
  return entries.filter((entry) => isOwn(entry) || isShared(entry));
}

export function filterEntries(
  turn: Turn,
  entries: Entry[],
  reference: RecordReference,
  scoreText = createTextScorer(reference.terms),
): Entry[] {
  const candidates = entries
    .filter(({ searchText }) => scoreText(searchText) > 0)
    .filter(createTimeFilter(turn, reference));
  return findBestMatches(filterByMembers(turn, candidates, reference), ({ searchText }) =>
    scoreText(searchText),
  );
}

/** Keeps one occurrence of each series, and drops what has ended unless nothing else is left. */
function keepNextOccurrences(turn: Turn, entries: Entry[]): Entry[] {
  const upcoming = entries.filter(
    (entry) => !hasEnded({ end: entry.end }, toInstant(turn.context.referenceMs)),
  );
  const firstBySeries = new Map(
    (upcoming.length > 0 ? upcoming : entries)
      .toReversed()
      .map((entry) => [entry.seriesId ?? entry.link.id, entry]),
  );
  return entries.filter((entry) => firstBySeries.get(entry.seriesId ?? entry.link.id) === entry);
}

/** Finds the entries of `kinds` that fit `reference` best. With no stated day it looks ahead, nearest first. */
export function findEntries(turn: Turn, reference: RecordReference, kinds: readonly EntryKind[]): Entry[] {
  const scoreText = createTextScorer(reference.terms);
  const statedRange = getStatedRange(turn, reference.when);
  const mayMatch = (searchText: string) => scoreText(searchText) > 0;
  const search = (range: DayRange, searchedKinds: readonly EntryKind[]) =>
    filterEntries(
      turn,
      searchedKinds.flatMap((kind) =>
        listEntries(turn, kind, { range, isRangeStated: range === statedRange, mayMatch }),
      ),
      reference,
      scoreText,
    );

  if (statedRange) return search(statedRange, kinds);
  for (const [index, dayCount] of SEARCH_WINDOW_DAY_COUNTS.entries()) {
    const entries = search(
      createDayRange(turn.today, dayCount),
      kinds.filter((kind) => index === 0 || kind === "event"),
    );
    if (entries.length > 0) return keepNextOccurrences(turn, entries);
  }
  return [];
}

export function findLinkedEntry(
  turn: Turn,
  { kind, id, originalDay }: Omit<EntryLink, "label">,
): Entry | undefined {
  const range = createDayRange(turn.today, Math.max(...SEARCH_WINDOW_DAY_COUNTS));
  return listEntries(turn, kind, { range, mayMatch: (_text, recordId) => recordId === id }).find(
    ({ link }) => link.id === id && (!originalDay || link.originalDay === originalDay),
  );
}
