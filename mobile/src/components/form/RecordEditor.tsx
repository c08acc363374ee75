import { diffFields, type Collection, type FieldsOf, type InputOf } from "@wrenhouse/domain";
import { useState, type ComponentType } from "react";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useRecord } from "../../hooks/useRecords";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import { IconButton } from "../../controls/IconButton";
import { MissingRecordScreen } from "../MissingRecordScreen";
import type { RecordFormProps } from "./FormScreen";

interface Props<C extends Collection> {
  collection: C;
  /** Absent when adding. */
  recordId?: string;
  /** What users call the record, such as "reminder". */
  noun: string;
  Form: ComponentType<RecordFormProps<FieldsOf<C>>>;
  newRecordValues?: Partial<FieldsOf<C>>;
  /** Shows Delete in the header, for a record that has no detail screen. */
  isDeletable?: boolean;
}

/** Adds or edits one record through the outbox. */
export function RecordEditor<C extends Collection>({
  collection,
  recordId,
  noun,
  Form,
  newRecordValues = {},
  isDeletable,
}: Props<C>) {
  const closeScreen = useCloseScreen();
  const { writer } = useSyncEngine();
  const deleteWithUndo = useDeleteWithUndo();
  // Changes are measured against the record as it was opened, so that another person's edits are not sent back.
  const [openedRecord] = useState(useRecord(collection, recordId));

  if (recordId === undefined) {
    return (
      <Form
        frame={{ title: `New ${noun}`, submitLabel: "Save" }}
        initialValues={newRecordValues}
        onSubmit={(fields) => writer.createRecord(collection, fields as InputOf<C> & object)}
      />
    );
  }
  if (!openedRecord) return <MissingRecordScreen noun={noun} />;

  const deleteRecord = async () => {
    await deleteWithUndo(collection, recordId, `Deleted the ${noun}`);
    closeScreen();
  };
  const headerActions = isDeletable && (
    <IconButton icon="trash-outline" color="danger" label={`Delete ${noun}`} onPress={deleteRecord} />
  );
  return (
    <Form
      frame={{ title: `Edit ${noun}`, submitLabel: "Save", headerActions }}
      initialValues={openedRecord}
      onSubmit={(fields) =>
        writer.editRecord(collection, recordId, diffFields<FieldsOf<C>>(collection, openedRecord, fields))
      }
    />
  );
}
