import { createDayRange, getDayOf, listOccurrences, occurrenceSelectionSchema } from "@wrenhouse/domain";
import type { Draft, DraftPayload, EventFields, Occurrence } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { parseOrThrow } from "../../errors";
import { eventTable } from "../../models/events";
import { searchEvents } from "../../models/textSearch";
import { applyDraftToCollection } from "../drafts/decideDraft";
import { eventRules } from "./eventRules";
import { cancelSeries, changeSeries } from "./seriesCommands";

function listWords(title: string): string[] {
  return title.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [title];
}

/** "Soccer" matches "Soccer practice", but "Soccer match" does not. */
function haveMatchingTitles(left: string, right: string): boolean {
  const [leftWords, rightWords] = [listWords(left), listWords(right)];
  return (
    leftWords.every((word) => rightWords.includes(word)) ||
    rightWords.every((word) => leftWords.includes(word))
  );
}

function isCoveredBy(fields: EventFields, occurrence: Occurrence): boolean {
  const hasSameTime = fields.allDay
    ? fields.end <= occurrence.end || !occurrence.allDay
    : fields.start === occurrence.start;
  const hasSameMembers =
    occurrence.memberIds.length === 0 || fields.memberIds.every((id) => occurrence.memberIds.includes(id));
  const hasSameRepetition = fields.rrule === null || occurrence.seriesId !== null;
  return (
    hasSameTime && hasSameMembers && hasSameRepetition && haveMatchingTitles(fields.title, occurrence.title)
  );
}

/** A draft with no time also matches a timed occurrence on its day. */
function findDuplicateEventId({ database, family }: Caller, fields: EventFields): string | undefined {
  const range = createDayRange(getDayOf(fields.start, family.timeZone));
  const titleWords = listWords(fields.title);
  const events = searchEvents(database, family.id, range, (text) =>
    titleWords.some((word) => text.toLowerCase().includes(word)),
  );
  return listOccurrences(events, range, family.timeZone).find((occurrence) => isCoveredBy(fields, occurrence))
    ?.id;
}

/** A payload with `originalDay`, and optionally `scope`, selects occurrences of the target's series. */
function applyEventDraft(caller: Caller, draft: Draft, payload: DraftPayload): string {
  const { targetId, action } = draft;
  if (targetId === null) return applyDraftToCollection(caller, eventRules, draft, payload);
  if (!payload.originalDay) {
    // Deleting only an override or a later segment would bring back the occurrences that it replaced.
    const seriesId =
      action === "cancel" ? eventTable.find(caller.database, caller.family.id, targetId)?.seriesId : null;
    return applyDraftToCollection(caller, eventRules, { ...draft, targetId: seriesId ?? targetId }, payload);
  }
  const selection = parseOrThrow(occurrenceSelectionSchema, payload);
  if (action === "cancel") cancelSeries(caller, targetId, selection);
  else changeSeries(caller, targetId, selection, payload);
  return targetId;
}

/** The rules that the feature registers. The draft hooks are added here, because they use `eventRules` themselves. */
export const eventRulesWithDrafts: typeof eventRules = {
  ...eventRules,
  findDuplicateId: findDuplicateEventId,
  applyDraft: applyEventDraft,
};
