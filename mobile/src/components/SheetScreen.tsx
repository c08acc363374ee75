import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import { createThemedStyles, RADIUS, SPACING, useIsWideWindow } from "@wrenhouse/ui";
import { useCallback, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCloseScreen } from "../hooks/useCloseScreen";
import { useDevice } from "../hooks/useDevice";
import { useDiscardConfirmation } from "../hooks/useDiscardConfirmation";
import { IconButton } from "../controls/IconButton";
import { Row } from "./layout";
import { ScreenTitle } from "./ScreenTitle";
import { useSheetPosition } from "./useSheetPosition";

/** A fitted sheet starts to open with these, until it has been measured. */
const ESTIMATED_HEIGHTS = { header: 65, content: 300 };

interface Props {
  title: string;
  children: ReactNode;
  /** Makes a sheet with no footer as tall as its content. By default it takes most of the window. */
  isFitted?: boolean;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** Set to false when the content brings its own BottomSheetScrollView. */
  isScrollable?: boolean;
  hasUnsavedInput?: boolean;
}

/**
 * The frame of a route registered with `isSheet`. Sheets are routes, so that Back closes them and a screen can open
 * above one. Text inputs inside must be the device's `SheetTextInput`.
 */
export function SheetScreen({
  title,
  children,
  isFitted,
  headerActions,
  footer,
  isScrollable = true,
  hasUnsavedInput = false,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { lifecycle } = useDevice();
  const isDialog = useIsWideWindow();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEIGHTS.header);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_HEIGHTS.content);
  const paddingBottom = isDialog ? SPACING.sm : insets.bottom;
  const position = useSheetPosition(
    isDialog,
    isFitted ? Math.ceil(headerHeight + contentHeight + paddingBottom) : undefined,
  );
  const closeSheet = useCloseScreen();
  useFocusEffect(useCallback(() => lifecycle.onEscapeKey(closeSheet), [lifecycle, closeSheet]));
  useDiscardConfirmation(hasUnsavedInput);

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      {/* The library's own background and handle have the role "adjustable", which hides the content's controls. */}
      <BottomSheet
        {...position}
        topInset={insets.top}
        enableDynamicSizing={false}
        // A drag would hide the sheet before the user is asked.
        enablePanDownToClose={!hasUnsavedInput}
        // Over-drag adds hidden padding, which a browser scrolls into view when an input takes focus.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={closeSheet}
        keyboardBlurBehavior="restore"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[styles.sheet, isDialog && styles.dialog, { paddingBottom }]}
        >
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <View style={[styles.handle, isDialog && styles.hidden]} />
            <Row style={styles.header}>
              <View style={styles.flexible}>
                <ScreenTitle title={title} />
              </View>
              {headerActions}
              <IconButton icon="close" label="Close" color="secondary" onPress={closeSheet} />
            </Row>
          </View>
          {isScrollable ? (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={styles.content}
                onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          ) : (
            <View style={styles.flexible}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flex: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    // In the dark theme the scrim alone does not set the sheet apart.
    boxShadow: `0 0 0 1px ${colors.edge}`,
  },
  dialog: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.sheet },
  hidden: { opacity: 0 },
  handle: {
    width: 36,
    height: 5,
    alignSelf: "center",
    marginTop: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  flexible: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
}));
