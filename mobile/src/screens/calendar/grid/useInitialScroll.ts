import { useFocusEffect } from "@react-navigation/native";
import { getDayOf, toInstant, type Day } from "@wrenhouse/domain";
import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useDevice } from "../../../hooks/useDevice";
import { useHousehold } from "../../../hooks/useHousehold";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { getMinuteOfDay } from "../layout/blocks";
import { getVisibleRange } from "../layout/period";
import { GRID_METRICS, type GridView } from "./gridMetrics";

const EARLIEST_INITIAL_HOUR = 7.75;
/** A week also shows the days to come, whose earlier hours still matter. */
const HOURS_SHOWN_BEFORE_NOW = { day: 3, week: 9 };

/** Returns the props that open the grid's scroll view at the morning, or near the current hour if it shows today. */
export function useInitialScroll(view: GridView, selectedDay: Day) {
  const { locale, timeZone } = useHousehold().family;
  const { clock } = useDevice();
  const ref = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function computeOffset() {
    const now = toInstant(clock.now());
    const today = getDayOf(now, timeZone);
    const { from, to } = getVisibleRange(view, selectedDay, locale);
    const currentHour = from <= today && today < to ? getMinuteOfDay(now, today, timeZone) / 60 : 0;
    const hour = Math.max(EARLIEST_INITIAL_HOUR, currentHour - HOURS_SHOWN_BEFORE_NOW[view]);
    return { x: 0, y: hour * GRID_METRICS[view].hourHeight };
  }

  const [contentOffset] = useState(computeOffset);

  // The tab can mount hours before its first visit. Also, a browser ignores contentOffset, and iOS does not limit it
  // to the content's end as it limits scrollTo.
  useFocusEffect(
    useStableCallback(() => {
      if (!hasScrolledRef.current) ref.current?.scrollTo({ ...computeOffset(), animated: false });
      hasScrolledRef.current = true;
    }),
  );
  return { ref, contentOffset };
}
