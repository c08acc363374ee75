import {
  addDays,
  describeMonthlyWeekday,
  formatDay,
  FREQUENCY_WORDS,
  getDayOfMonth,
  getWeekday,
  getWeekOfMonth,
  getWeekStart,
  listDays,
  MAX_RECURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
} from "@wrenhouse/domain";
import type { Day, RecurrenceRule } from "@wrenhouse/domain";
import { Card, Text } from "@wrenhouse/ui";
import { Chip } from "../../../controls/Chip";
import { CountStepper } from "../../../controls/CountStepper";
import { DayOrInstantInput } from "../../../components/form/DayOrInstantInput";
import { Field } from "../../../components/form/Field";
import { Row } from "../../../components/layout";
import { SegmentedControl } from "../../../controls/SegmentedControl";
import { useHousehold } from "../../../hooks/useHousehold";

const DEFAULT_COUNT = 10;
const DEFAULT_DURATION_DAYS = 91;

const ENDING_OPTIONS = [
  { value: "never", label: "Never" },
  { value: "until", label: "On a date" },
  { value: "count", label: "After" },
] as const;

type Ending = (typeof ENDING_OPTIONS)[number]["value"];

interface Props {
  rule: RecurrenceRule;
  startDay: Day;
  onChange: (changes: Partial<RecurrenceRule>) => void;
}

function WeekdayChips({ rule, startDay, onChange }: Props) {
  const { locale } = useHousehold().family;
  const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [getWeekday(startDay)];

  function toggleWeekday(weekday: number) {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    onChange({ weekdays: weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort() });
  }

  return (
    <Row isWrapping role="group" aria-label="Days of the week">
      {listDays(getWeekStart(startDay, locale), 7).map((day) => (
        <Chip
          key={day}
          role="checkbox"
          label={formatDay(day, locale, "shortWeekday")}
          isSelected={weekdays.includes(getWeekday(day))}
          onPress={() => toggleWeekday(getWeekday(day))}
        />
      ))}
    </Row>
  );
}

function MonthlyPattern({ rule, startDay, onChange }: Props) {
  const { locale } = useHousehold().family;
  const isByWeekday = rule.weekOfMonth !== null;
  const weekday = rule.weekdays[0] ?? getWeekday(startDay);
  const weekOfMonth = rule.weekOfMonth ?? getWeekOfMonth(startDay);
  const dayOfMonth = rule.dayOfMonth ?? getDayOfMonth(startDay);
  return (
    <SegmentedControl
      label="Day of the month"
      options={[
        { value: false, label: dayOfMonth > 0 ? `On day ${dayOfMonth}` : "On the last day" },
        { value: true, label: `On ${describeMonthlyWeekday(weekOfMonth, [weekday], locale)}` },
      ]}
      value={isByWeekday}
      onChange={(value) =>
        onChange(
          value
            ? { weekOfMonth, weekdays: [weekday], dayOfMonth: null }
            : { weekOfMonth: null, weekdays: [] },
        )
      }
    />
  );
}

function getEnding({ until, count }: RecurrenceRule): Ending {
  if (until !== null) return "until";
  return count === null ? "never" : "count";
}

/** The interval, the days and the end of a rule. */
export function RuleOptions(props: Props) {
  const { rule, startDay, onChange } = props;
  const { unit } = FREQUENCY_WORDS[rule.frequency];

  function changeEnding(ending: Ending) {
    onChange({
      until: ending === "until" ? (rule.until ?? addDays(startDay, DEFAULT_DURATION_DAYS)) : null,
      count: ending === "count" ? (rule.count ?? DEFAULT_COUNT) : null,
    });
  }

  return (
    <Card>
      <Row isWrapping>
        <Text variant="label">Every</Text>
        <CountStepper
          noun={unit}
          value={rule.interval}
          max={MAX_RECURRENCE_INTERVAL}
          onChange={(interval) => onChange({ interval })}
        />
      </Row>
      {rule.frequency === "weekly" && <WeekdayChips {...props} />}
      {rule.frequency === "monthly" && <MonthlyPattern {...props} />}
      <Field label="Stop repeating">
        <SegmentedControl
          label="Stop repeating"
          options={ENDING_OPTIONS}
          value={getEnding(rule)}
          onChange={changeEnding}
        />
      </Field>
      {rule.until !== null && (
        <Row>
          <DayOrInstantInput label="Last" value={rule.until} onChange={(until) => onChange({ until })} />
        </Row>
      )}
      {rule.count !== null && (
        <Row>
          <CountStepper
            noun="time"
            value={rule.count}
            max={MAX_RECURRENCE_COUNT}
            onChange={(count) => onChange({ count })}
          />
        </Row>
      )}
    </Card>
  );
}
