import type { SeriesScope } from "@wrenhouse/domain";
import type { Option } from "../../controls/SegmentedControl";

export const SERIES_SCOPE_OPTIONS: Option<SeriesScope>[] = [
  { value: "this", label: "This event" },
  { value: "following", label: "This and following" },
  { value: "all", label: "All events" },
];
