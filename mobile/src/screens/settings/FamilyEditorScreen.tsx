import { familyCollection, type FieldsOf } from "@wrenhouse/domain";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { RecordEditor } from "../../components/form/RecordEditor";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useHousehold } from "../../hooks/useHousehold";
import { LocaleField, TimeZoneField } from "./RegionalFields";

function FamilyForm({ frame, onSubmit }: RecordFormProps<FieldsOf<typeof familyCollection>>) {
  const form = useSchemaForm(familyCollection.fieldsSchema, useHousehold().family, onSubmit);
  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={form.control} name="name" label="Family name" autoCapitalize="words" />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Every phone shows home times, even while traveling."
      />
      <LocaleField
        control={form.control}
        name="locale"
        label="Date format"
        hint="Sets the clock, the order of day and month, and the first day of the week."
      />
    </FormScreen>
  );
}

export function FamilyEditorScreen() {
  return (
    <RecordEditor
      collection={familyCollection}
      recordId={useHousehold().family.id}
      noun="family"
      Form={FamilyForm}
    />
  );
}
