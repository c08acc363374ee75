import { noteCollection, type FieldsOf } from "@wrenhouse/domain";
import { useState } from "react";
import type { Control } from "react-hook-form";
import { Field, useField } from "../../components/form/Field";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { TextBox } from "../../components/TextBox";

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
    </FormScreen>
  );
}
