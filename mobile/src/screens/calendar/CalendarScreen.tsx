import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { combineDayAndTime, eventCollection, formatDay, isAdult, type Day } from "@wrenhouse/domain";
import { useState } from "react";
import { Button } from "../../components/Button";
import { LoadingView } from "../../components/EmptyView";
import { FloatingButton } from "../../components/FloatingButton";
import { Column } from "../../components/layout";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { useStableCallback } from "../../hooks/useStableCallback";
import type { TabParams } from "../../navigation/TabNavigator";
import { CalendarToolbar } from "./CalendarToolbar";
import { formatWallHour } from "./grid/gridMetrics";
import { TimeGrid } from "./grid/TimeGrid";
import { getPeriodIndex, shiftSelectedDay, type CalendarView } from "./layout/period";
import { MonthView } from "./month/MonthView";
import { SwipePager } from "./pager/SwipePager";
import { useOccurrenceSource } from "./useOccurrenceSource";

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
  const hasEvents = useRecords(eventCollection).length > 0;
  const [view, setView] = useState<CalendarView>("week");
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { selectedDay, selectDay } = useSelectedDay(route.params);
  const listOccurrences = useOccurrenceSource(memberIds);
  const canAddEvents = isAdult(currentMember);

  const addEvent = () => navigation.navigate("EventEditor", { day: selectedDay, memberIds });
  const addEventAt = useStableCallback((day: Day, hour: number) => {
    const start = combineDayAndTime(day, formatWallHour(hour), family.timeZone);
    navigation.navigate("EventEditor", { start, memberIds });
  });
  const changePage = useStableCallback((direction: number) =>
    selectDay(shiftSelectedDay(view, selectedDay, direction)),
  );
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
