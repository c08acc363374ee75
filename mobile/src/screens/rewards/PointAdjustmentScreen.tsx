import { memberCollection, pointAdjustmentFormSchema, pointEntryCollection } from "@wrenhouse/domain";
import { SingleChoiceField } from "../../components/form/ChoiceFields";
import { FormScreen } from "../../components/form/FormScreen";
import { IntegerField, TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { useRecord } from "../../hooks/useRecords";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import type { ScreenProps } from "../../routeParams";
import { PointsBanner } from "./PointsBanner";

const SIGN_OPTIONS = [
  { value: 1, label: "Give points" },
  { value: -1, label: "Take points away" },
];

export function PointAdjustmentScreen({ route }: ScreenProps<"PointAdjustment">) {
  const { memberId } = route.params;
  const { writer } = useSyncEngine();
  const member = useRecord(memberCollection, memberId);
  const form = useSchemaForm(
    pointAdjustmentFormSchema,
    { sign: 1, amount: 5, note: null },
    ({ sign, amount, note }) =>
      writer.createRecord(pointEntryCollection, { memberId, delta: sign * amount, note }),
  );
  if (!member) return <MissingRecordScreen noun="member" />;

  const { control } = form;
  return (
    <FormScreen frame={{ title: `Adjust ${member.displayName}'s points`, submitLabel: "Save" }} form={form}>
      <PointsBanner member={member} />
      <SingleChoiceField control={control} name="sign" label="Change" options={SIGN_OPTIONS} />
      <IntegerField control={control} name="amount" label="Points" />
      <TextField control={control} name="note" label="What for" hint="It shows in the points history." />
    </FormScreen>
  );
}
