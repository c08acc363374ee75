import type { Day, Draft, DraftKind, DraftPayload } from "@wrenhouse/domain";
import type { IconName } from "@wrenhouse/ui";
import type { ComponentType } from "react";
import type { RecordFormProps } from "../../../components/form/FormScreen";
import type { Household } from "../../../hooks/useHousehold";
import type { RecordViews } from "../../../offline/recordViews";

export interface DraftSummary {
  title: string;
  detail: string;
  memberIds?: readonly (string | null)[];
}

export interface SummaryContext extends Household {
  today: Day;
  views: RecordViews;
}

/** How one kind of draft is shown and edited. */
interface DraftPresenter<Fields> {
  /** What users call the record, such as "reminder". */
  noun: string;
  icon: IconName;
  summarize: (fields: Fields, context: SummaryContext) => DraftSummary;
  /** Narrows the target of a change or cancellation, as from a series to the occurrence that the draft names. */
  resolveTarget?: (
    target: Fields & { id: string },
    draft: Draft,
    context: SummaryContext,
  ) => Fields | undefined;
  /** The same form that adds the record by hand. A draft without one cannot be edited. */
  Form?: ComponentType<RecordFormProps<Fields>>;
  /** Further content for the card, such as a clash with another event. */
  CardDetails?: ComponentType<{ fields: Fields; draft: Draft }>;
}

export type DraftPresenters = Partial<Record<DraftKind, DraftPresenter<DraftPayload>>>;

/** The cast is safe because only payloads that passed their schema reach `summarize` and `CardDetails`. */
export function defineDraftPresenter<Fields>(
  presenter: DraftPresenter<Fields>,
): DraftPresenter<DraftPayload> {
  return presenter as unknown as DraftPresenter<DraftPayload>;
}
