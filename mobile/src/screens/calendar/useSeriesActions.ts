import {
  cancelOccurrences,
  changeOccurrences,
  diffSeries,
  eventCollection,
  selectSeries,
} from "@wrenhouse/domain";
import type { EventFields, Series, SeriesEditTarget, SeriesOccurrence, SeriesScope } from "@wrenhouse/domain";
import { showUndoToast } from "../../toasts";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import { buildEffects, type Effect } from "../../offline/outboxEntry";

function buildSeriesEffects(before: Series, after: Series): Effect[] {
  return buildEffects(eventCollection, diffSeries(before, after));
}

/** Each action is one outbox entry, however many of the series' records it changes. */
export function useSeriesActions(occurrence: SeriesOccurrence) {
  const { views, writer } = useSyncEngine();
  const { timeZone } = useHousehold().family;
  const today = useToday();
  const { seriesId, originalDay, title } = occurrence;

  function getEditTarget(scope: SeriesScope): SeriesEditTarget {
    return {
      series: selectSeries(views.getView(eventCollection).records, seriesId),
      occurrence,
      scope,
      today,
      timeZone,
    };
  }

  async function changeSeries(scope: SeriesScope, changes: Partial<EventFields>): Promise<void> {
    if (Object.keys(changes).length === 0) return;
    const target = getEditTarget(scope);
    await writer.enqueueCommand({
      method: "POST",
      path: `/events/${seriesId}/change`,
      body: { ...changes, originalDay, scope },
      label: `Change ${title}`,
      effects: buildSeriesEffects(target.series, changeOccurrences(target, changes)),
    });
  }

  async function cancelSeries(scope: SeriesScope): Promise<void> {
    const target = getEditTarget(scope);
    const undoCancel = await writer.enqueueUndoableCommand({
      method: "POST",
      path: `/events/${seriesId}/cancel`,
      body: { originalDay, scope },
      label: `Delete ${title}`,
      effects: buildSeriesEffects(target.series, cancelOccurrences(target)),
    });
    showUndoToast(scope === "this" ? "Deleted the event" : "Deleted the events", undoCancel);
  }

  return { changeSeries, cancelSeries };
}
