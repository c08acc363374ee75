import {
  addDays,
  countDaysBetween,
  DAY_MS,
  formatRrule,
  getDayOf,
  getDefaultEnd,
  getSpanDays,
  moveRule,
  parseRrule,
  toInstant,
} from "@wrenhouse/domain";
import type { EventFields } from "@wrenhouse/domain";
import type { Control } from "react-hook-form";
import { DayOrInstantInput } from "../../../components/form/DayOrInstantInput";
import { Field, useField } from "../../../components/form/Field";
import { Row } from "../../../components/layout";
import { SwitchRow } from "../../../components/SwitchRow";
import { useHousehold } from "../../../hooks/useHousehold";
import { useDefaultStart } from "./useDefaultStart";

export function EventTimeFields({ control }: { control: Control<EventFields> }) {
  const { timeZone } = useHousehold().family;
  const getDefaultStart = useDefaultStart();
  const start = useField<EventFields, string>({ control, name: "start" });
  const end = useField<EventFields, string>({ control, name: "end" });
  const allDay = useField<EventFields, boolean>({ control, name: "allDay" });
  const rrule = useField<EventFields, string | null>({ control, name: "rrule" });

  /** The end and the repeat's weekday follow the start. */
  function changeStart(newStart: string) {
    const shiftMs = Date.parse(newStart) - Date.parse(start.value);
    const rule = parseRrule(rrule.value);
    start.setValue(newStart);
    end.setValue(
      allDay.value ? addDays(end.value, shiftMs / DAY_MS) : toInstant(Date.parse(end.value) + shiftMs),
    );
    if (rule)
      rrule.setValue(
        formatRrule(moveRule(rule, getDayOf(start.value, timeZone), getDayOf(newStart, timeZone))),
      );
  }

  /** The event keeps its days. */
  function changeAllDay(isAllDay: boolean) {
    const { firstDay, lastDay } = getSpanDays({ start: start.value, end: end.value }, timeZone);
    const extraDayCount = Math.max(0, countDaysBetween(firstDay, lastDay));
    const getStartOn = (day: string) => (isAllDay ? day : getDefaultStart(day));
    allDay.setValue(isAllDay);
    end.setValue(getDefaultEnd(getStartOn(addDays(firstDay, extraDayCount))));
    start.setValue(getStartOn(firstDay));
  }

  return (
    <>
      <SwitchRow label="All day" value={allDay.value} onChange={changeAllDay} />
      <Field label="Starts" error={start.error}>
        <Row isWrapping>
          <DayOrInstantInput label="Start" value={start.value} onChange={changeStart} />
        </Row>
      </Field>
      <Field label="Ends" error={end.error}>
        <Row isWrapping>
          {allDay.value ? (
            // The stored end is exclusive, and users pick the last day.
            <DayOrInstantInput
              label="End"
              value={addDays(end.value, -1)}
              onChange={(lastDay) => end.setValue(addDays(lastDay, 1))}
            />
          ) : (
            <DayOrInstantInput label="End" value={end.value} onChange={end.setValue} />
          )}
        </Row>
      </Field>
    </>
  );
}
