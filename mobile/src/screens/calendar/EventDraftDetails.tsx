import type { Draft } from "@wrenhouse/domain";
import { Notice } from "../../components/Notice";
import { ClashNotices } from "./occurrences/ClashNotices";
import type { EventFormValues } from "./form/EventForm";

const SCOPE_MESSAGES = {
  this: "Only this one, not its repeats.",
  following: "This one and all that follow.",
  all: "Every one of these events.",
};

export function EventDraftDetails({ fields, draft }: { fields: EventFormValues; draft: Draft }) {
  return (
    <>
      {fields.seriesId && (
        <Notice tone="neutral" icon="repeat" message={SCOPE_MESSAGES[fields.scope ?? "all"]} />
      )}
      {draft.action !== "cancel" && (
        <ClashNotices subject={fields} ignoredId={fields.seriesId ?? draft.targetId ?? draft.duplicateOfId} />
      )}
    </>
  );
}
