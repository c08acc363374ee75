import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { MAX_WIDTH, SPACING } from "@wrenhouse/ui";
import type { ViewStyle } from "react-native";

/** Centers the content of a Screen's `list` in the screen's column. */
export const LIST_COLUMN_STYLE: ViewStyle = {
  flexGrow: 1,
  width: "100%",
  maxWidth: MAX_WIDTH.column,
  alignSelf: "center",
  paddingHorizontal: SPACING.lg,
};

interface Props<Item> extends Omit<FlashListProps<Item>, "contentContainerStyle"> {
  paddingBottom?: number;
  /** The list fills a pane, which has margins of its own. */
  isInPane?: boolean;
}

/** A Screen's `list`. It scrolls from anywhere across the window. */
export function ScreenList<Item>({ paddingBottom = SPACING.lg, isInPane, ...listProps }: Props<Item>) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // By default the list would scroll past a row that arrives at its top, and follow a top row that moves down.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...(isInPane ? { flexGrow: 1 } : LIST_COLUMN_STYLE), paddingBottom }}
      {...listProps}
    />
  );
}
