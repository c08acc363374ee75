import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { TextBox, type TextBoxProps } from "../TextBox";
import { Field, useField, type FieldProps } from "./Field";

type Props<Values extends FieldValues> = FieldProps<Values> & Omit<TextBoxProps, "ref">;

export function TextField<Values extends FieldValues>({ control, name, hint, ...boxProps }: Props<Values>) {
  const { value, setValue, error, registerInput } = useField<Values, string | null | undefined>({
    control,
    name,
  });
  return (
    <Field label={boxProps.label} hint={hint} error={error}>
      <TextBox
        {...boxProps}
        ref={registerInput}
        value={value ?? ""}
        onChangeText={setValue}
        isInvalid={error !== undefined}
      />
    </Field>
  );
}

/** Other text is kept as typed, so that the schema rejects it with the field's own message. */
function parseInteger(text: string, blankValue: number | null): number | string | null {
  if (text.trim() === "") return blankValue;
  return /^\s*[+-]?\d+([ ,]\d{3})*\s*$/.test(text) ? Number(text.replace(/[ ,]/g, "")) : text;
}

export function IntegerField<Values extends FieldValues>({
  control,
  name,
  hint,
  blankValue = null,
  ...boxProps
}: Props<Values> & { blankValue?: number | null }) {
  const { value, setValue, error, registerInput } = useField<Values, number | string | null>({
    control,
    name,
  });
  const [typedText, setTypedText] = useState<string>();
  const isTypedTextCurrent = typedText !== undefined && parseInteger(typedText, blankValue) === value;

  function handleChange(text: string) {
    setTypedText(text);
    setValue(parseInteger(text, blankValue));
  }

  return (
    <Field label={boxProps.label} hint={hint} error={error}>
      <TextBox
        inputMode="numeric"
        selectTextOnFocus
        {...boxProps}
        ref={registerInput}
        value={isTypedTextCurrent ? typedText : String(value ?? "")}
        onChangeText={handleChange}
        isInvalid={error !== undefined}
      />
    </Field>
  );
}
