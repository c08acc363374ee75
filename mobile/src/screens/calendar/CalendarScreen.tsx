import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import {
  combineDayAndTime,
  eventCollection,
  formatDay,
  isAdult,
  type Day,
  type Occurrence,
} from "@wrenhouse/domain";
import { useMemo, useState } from "react";
import { Button } from "../../components/Button";
import { LoadingView } from "../../components/EmptyView";
import { FloatingButton } from "../../components/FloatingButton";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/layout";
import { Screen } from "../../components/Screen";
import { SegmentedControl, type Option } from "../../components/SegmentedControl";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useIsLoaded } from "../../hooks/useRecords";
import type { TabParams } from "../../navigation/TabNavigator";
import { HomeTimeNotice } from "../today/HomeTimeNotice";
import { formatWallHour } from "./grid/gridMetrics";
import { TimeGrid } from "./grid/TimeGrid";
import { getAdjacentPeriodDay, getVisibleRange, type CalendarView } from "./layout/period";
import { MemberFilter } from "./MemberFilter";
import { MonthView } from "./month/MonthView";
import { SwipePager } from "./SwipePager";
import { useOccurrences } from "./useOccurrences";

const VIEW_OPTIONS: Option<CalendarView>[] = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
];

/** An event that names nobody is the whole family's, so every filter keeps it. */
function filterByMembers(occurrences: Occurrence[], selectedIds: string[]): Occurrence[] {
  if (selectedIds.length === 0) return occurrences;
  return occurrences.filter(
    ({ memberIds }) => memberIds.length === 0 || memberIds.some((id) => selectedIds.includes(id)),
  );
}

/** Paging keeps the day in state, because new route params would render every navigator again. */
function useSelectedDay(params: TabParams["Calendar"]) {
  const today = useToday();
  const [selection, setSelection] = useState({ params, day: params?.day });
  return {
    selectedDay: (selection.params === params ? selection.day : params?.day) ?? today,
    selectDay: (day: Day | undefined) => setSelection({ params, day }),
  };
}

export function CalendarScreen({ route }: BottomTabScreenProps<TabParams, "Calendar">) {
  const navigation = useNavigation();
  const { family, currentMember } = useHousehold();
  const isLoaded = useIsLoaded(eventCollection);
  const [view, setView] = useState<CalendarView>("week");
  const [memberIds, setMemberIds] = useState<string[]>([]);

  const { selectedDay, selectDay } = useSelectedDay(route.params);
  const { from, to } = getVisibleRange(view, selectedDay, family.locale);
  const range = useMemo(() => ({ from, to }), [from, to]);
  const allOccurrences = useOccurrences(range);
  const occurrences = useMemo(() => filterByMembers(allOccurrences, memberIds), [allOccurrences, memberIds]);
  const canAddEvents = isAdult(currentMember);

  const showAdjacentPeriod = (direction: number) =>
    selectDay(getAdjacentPeriodDay(view, selectedDay, direction));
  const addEvent = () => navigation.navigate("EventEditor", { day: selectedDay, memberIds });

  function addEventAt(day: Day, hour: number) {
    navigation.navigate("EventEditor", {
      start: combineDayAndTime(day, formatWallHour(hour), family.timeZone),
      memberIds,
    });
  }

  function openDay(day: Day) {
    setView("day");
    selectDay(day);
  }

  const viewProps = { range, selectedDay, occurrences };
  return (
    <Screen
      title={formatDay(selectedDay, family.locale, "monthAndYear")}
      isTab
      isScrollable={false}
      headerActions={
        <Button label="Today" variant="secondary" isCompact onPress={() => selectDay(undefined)} />
      }
      floatingButtons={canAddEvents && <FloatingButton icon="add" label="Add event" onPress={addEvent} />}
    >
      <Column isFlexible gap="sm">
        <Row gap="xs">
          <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => showAdjacentPeriod(-1)} />
          <Column isFlexible>
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          </Column>
          <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => showAdjacentPeriod(1)} />
        </Row>
        <HomeTimeNotice />
        <MemberFilter selectedIds={memberIds} onChange={setMemberIds} />
        {isLoaded || occurrences.length > 0 ? (
          <SwipePager onPage={showAdjacentPeriod}>
            {view === "month" ? (
              <MonthView
                {...viewProps}
                onSelectDay={(day) => (day === selectedDay ? openDay(day) : selectDay(day))}
              />
            ) : (
              <TimeGrid
                {...viewProps}
                view={view}
                onOpenDay={openDay}
                onPressHour={canAddEvents ? addEventAt : undefined}
              />
            )}
          </SwipePager>
        ) : (
          <LoadingView />
        )}
      </Column>
    </Screen>
  );
}
