import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { SPACING } from "@wrenhouse/ui";
import type { ViewStyle } from "react-native";
import { COLUMN_WIDTH_STYLE, CONTENT_STYLE } from "./Screen";

/** Centers the content of a Screen's `list` in the screen's column. */
export const LIST_COLUMN_STYLE: ViewStyle = { ...COLUMN_WIDTH_STYLE, ...CONTENT_STYLE };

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
