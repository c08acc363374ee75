import { getWeekStart, type Day } from "@wrenhouse/domain";
import { useState } from "react";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";

/** Without `initialDay`, it follows today until the user picks another week. */
export function useVisibleWeek(initialDay?: Day) {
  const { locale } = useHousehold().family;
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState(initialDay);
  return { weekStart: getWeekStart(selectedDay ?? today, locale), onChangeWeek: setSelectedDay };
}
