import { createDayRange, createRangeFilter, formatDay, type Day } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { memo, useState } from "react";
import { Button } from "../../../controls/Button";
import { Section } from "../../../components/Section";
import { useHousehold } from "../../../hooks/useHousehold";
import { getVisibleRange } from "../layout/period";
import { OccurrenceList } from "../occurrences/OccurrenceList";
import type { OccurrenceSource } from "../occurrences/useOccurrenceSource";

const INITIAL_ROW_COUNT = 10;

interface Props {
  day: Day;
  listOccurrences: OccurrenceSource;
}

export const DaySchedule = memo(function DaySchedule({ day, listOccurrences }: Props) {
  const { locale, timeZone } = useHousehold().family;
  const monthOccurrences = listOccurrences(getVisibleRange("month", day, locale));
  const dayOccurrences = monthOccurrences.filter(createRangeFilter(createDayRange(day), timeZone));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={formatDay(day, locale, "long")}>
      {dayOccurrences.length > 0 ? (
        <OccurrenceList occurrences={dayOccurrences.slice(0, rowCount)} day={day} />
      ) : (
        <Text color="secondary">Nothing planned.</Text>
      )}
      {dayOccurrences.length > rowCount && (
        <Button
          label={`Show all ${dayOccurrences.length} events`}
          variant="secondary"
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </Section>
  );
});
