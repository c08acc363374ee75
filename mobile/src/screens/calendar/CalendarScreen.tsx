import { useNavigation } from "@react-navigation/native";
import { combineDayAndTime, eventCollection, formatDay, isAdult, type Day } from "@wrenhouse/domain";
import { useMemo, useState } from "react";
import { Button } from "../../controls/Button";
import { LoadingView } from "../../components/EmptyView";
import { FloatingButton } from "../../controls/FloatingButton";
import { Column } from "../../components/layout";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { useStableCallback } from "../../hooks/useStableCallback";
import { CalendarToolbar } from "./CalendarToolbar";
import { formatWallHour } from "./grid/gridMetrics";
import { TimeGrid } from "./grid/TimeGrid";
import { getPeriodIndex, shiftSelectedDay, type CalendarView } from "./layout/period";
import { MonthView } from "./month/MonthView";
import { SwipePager } from "./pager/SwipePager";
import { useOccurrenceSource } from "./occurrences/useOccurrenceSource";

/** The selection follows today while it is undefined. */
function useSelectedDay(view: CalendarView) {
  const today = useToday();
  const [selectedDay = today, selectDay] = useState<Day>();
  // An updater, because a second swipe can end before the first one has rendered.
  const changePage = useStableCallback((direction: number) =>
    selectDay((day = today) => shiftSelectedDay(view, day, direction)),
  );
  return { selectedDay, selectDay, changePage };
}

/** Leaves out a member who has been removed, and so has no chip to deselect. */
function useMemberFilter() {
  const { members } = useHousehold();
  const [selectedIds, setMemberIds] = useState<string[]>([]);
  const memberIds = useMemo(
    () => selectedIds.filter((id) => members.some((member) => member.id === id)),
    [selectedIds, members],
  );
  return { memberIds, setMemberIds };
}

export function CalendarScreen() {
  const navigation = useNavigation();
  const { family, currentMember } = useHousehold();
  const isLoaded = useIsLoaded(eventCollection);
  const hasEvents = useRecords(eventCollection).length > 0;
  const [view, setView] = useState<CalendarView>("week");
  const { memberIds, setMemberIds } = useMemberFilter();
  const { selectedDay, selectDay, changePage } = useSelectedDay(view);
  const listOccurrences = useOccurrenceSource(memberIds);
  const canAddEvents = isAdult(currentMember);

  const addEvent = () => navigation.navigate("EventEditor", { day: selectedDay, memberIds });
  const addEventAt = useStableCallback((day: Day, hour: number) => {
    const start = combineDayAndTime(day, formatWallHour(hour), family.timeZone);
    navigation.navigate("EventEditor", { start, memberIds });
  });
  const openDay = useStableCallback((day: Day) => {
    setView("day");
    selectDay(day);
  });
  const selectOrOpenDay = useStableCallback((day: Day) =>
    day === selectedDay ? openDay(day) : selectDay(day),
  );

  const viewProps = { selectedDay, listOccurrences };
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
        <CalendarToolbar
          view={view}
          memberIds={memberIds}
          onChangeView={setView}
          onChangeMembers={setMemberIds}
          onPage={changePage}
        />
        {isLoaded || hasEvents ? (
          <SwipePager
            key={view}
            pageIndex={getPeriodIndex(view, selectedDay, family.locale)}
            onPage={changePage}
          >
            {view === "month" ? (
              <MonthView {...viewProps} onSelectDay={selectOrOpenDay} />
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
