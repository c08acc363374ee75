import { combineDayAndTime, getDayOf, getWallTime, HOUR_MS, isDay, toInstant } from "@wrenhouse/domain";
import type { FieldValues } from "react-hook-form";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { Button } from "../../controls/Button";
import { IconButton } from "../../controls/IconButton";
import { Row } from "../layout";
import { DayOrInstantInput } from "./DayOrInstantInput";
import { Field, useField, type FieldProps } from "./Field";

/** Edits a value that is null or a day, or with `allowsTime` also an instant. */
export function OptionalDateField<Values extends FieldValues>(
  props: FieldProps<Values> & { allowsTime?: boolean },
) {
  const { value, setValue, error } = useField<Values, string | null>(props);
  const { timeZone } = useHousehold().family;
  const today = useToday();
  const nextFullHour = getWallTime(toInstant(useNow() + HOUR_MS), timeZone).replace(/:\d+/, ":00");

  return (
    <Field label={props.label} hint={props.hint} error={error}>
      {value === null ? (
        <Row>
          <Button
            label="Add a date"
            icon="calendar-outline"
            variant="secondary"
            onPress={() => setValue(today)}
          />
        </Row>
      ) : (
        <Row isWrapping gap="xs">
          <DayOrInstantInput label={props.label} value={value} onChange={setValue} />
          {props.allowsTime && isDay(value) && (
            <Button
              label="Add a time"
              variant="link"
              isCompact
              onPress={() => setValue(combineDayAndTime(value, nextFullHour, timeZone))}
            />
          )}
          <IconButton
            icon="close-circle"
            color="secondary"
            label={isDay(value) ? "Remove the date" : "Remove the time"}
            onPress={() => setValue(isDay(value) ? null : getDayOf(value, timeZone))}
          />
        </Row>
      )}
    </Field>
  );
}
