import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Chip } from "../../controls/Chip";
import { Row } from "../layout";
import type { Option } from "../../controls/SegmentedControl";
import { Field, useField, type FieldProps } from "./Field";

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly (Option<Value> & { leading?: ReactNode })[];
}

export function SingleChoiceField<Values extends FieldValues, Value>(props: Props<Values, Value>) {
  const { value, setValue, error } = useField<Values, Value>(props);
  return (
    <Field label={props.label} hint={props.hint} error={error}>
      <Row isWrapping role="radiogroup" aria-label={props.label}>
        {props.options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** The value is a list, in the order in which its options were chosen. */
export function MultipleChoiceField<Values extends FieldValues, Value>(props: Props<Values, Value>) {
  const { value: selectedValues, setValue, error } = useField<Values, Value[]>(props);

  function toggleValue(value: Value) {
    setValue(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <Field label={props.label} hint={props.hint} error={error}>
      <Row isWrapping role="group" aria-label={props.label}>
        {props.options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            leading={option.leading}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
