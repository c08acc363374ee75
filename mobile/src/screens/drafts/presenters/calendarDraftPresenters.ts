import {
  describeRecurrence,
  eventCollection,
  findSeriesOccurrence,
  formatTimeSpan,
  joinDetails,
  moveSpanToDay,
  occurrenceSelectionSchema,
  parseRrule,
  selectSeries,
} from "@wrenhouse/domain";
import { defineDraftPresenter, type DraftPresenters } from "./draftPresenter";
import { EventDraftDetails } from "../../calendar/EventDraftDetails";
import { EventForm, type EventFormValues } from "../../calendar/form/EventForm";

export const calendarDraftPresenters: DraftPresenters = {
  event: defineDraftPresenter<EventFormValues>({
    noun: "event",
    icon: "calendar",

    summarize(fields, { today, family }) {
      const rule = fields.scope === "this" ? null : parseRrule(fields.rrule);
      const detail = joinDetails(
        formatTimeSpan(fields, today, family),
        rule && describeRecurrence(rule, family.locale),
        fields.location,
      );
      return { title: fields.title, detail, memberIds: fields.memberIds };
    },

    resolveTarget(target, draft, { views, family }) {
      const { data: selection } = occurrenceSelectionSchema.safeParse(draft.payload);
      if (!selection) return target;
      const { originalDay, scope } = selection;
      // Confirming can remove the occurrence, and its card must still say which one it was.
      if (draft.status !== "pending")
        return { ...target, ...moveSpanToDay(target, originalDay, family.timeZone), scope };
      const series = selectSeries(views.getView(eventCollection).records, target.seriesId ?? target.id);
      const occurrence = findSeriesOccurrence(series, originalDay, family.timeZone);
      return occurrence && { ...occurrence, scope };
    },

    Form: EventForm,
    CardDetails: EventDraftDetails,
  }),
};
