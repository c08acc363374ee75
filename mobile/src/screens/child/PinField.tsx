import { PIN_DIGIT_COUNT } from "@wrenhouse/domain";
import { SPACING, TYPOGRAPHY } from "@wrenhouse/ui";
import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import type { FieldProps } from "../../components/form/Field";
import { TextField } from "../../components/form/TextField";

const PIN_STYLE = { fontSize: TYPOGRAPHY.title.fontSize, letterSpacing: SPACING.md };

export function PinField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<TextInputProps, "autoFocus" | "onSubmitEditing">,
) {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      secureTextEntry
      autoComplete="off"
      maxLength={PIN_DIGIT_COUNT}
      style={PIN_STYLE}
    />
  );
}
