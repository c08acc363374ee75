import { formatDay, getWeekday, getWeekStart, listDays, type Repeat } from "@wrenhouse/domain";
import type { FieldValues } from "react-hook-form";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import type { Option } from "../../controls/SegmentedControl";
import { MultipleChoiceField } from "./ChoiceFields";
import type { FieldProps } from "./Field";

export const REPEAT_OPTIONS: Option<Repeat>[] = [
  { value: "none", label: "Never" },
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
  { value: "yearly", label: "Yearly" },
];

/** Edits a list of ISO weekdays, shown in the order of the family's week. */
export function WeekdaysField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { locale } = useHousehold().family;
  const options = listDays(getWeekStart(useToday(), locale), 7).map((day) => ({
    value: getWeekday(day),
    label: formatDay(day, locale, "shortWeekday"),
  }));
  return <MultipleChoiceField {...props} options={options} />;
}
