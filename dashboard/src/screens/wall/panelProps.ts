import type { DashboardView, Day } from "@wrenhouse/domain";

export interface PanelProps {
  view: DashboardView;
  /** The start of the current minute, as an instant. */
  now: string;
  /** Follows the clock and not the view, so that a screen that is cut off still rolls over at midnight. */
  today: Day;
}
