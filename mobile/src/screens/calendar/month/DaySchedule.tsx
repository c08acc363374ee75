import { createDayRange, createRangeFilter, formatDay, type Day, type Occurrence } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { memo } from "react";
import { Section } from "../../../components/Section";
import { useHousehold } from "../../../hooks/useHousehold";
import { OccurrenceList } from "../OccurrenceList";

interface Props {
  day: Day;
  occurrences: readonly Occurrence[];
}

/** Lists those of `occurrences` that touch `day`. */
export const DaySchedule = memo(function DaySchedule({ day, occurrences }: Props) {
  const { locale, timeZone } = useHousehold().family;
  const dayOccurrences = occurrences.filter(createRangeFilter(createDayRange(day), timeZone));
  return (
    <Section title={formatDay(day, locale, "long")}>
      {dayOccurrences.length > 0 ? (
        <OccurrenceList occurrences={dayOccurrences} day={day} />
      ) : (
        <Text color="secondary">Nothing planned.</Text>
      )}
    </Section>
  );
});
