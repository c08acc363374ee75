import { MAX_YEAR, MIN_YEAR } from "@wrenhouse/domain";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@wrenhouse/ui";
import { useState } from "react";
import type { DateTimeInputProps } from "./dateTimeInputProps";

const MIN_DAY = `${MIN_YEAR}-01-01`;
const MAX_DAY = `${MAX_YEAR}-12-31`;

export function BrowserDateTimeInput({ mode, value, onChange, label }: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  // While a date is being typed the input reports "" or a year such as 0002, which the form must not receive.
  const [partialValue, setPartialValue] = useState<string>();

  function handleChange(typedValue: string) {
    const isComplete = mode === "date" ? typedValue >= MIN_DAY : typedValue !== "";
    setPartialValue(isComplete ? undefined : typedValue);
    if (isComplete) onChange(typedValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={partialValue ?? value}
      max={mode === "date" ? MAX_DAY : undefined}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setPartialValue(undefined)}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        minWidth: 0,
        padding: `0 ${SPACING.sm}px`,
        border: "none",
        borderRadius: RADIUS.control,
        backgroundColor: colors.fill,
        color: colors.text,
        outlineColor: colors.accent,
        colorScheme: isDark ? "dark" : "light",
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
      }}
    />
  );
}
