import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from "@react-native-community/datetimepicker";
import {
  formatDay,
  formatTime,
  getDayOf,
  getFirstWeekday,
  getWallTime,
  uses24HourClock,
} from "@wrenhouse/domain";
import { useTheme } from "@wrenhouse/ui";
import { Platform } from "react-native";
import { Button } from "../../controls/Button";
import type { DateTimeInputProps } from "./dateTimeInputProps";

// The values have no zone, so the picker runs in UTC, where the phone's own zone cannot shift them.
const PICKER_ZONE = "UTC";

export function NativeDateTimeInput({ mode, value, onChange, label, locale }: DateTimeInputProps) {
  const { colors } = useTheme();
  const instant = mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`;
  const readValue = mode === "date" ? getDayOf : getWallTime;
  const pickerProps = {
    mode,
    value: new Date(instant),
    timeZoneName: PICKER_ZONE,
    onValueChange: (_event: unknown, date: Date) => onChange(readValue(date.toISOString(), PICKER_ZONE)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale={locale}
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );
  }
  const androidProps = {
    ...pickerProps,
    is24Hour: uses24HourClock(locale),
    // The picker numbers Sunday 0, where the ISO weekday is 7.
    firstDayOfWeek: (getFirstWeekday(locale) % 7) as AndroidNativeProps["firstDayOfWeek"],
  };
  const valueText =
    mode === "date"
      ? formatDay(value, locale, "withYear")
      : formatTime(instant, { locale, timeZone: PICKER_ZONE });
  return (
    <Button
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      variant="secondary"
      onPress={() => DateTimePickerAndroid.open(androidProps)}
    />
  );
}
