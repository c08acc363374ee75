import { combineDayAndTime, getDayOf, getWallTime, isDay } from "@wrenhouse/domain";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** A date picker, and a time picker if `value` is an instant. Both show the family's zone. Place it in a Row. */
export function DayOrInstantInput({ label, value, onChange }: Props) {
  const { DateTimeInput } = useDevice();
  const { timeZone, locale } = useHousehold().family;
  if (isDay(value))
    return (
      <DateTimeInput mode="date" label={`${label} date`} locale={locale} value={value} onChange={onChange} />
    );

  const day = getDayOf(value, timeZone);
  const time = getWallTime(value, timeZone);
  return (
    <>
      <DateTimeInput
        mode="date"
        label={`${label} date`}
        locale={locale}
        value={day}
        onChange={(newDay) => onChange(combineDayAndTime(newDay, time, timeZone))}
      />
      <DateTimeInput
        mode="time"
        label={`${label} time`}
        locale={locale}
        value={time}
        onChange={(newTime) => onChange(combineDayAndTime(day, newTime, timeZone))}
      />
    </>
  );
}
