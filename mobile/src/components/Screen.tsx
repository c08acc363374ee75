import { createThemedStyles, MAX_WIDTH, SPACING, useIsWideWindow } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_BUTTON_CLEARANCE } from "../controls/FloatingButton";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { SyncStatusStrip } from "./SyncStatusStrip";

export const COLUMN_WIDTH_STYLE = { width: "100%", maxWidth: MAX_WIDTH.column, alignSelf: "center" } as const;
export const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: SPACING.lg } as const;

interface Props extends ScreenHeaderProps {
  children?: ReactNode;
  /** Scrolls itself across the whole window, as a ScreenList does. `children` then stay fixed above it. */
  list?: ReactNode;
  /** Set to false when `children` fill the screen and scroll themselves. */
  isScrollable?: boolean;
  /** For grids, pictures and panes, and the default for a tab. Other screens are one centered column. */
  isFullWidth?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  floatingButtons?: ReactNode;
}

/** The frame of every signed-in screen: safe areas, header, sync status, scrolling and the keyboard. */
export function Screen({
  children,
  list,
  isScrollable = !list,
  isTab,
  isFullWidth = isTab,
  footer,
  floatingButtons,
  ...headerProps
}: Props) {
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  // SafeAreaView finds no provider in an iOS modal, which is how a screen opens above a sheet.
  const insets = useSafeAreaInsets();
  const margin = isWideWindow ? SPACING.sm : 0;
  const safeAreaPadding = {
    paddingTop: insets.top + margin,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    // The tab bar has its own bottom inset.
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  const widthStyle = isFullWidth ? styles.fullWidth : styles.columnWidth;
  // At the bottom of a tablet, the button of a short form would be far from its fields.
  const isFooterInline = isWideWindow && isScrollable && !isFullWidth && Boolean(footer);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.flexible, safeAreaPadding]}>
        <View style={widthStyle}>
          <ScreenHeader {...headerProps} isTab={isTab} />
          <SyncStatusStrip />
        </View>
        <View style={isFooterInline ? styles.shrinkable : styles.flexible}>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                widthStyle,
                styles.content,
                { paddingBottom: floatingButtons ? FLOATING_BUTTON_CLEARANCE : SPACING.xl },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children && (
              <View style={[widthStyle, styles.content, list ? styles.aboveList : styles.flexible]}>
                {children}
              </View>
            )
          )}
          {list}
          {floatingButtons && <View style={[widthStyle, styles.floatingButtons]}>{floatingButtons}</View>}
        </View>
        {footer && (
          <View
            style={[
              styles.columnWidth,
              styles.footer,
              isWideWindow && isFullWidth ? styles.narrowFooter : styles.separated,
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  columnWidth: COLUMN_WIDTH_STYLE,
  fullWidth: { width: "100%", maxWidth: MAX_WIDTH.page, alignSelf: "center" },
  content: { ...CONTENT_STYLE, gap: SPACING.lg },
  aboveList: { flexGrow: 0, paddingBottom: SPACING.lg },
  floatingButtons: {
    position: "absolute",
    bottom: SPACING.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.md,
    paddingRight: SPACING.lg,
    pointerEvents: "box-none",
  },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  narrowFooter: { maxWidth: MAX_WIDTH.dialog },
  separated: { borderTopColor: colors.edge, borderTopWidth: 1 },
}));
