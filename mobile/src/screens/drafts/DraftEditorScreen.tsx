import {
  canConfirmDraft,
  collectFieldErrors,
  convertPayload,
  diffFields,
  draftCollection,
  findDraftTarget,
  MAX_TITLE_LENGTH,
  pickFields,
} from "@wrenhouse/domain";
import type { Collection, Draft, DraftKind, DraftPayload } from "@wrenhouse/domain";
import { Card, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { SegmentedControl, type Option } from "../../controls/SegmentedControl";
import { useDraftActions } from "../../hooks/useDrafts";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { DRAFT_PRESENTERS } from "./presenters";
import { useDraftTarget } from "./useDraftTarget";

const INTERCHANGEABLE_KINDS: Option<DraftKind>[] = [
  { value: "event", label: "Event" },
  { value: "task", label: "Task" },
  { value: "reminder", label: "Reminder" },
  { value: "memory", label: "Note" },
];

/** Leaves out values that the schema rejects, so that the form shows its own defaults for them. */
function omitInvalidFields(collection: Collection, values: DraftPayload): DraftPayload {
  const { error } = collection.fieldsSchema.safeParse(values);
  const fieldErrors = error ? collectFieldErrors(error) : {};
  return pickFields(values, (field) => values[field] !== undefined && !(field in fieldErrors));
}

interface KindSelectorProps {
  options: Option<DraftKind>[];
  value: DraftKind;
  /** `editedValues` are those of the current kind's form, if the user changed any. */
  onChange: (kind: DraftKind, editedValues: DraftPayload | undefined) => void;
}

function KindSelector({ onChange, ...controlProps }: KindSelectorProps) {
  const { getValues, formState } = useFormContext();
  const { isDirty } = formState;
  return (
    <SegmentedControl
      label="Save as"
      {...controlProps}
      onChange={(kind) => onChange(kind, isDirty ? getValues() : undefined)}
    />
  );
}

function DraftEditor({ draft }: { draft: Draft }) {
  const { currentMember } = useHousehold();
  const { confirmDraft } = useDraftActions();
  const [target] = useState(useDraftTarget(draft));
  // The server ignores a second confirmation, and so the edits that it carries.
  const isPending = useRecord(draftCollection, draft.id)?.status === "pending";
  const [kind, setKind] = useState(draft.kind);
  const [editsByKind, setEditsByKind] = useState<Partial<Record<DraftKind, DraftPayload>>>({});
  const presenter = DRAFT_PRESENTERS[kind];
  const collection = findDraftTarget(kind);
  if (!presenter?.Form || !collection) return <MissingRecordScreen noun="draft" />;

  function changeKind(nextKind: DraftKind, editedValues = editsByKind[kind]) {
    if (editedValues)
      setEditsByKind({ [nextKind]: convertPayload(editedValues), ...editsByKind, [kind]: editedValues });
    setKind(nextKind);
  }

  const kindOptions = INTERCHANGEABLE_KINDS.filter((option) => canConfirmDraft(currentMember, option.value));
  const canChangeKind =
    !target && kindOptions.length > 1 && kindOptions.some((option) => option.value === draft.kind);
  const introduction = (
    <>
      {draft.rawText !== "" && (
        <Card>
          <Text variant="caption" color="secondary" selectable numberOfLines={draft.valid ? 4 : undefined}>
            “{draft.rawText}”
          </Text>
        </Card>
      )}
      {canChangeKind && <KindSelector options={kindOptions} value={kind} onChange={changeKind} />}
    </>
  );
  const payload = editsByKind[kind] ?? (kind === draft.kind ? draft.payload : convertPayload(draft.payload));

  return (
    <presenter.Form
      key={kind}
      frame={{
        title: "Edit draft",
        submitLabel: "Confirm",
        needsConnection: true,
        disabledReason: isPending ? undefined : "This draft was already confirmed or discarded",
        hasUnsavedInput: kind in editsByKind,
        introduction,
      }}
      initialValues={omitInvalidFields(collection, {
        title: draft.rawText.slice(0, MAX_TITLE_LENGTH),
        text: draft.rawText,
        ...target,
        ...pickFields(payload, (field) => payload[field] !== undefined),
      })}
      onSubmit={(fields) =>
        confirmDraft(draft, {
          kind,
          payload: target ? diffFields(collection, { ...target, ...payload }, fields) : fields,
        })
      }
    />
  );
}

export function DraftEditorScreen({ route }: ScreenProps<"DraftEditor">) {
  const [draft] = useState(useRecord(draftCollection, route.params.draftId));
  return draft ? <DraftEditor draft={draft} /> : <MissingRecordScreen noun="draft" />;
}
