import { noteCollection, type FieldsOf } from "@wrenhouse/domain";
import { RADIUS } from "@wrenhouse/ui";
import { useState } from "react";
import type { Control } from "react-hook-form";
import { Field, useField } from "../../components/form/Field";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { StoredImage } from "../../components/StoredImage";
import { TextBox } from "../../components/TextBox";
import { useRecord } from "../../hooks/useRecords";

export type NoteFields = FieldsOf<typeof noteCollection>;

function TagsField({ control }: { control: Control<NoteFields> }) {
  const { value: tags, setValue, error } = useField<NoteFields, string[]>({ control, name: "tags" });
  const [typedText, setTypedText] = useState(tags.join(", "));

  function handleChange(text: string) {
    setTypedText(text);
    setValue(text.split(/[,;#]/));
  }

  return (
    <Field label="Tags" hint="Separate them with commas, like school, health" error={error}>
      <TextBox
        label="Tags"
        value={typedText}
        onChangeText={handleChange}
        autoCapitalize="none"
        isInvalid={error !== undefined}
      />
    </Field>
  );
}

export function NoteForm({ frame, initialValues, onSubmit }: RecordFormProps<NoteFields>) {
  const form = useSchemaForm(noteCollection.fieldsSchema, { text: "", tags: [], ...initialValues }, onSubmit);
  const imagePath = useRecord(noteCollection, initialValues.id)?.imagePath;
  return (
    <FormScreen frame={frame} form={form}>
      <TextField
        control={form.control}
        name="text"
        label="Note"
        multiline
        autoFocus={!initialValues.text}
        style={{ minHeight: 160 }}
      />
      <TagsField control={form.control} />
      {imagePath && (
        <StoredImage
          path={imagePath}
          label="The note's photo"
          contentFit="contain"
          style={{ aspectRatio: 1, borderRadius: RADIUS.card }}
        />
      )}
    </FormScreen>
  );
}
