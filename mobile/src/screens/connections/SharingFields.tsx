import type { ConnectionFields } from "@wrenhouse/domain";
import { useFormContext, useWatch } from "react-hook-form";
import { MultipleChoiceField, SingleChoiceField } from "../../components/form/ChoiceFields";
import { TextField } from "../../components/form/TextField";
import { useMemberOptions } from "../../components/form/useMemberOptions";

export const BLANK_CONNECTION: ConnectionFields = {
  displayName: "",
  memberIds: [],
  detail: "full",
  calendarIds: [],
};

export const DETAIL_LABELS = { full: "Full details", busy: "Busy only" };
const DETAIL_OPTIONS = Object.entries(DETAIL_LABELS).map(([value, label]) => ({ value, label }));
const DETAIL_HINTS = {
  full: "Everyone in the family sees titles, places and notes.",
  busy: "Events show as “Busy”. Titles, places and notes are never stored.",
};

export function SharingFields({ canChangeDetail }: { canChangeDetail: boolean }) {
  const { control } = useFormContext<ConnectionFields>();
  const detail = useWatch({ control, name: "detail" });
  return (
    <>
      <TextField control={control} name="displayName" label="Name" hint="Shown as a badge on its events." />
      {canChangeDetail && (
        <SingleChoiceField
          control={control}
          name="detail"
          label="Show"
          hint={DETAIL_HINTS[detail]}
          options={DETAIL_OPTIONS}
        />
      )}
      <MultipleChoiceField
        control={control}
        name="memberIds"
        label="Whose events are these?"
        hint="They take that person's color. Choose no one for the whole family."
        options={useMemberOptions()}
      />
    </>
  );
}
