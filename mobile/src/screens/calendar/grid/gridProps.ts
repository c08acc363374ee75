import type { Day } from "@wrenhouse/domain";
import type { OccurrenceSource } from "../occurrences/useOccurrenceSource";
import type { GridView } from "./gridMetrics";

/** The props of the time grid, which it passes on to each page with that page's `selectedDay`. */
export interface GridProps {
  view: GridView;
  selectedDay: Day;
  listOccurrences: OccurrenceSource;
  onOpenDay: (day: Day) => void;
  /** Absent for a member who cannot add events. */
  onPressHour?: (day: Day, hour: number) => void;
}
