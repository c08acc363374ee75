import { findClashes, type Day, type Occurrence } from "@wrenhouse/domain";
import { ListCard } from "../../../components/ListCard";
import { OccurrenceRow } from "./OccurrenceRow";

/** One day's schedule. Of two occurrences that clash, the later one is flagged. */
export function OccurrenceList({ occurrences, day }: { occurrences: readonly Occurrence[]; day: Day }) {
  return (
    <ListCard>
      {occurrences.map((occurrence, index) => (
        <OccurrenceRow
          key={occurrence.key}
          occurrence={occurrence}
          day={day}
          clash={findClashes(occurrence, occurrences.slice(0, index))[0]}
        />
      ))}
    </ListCard>
  );
}
