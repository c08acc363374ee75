import {
  connectionCollection,
  connectionFieldsSchema,
  isConnectionOwner,
  type ConnectionFields,
} from "@wrenhouse/domain";
import { FormProvider } from "react-hook-form";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { RecordEditor } from "../../components/form/RecordEditor";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { BLANK_CONNECTION, SharingFields } from "./SharingFields";

function ConnectionForm({ frame, initialValues, onSubmit }: RecordFormProps<ConnectionFields>) {
  const { currentMember } = useHousehold();
  const connection = useRecord(connectionCollection, initialValues.id);
  const form = useSchemaForm(connectionFieldsSchema, { ...BLANK_CONNECTION, ...initialValues }, onSubmit);
  return (
    <FormScreen frame={frame} form={form}>
      <FormProvider {...form}>
        <SharingFields
          canChangeDetail={connection !== undefined && isConnectionOwner(currentMember, connection)}
        />
      </FormProvider>
    </FormScreen>
  );
}

export function ConnectionEditorScreen({ route }: ScreenProps<"ConnectionEditor">) {
  return (
    <RecordEditor
      collection={connectionCollection}
      recordId={route.params.connectionId}
      noun="calendar"
      Form={ConnectionForm}
    />
  );
}
