import { SPACING, useIsWideWindow } from "@wrenhouse/ui";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { HomeTimeNotice } from "../../components/HomeTimeNotice";
import { IconButton } from "../../controls/IconButton";
import { Column, Row } from "../../components/layout";
import { SegmentedControl, type Option } from "../../controls/SegmentedControl";
import type { CalendarView } from "./layout/period";
import { MemberFilter } from "./MemberFilter";

const VIEW_OPTIONS: Option<CalendarView>[] = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
];

interface Props {
  view: CalendarView;
  memberIds: readonly string[];
  onChangeView: (view: CalendarView) => void;
  onChangeMembers: (memberIds: string[]) => void;
  onPage: (direction: number) => void;
}

export const CalendarToolbar = memo(function CalendarToolbar({
  view,
  memberIds,
  onChangeView,
  onChangeMembers,
  onPage,
}: Props) {
  const isWideWindow = useIsWideWindow();
  return (
    <>
      <HomeTimeNotice />
      <Column gap="sm" style={isWideWindow && styles.singleRow}>
        <Row gap="xs" style={isWideWindow && styles.periodControls}>
          <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => onPage(-1)} />
          <Column isFlexible>
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
          </Column>
          <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => onPage(1)} />
        </Row>
        <Column isFlexible={isWideWindow}>
          <MemberFilter selectedIds={memberIds} onChange={onChangeMembers} />
        </Column>
      </Column>
    </>
  );
});

const styles = StyleSheet.create({
  singleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xl },
  periodControls: { width: 320 },
});
