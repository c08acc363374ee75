import { useFocusEffect } from "@react-navigation/native";
import { toInstant, type Day } from "@wrenhouse/domain";
import { useCallback, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useDevice } from "../../../hooks/useDevice";
import { useHousehold } from "../../../hooks/useHousehold";
import { useToday } from "../../../hooks/useNow";
import { getMinuteOfDay } from "../layout/blocks";
import { getVisibleRange } from "../layout/period";
import { GRID_METRICS, type GridView } from "./gridMetrics";

const EARLIEST_INITIAL_HOUR = 7.75;
const HOURS_SHOWN_BEFORE_NOW = 3;

/** Returns the props that open the grid's scroll view at the morning, or near the current hour if it shows today. */
export function useInitialScroll(view: GridView, selectedDay: Day) {
  const { locale, timeZone } = useHousehold().family;
  const { clock } = useDevice();
  const today = useToday();
  const ref = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [contentOffset] = useState(() => {
    const { from, to } = getVisibleRange(view, selectedDay, locale);
    const showsToday = from <= today && today < to;
    const currentHour = showsToday ? getMinuteOfDay(toInstant(clock.now()), today, timeZone) / 60 : 0;
    const hour = Math.max(EARLIEST_INITIAL_HOUR, currentHour - HOURS_SHOWN_BEFORE_NOW);
    return { x: 0, y: hour * GRID_METRICS[view].hourHeight };
  });

  // A browser ignores contentOffset, and iOS does not limit it to the content's end as it limits scrollTo.
  useFocusEffect(
    useCallback(() => {
      if (!hasScrolledRef.current) ref.current?.scrollTo({ ...contentOffset, animated: false });
      hasScrolledRef.current = true;
    }, [contentOffset]),
  );
  return { ref, contentOffset };
}
