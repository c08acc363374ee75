import { diffFields, eventCollection, formatDay, isSeriesOccurrence } from "@wrenhouse/domain";
import type { EventFields, SeriesOccurrence, SeriesScope } from "@wrenhouse/domain";
import { useState } from "react";
import { Field } from "../../components/form/Field";
import { RecordEditor } from "../../components/form/RecordEditor";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { SegmentedControl } from "../../controls/SegmentedControl";
import { useHousehold } from "../../hooks/useHousehold";
import type { ScreenProps } from "../../routeParams";
import { EventForm } from "./form/EventForm";
import { useDefaultStart } from "./form/useDefaultStart";
import { SERIES_SCOPE_OPTIONS } from "./seriesScopes";
import { useOccurrence } from "./occurrences/useOccurrences";
import { useSeriesActions } from "./useSeriesActions";

function SeriesEditor({ occurrence }: { occurrence: SeriesOccurrence }) {
  const [scope, setScope] = useState<SeriesScope>("this");
  const { changeSeries } = useSeriesActions(occurrence);
  const dayText = formatDay(occurrence.originalDay, useHousehold().family.locale);
  const hints = {
    this: `Only the one on ${dayText} changes.`,
    following: `Every one from ${dayText} on changes.`,
    all: "Every one changes, but past ones stay on their days.",
  };
  const introduction = (
    <Field label="Change" hint={hints[scope]}>
      <SegmentedControl label="Change" options={SERIES_SCOPE_OPTIONS} value={scope} onChange={setScope} />
    </Field>
  );
  const unchangedFields: EventFields = scope === "this" ? { ...occurrence, rrule: null } : occurrence;

  return (
    <EventForm
      frame={{ title: "Edit event", submitLabel: "Save", introduction }}
      initialValues={{ ...occurrence, scope }}
      onSubmit={(fields) => changeSeries(scope, diffFields(eventCollection, unchangedFields, fields))}
    />
  );
}

export function EventEditorScreen({ route }: ScreenProps<"EventEditor">) {
  const { eventId, day, start, memberIds } = route.params;
  const getDefaultStart = useDefaultStart();
  // Changes are measured against the occurrence as it was opened.
  const [occurrence] = useState(useOccurrence(route.params));

  if (eventId !== undefined && !occurrence) return <MissingRecordScreen noun="event" />;
  if (occurrence && isSeriesOccurrence(occurrence)) return <SeriesEditor occurrence={occurrence} />;
  return (
    <RecordEditor
      collection={eventCollection}
      recordId={eventId}
      noun="event"
      Form={EventForm}
      newRecordValues={{ start: start ?? getDefaultStart(day), memberIds }}
    />
  );
}
