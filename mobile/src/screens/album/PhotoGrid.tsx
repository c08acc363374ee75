import { FlashList } from "@shopify/flash-list";
import { formatCount, formatDay, groupPhotosByMonth, type Day, type Photo } from "@wrenhouse/domain";
import { MAX_WIDTH, SPACING, Text } from "@wrenhouse/ui";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "../../controls/FloatingButton";
import { Column, Row } from "../../components/layout";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";
import { PhotoTile } from "./PhotoTile";

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 180;
/** About one row. Every mounted tile fetches its thumbnail. */
const DRAW_DISTANCE = 100;

type GridRow =
  | { type: "month"; key: string; firstDay: Day; photoCount: number }
  | { type: "photos"; key: string; cells: (Photo | undefined)[] };

function buildGridRows(photos: readonly Photo[], timeZone: string, columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const { firstDay, photos: monthPhotos } of groupPhotosByMonth(photos, timeZone)) {
    rows.push({ type: "month", key: firstDay, firstDay, photoCount: monthPhotos.length });
    for (let startIndex = 0; startIndex < monthPhotos.length; startIndex += columnCount) {
      const cells = Array.from(
        { length: columnCount },
        (_, columnIndex) => monthPhotos[startIndex + columnIndex],
      );
      rows.push({ type: "photos", key: `${firstDay} ${startIndex}`, cells });
    }
  }
  return rows;
}

function GridRowView({ row }: { row: GridRow }) {
  const { locale } = useHousehold().family;
  if (row.type === "month") {
    return (
      <View style={styles.month}>
        <Section
          title={formatDay(row.firstDay, locale, "monthAndYear")}
          trailing={
            <Text variant="caption" color="secondary">
              {formatCount(row.photoCount, "picture")}
            </Text>
          }
        />
      </View>
    );
  }
  return (
    <Row gap="xs" style={styles.photos}>
      {/* Keyed by column, so that FlashList can recycle the tiles. */}
      {row.cells.map((photo, columnIndex) => (
        <Column key={columnIndex} isFlexible>
          {photo && <PhotoTile photo={photo} />}
        </Column>
      ))}
    </Row>
  );
}

export function PhotoGrid({ photos }: { photos: readonly Photo[] }) {
  const { timeZone } = useHousehold().family;
  const gridWidth = Math.min(useWindowDimensions().width, MAX_WIDTH.page);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_TILE_WIDTH));
  const rows = useMemo(() => buildGridRows(photos, timeZone, columnCount), [photos, timeZone, columnCount]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      renderItem={({ item }) => <GridRowView row={item} />}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  photos: { paddingBottom: SPACING.xs },
});
