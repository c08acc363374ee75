import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import type { FieldProps } from "./Field";
import { TextField } from "./TextField";

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<TextInputProps, "onSubmitEditing">,
) {
  return (
    <TextField
      {...props}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
