import {
  cancelOccurrences,
  changeOccurrences,
  diffFields,
  diffSeries,
  eventCollection,
  findSeriesOccurrence,
  getDayAt,
  pickFields,
} from "@wrenhouse/domain";
import type { EventFields, OccurrenceSelection, Series, SeriesEditTarget } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { ConflictError, parseOrThrow } from "../../errors";
import { listSeriesRecords } from "../../models/events";
import { deleteRecord, editRecord, isDeleted } from "../records/recordCommands";
import { getRecord } from "../records/recordQueries";
import { insertRecord, updateRecord } from "../records/recordStore";
import { eventRules } from "./eventRules";

function findEditTarget(
  caller: Caller,
  eventId: string,
  selection: OccurrenceSelection,
): SeriesEditTarget | undefined {
  const { id: familyId, timeZone } = caller.family;
  const event = getRecord(caller, eventRules, eventId);
  if (event.rrule === null && event.seriesId === null) {
    throw new ConflictError("not_a_series", "This event doesn't repeat.");
  }
  const series = listSeriesRecords(caller.database, familyId, event.seriesId ?? event.id);
  const occurrence = findSeriesOccurrence(series, selection.originalDay, timeZone);
  const today = getDayAt(caller.editedAtMs, timeZone);
  return occurrence && { series, occurrence, scope: selection.scope, today, timeZone };
}

/** Only `editedFields` of a created record get the caller's edit time, so that its copied fields lose to any edit. */
function storeSeries(caller: Caller, before: Series, after: Series, editedFields: string[] = []): void {
  const { created, updated, deleted } = diffSeries(before, after);
  for (const record of created) {
    insertRecord(caller, eventRules, record);
    editRecord(
      caller,
      eventRules,
      record.id,
      pickFields(record, (field) => editedFields.includes(field)),
    );
  }
  for (const { record, changes } of updated) {
    // Like a delete, a cancellation wins over any edit.
    if (changes.isCancelled) updateRecord(caller, eventRules, record, changes);
    else editRecord(caller, eventRules, record.id, changes);
  }
  for (const { id } of deleted) deleteRecord(caller, eventRules, id);
}

/** `eventId` is any record of the series. `body` holds the changed fields of the selected occurrence. */
export function changeSeries(
  caller: Caller,
  eventId: string,
  selection: OccurrenceSelection,
  body: object,
): void {
  caller.database.transaction(() => {
    const target = findEditTarget(caller, eventId, selection);
    if (!target) throw new ConflictError("occurrence_missing", "This event is no longer on that day.");
    const fields = parseOrThrow(eventCollection.fieldsSchema, {
      ...target.occurrence,
      ...body,
      ...(selection.scope === "this" && { rrule: null }),
    });
    const changes = diffFields<EventFields>(eventCollection, target.occurrence, fields);
    storeSeries(caller, target.series, changeOccurrences(target, changes), Object.keys(changes));
  });
}

/** Cancelling what is already gone changes nothing. */
export function cancelSeries(caller: Caller, eventId: string, selection: OccurrenceSelection): void {
  caller.database.transaction(() => {
    if (isDeleted(caller, eventCollection, eventId)) return;
    const target = findEditTarget(caller, eventId, selection);
    if (target) storeSeries(caller, target.series, cancelOccurrences(target));
  });
}
