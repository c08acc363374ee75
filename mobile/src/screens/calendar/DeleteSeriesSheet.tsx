import { formatDay, isSeriesOccurrence, type SeriesOccurrence, type SeriesScope } from "@wrenhouse/domain";
import { useState } from "react";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { SheetScreen } from "../../components/SheetScreen";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useHousehold } from "../../hooks/useHousehold";
import type { ScreenProps } from "../../routeParams";
import { SERIES_SCOPE_OPTIONS } from "./seriesScopes";
import { useOccurrence } from "./occurrences/useOccurrences";
import { useSeriesActions } from "./useSeriesActions";

function ScopeList({ occurrence }: { occurrence: SeriesOccurrence }) {
  const closeScreen = useCloseScreen();
  const { cancelSeries } = useSeriesActions(occurrence);
  const dayText = formatDay(occurrence.originalDay, useHousehold().family.locale);
  const details = { this: `Only ${dayText}`, following: `From ${dayText} on`, all: "Past ones too" };

  async function deleteOccurrences(scope: SeriesScope) {
    await cancelSeries(scope);
    closeScreen();
  }

  return (
    <ListCard>
      {SERIES_SCOPE_OPTIONS.map(({ value, label }) => (
        <ListRow
          key={value}
          title={label}
          detail={details[value]}
          trailing={<IconTile icon="trash-outline" tone="danger" />}
          onPress={() => deleteOccurrences(value)}
        />
      ))}
    </ListCard>
  );
}

export function DeleteSeriesSheet({ route }: ScreenProps<"DeleteSeries">) {
  const [occurrence] = useState(useOccurrence(route.params));
  if (!occurrence || !isSeriesOccurrence(occurrence)) return <MissingRecordScreen noun="event" />;
  return (
    <SheetScreen title="Delete repeating event" isFitted>
      <ScopeList occurrence={occurrence} />
    </SheetScreen>
  );
}
