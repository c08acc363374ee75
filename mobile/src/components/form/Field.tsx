import { Text } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Column } from "../layout";

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Binds a control to a form value whose type the control knows. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
}: Pick<FieldProps<Values>, "control" | "name">) {
  const { field, fieldState } = useController({ control, name });
  const setValue: (value: Value) => void = field.onChange;
  return {
    value: field.value as Value,
    setValue,
    error: fieldState.error?.message,
    registerInput: field.ref,
  };
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error or hint below. */
export function Field({ label, hint, error, children }: Props) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="smallLabel" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
