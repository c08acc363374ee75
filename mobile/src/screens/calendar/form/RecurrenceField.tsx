import { createRule, formatRrule, getDayOf, getWeekday, parseRrule } from "@wrenhouse/domain";
import type { EventFields, Repeat } from "@wrenhouse/domain";
import { useWatch, type Control } from "react-hook-form";
import { Chip } from "../../../controls/Chip";
import { Field, useField } from "../../../components/form/Field";
import { REPEAT_OPTIONS } from "../../../components/form/RepeatFields";
import { Column, Row } from "../../../components/layout";
import { useHousehold } from "../../../hooks/useHousehold";
import { RuleOptions } from "./RuleOptions";

export function RecurrenceField({ control }: { control: Control<EventFields> }) {
  const { value, setValue, error } = useField<EventFields, string | null>({ control, name: "rrule" });
  const startDay = getDayOf(useWatch({ control, name: "start" }), useHousehold().family.timeZone);
  const rule = parseRrule(value);
  const selectedRepeat = rule?.frequency ?? "none";

  function selectRepeat(repeat: Repeat) {
    if (repeat === selectedRepeat) return;
    if (repeat === "none") return setValue(null);
    const weekdays = repeat === "weekly" ? [getWeekday(startDay)] : [];
    setValue(
      formatRrule(createRule(repeat, { weekdays, until: rule?.until ?? null, count: rule?.count ?? null })),
    );
  }

  return (
    <Field label="Repeat" error={error}>
      <Column gap="md">
        <Row isWrapping role="radiogroup" aria-label="Repeat">
          {REPEAT_OPTIONS.map(({ value: repeat, label }) => (
            <Chip
              key={repeat}
              role="radio"
              label={label}
              isSelected={repeat === selectedRepeat}
              onPress={() => selectRepeat(repeat)}
            />
          ))}
        </Row>
        {rule && (
          <RuleOptions
            rule={rule}
            startDay={startDay}
            onChange={(changes) => setValue(formatRrule({ ...rule, ...changes }))}
          />
        )}
      </Column>
    </Field>
  );
}
