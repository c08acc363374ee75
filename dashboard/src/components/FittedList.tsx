import { MAX_DASHBOARD_ROWS } from "@wrenhouse/domain";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { countFittingRows } from "../rules/fitting";
import { WALL_SPACING, WALL_TYPOGRAPHY } from "../theme";
import { WallText } from "./WallText";

const FOOTER_GAP = WALL_SPACING.sm;
const FOOTER_HEIGHT = FOOTER_GAP + WALL_TYPOGRAPHY.caption.lineHeight;

interface Props<Item> {
  items: Item[];
  /** Larger than `items.length` when the server sent only the first items. */
  totalCount?: number;
  /** Marks the items that are left out first when not all fit, from the top down. */
  isLowPriority?: (item: Item) => boolean;
  emptyMessage: string;
  rowGap?: number;
  renderItem: (item: Item) => ReactNode;
}

/** Shows as many whole rows as fit, and counts the rest: a wall screen cannot be scrolled. */
export function FittedList<Item extends { id: string }>({
  items,
  totalCount = items.length,
  isLowPriority = () => false,
  emptyMessage,
  rowGap = WALL_SPACING.lg,
  renderItem,
}: Props<Item>) {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [rowHeights, setRowHeights] = useState<Record<string, number | undefined>>({});

  const rankedIds = [
    ...items.filter((item) => !isLowPriority(item)),
    ...items.filter(isLowPriority).reverse(),
  ]
    .slice(0, MAX_DASHBOARD_ROWS)
    .map((item) => item.id);
  const shownCount = countFittingRows({
    rowHeights: rankedIds.map((id) => rowHeights[id] ?? 0),
    totalCount,
    availableHeight,
    rowGap,
    footerHeight: FOOTER_HEIGHT,
  });
  const shownIds = rankedIds.slice(0, shownCount);

  // Only the current rows' heights are kept, because the screen runs for months.
  function storeRowHeight(rowId: string, height: number) {
    setRowHeights((heights) =>
      Object.fromEntries(rankedIds.map((id) => [id, id === rowId ? height : heights[id]])),
    );
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
      <View role="list" style={{ gap: rowGap }}>
        {items
          .filter((item) => rankedIds.includes(item.id))
          .map((item) => (
            <View
              key={item.id}
              role="listitem"
              aria-hidden={!shownIds.includes(item.id)}
              style={!shownIds.includes(item.id) && styles.hiddenRow}
              onLayout={({ nativeEvent }) => storeRowHeight(item.id, nativeEvent.layout.height)}
            >
              {renderItem(item)}
            </View>
          ))}
      </View>
      {totalCount === 0 && (
        <WallText variant="body" color="secondary">
          {emptyMessage}
        </WallText>
      )}
      {totalCount > shownCount && (
        <WallText variant="caption" color="secondary" style={styles.footer}>
          and {totalCount - shownCount} more
        </WallText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  // A row that does not fit is still laid out, so that its height is known when there is room for it.
  hiddenRow: { position: "absolute", top: 0, left: 0, right: 0, opacity: 0 },
  footer: { marginTop: FOOTER_GAP },
});
