import type { FieldValues } from "react-hook-form";
import { SwitchRow } from "../SwitchRow";
import { useField, type FieldProps } from "./Field";

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value, setValue } = useField<Values, boolean>(props);
  return <SwitchRow label={props.label} hint={props.hint} value={value} onChange={setValue} />;
}
