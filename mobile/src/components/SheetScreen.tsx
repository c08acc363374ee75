import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { createThemedStyles, MAX_WIDTH, RADIUS, SPACING, Text, useIsWideWindow } from "@wrenhouse/ui";
import { useCallback, useMemo, type ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDevice } from "../hooks/useDevice";
import { IconButton } from "./IconButton";
import { Row } from "./layout";

const TALL_SHEET_HEIGHT = "86%";
const TALL_DIALOG_HEIGHT = 720;

interface Props {
  title: string;
  children: ReactNode;
  /** In points. By default the sheet takes most of the window. */
  height?: number;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** Set to false when the content brings its own BottomSheetScrollView. */
  isScrollable?: boolean;
}

/** A sheet is attached to the bottom of a narrow window, and is a centered dialog in a wide one. */
function useSheetPosition(height: number | undefined) {
  const isDialog = useIsWideWindow();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const dialogHeight = Math.min(height ?? TALL_DIALOG_HEIGHT, windowHeight - 2 * SPACING.xxl);
  const snapPoint = isDialog ? dialogHeight : (height ?? TALL_SHEET_HEIGHT);
  return {
    isDialog,
    snapPoints: useMemo(() => [snapPoint], [snapPoint]),
    bottomInset: isDialog ? (windowHeight - dialogHeight) / 2 : 0,
    sideMargin: isDialog ? (windowWidth - MAX_WIDTH.dialog) / 2 : 0,
  };
}

/**
 * The frame of a route registered with `isSheet`. Sheets are routes, so that Back closes them and a screen can open
 * above one. Text inputs inside must be the device's `SheetTextInput`.
 */
export function SheetScreen({ title, children, height, headerActions, footer, isScrollable = true }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { lifecycle } = useDevice();
  const { isDialog, snapPoints, bottomInset, sideMargin } = useSheetPosition(height);
  const closeSheet = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
  useFocusEffect(useCallback(() => lifecycle.onEscapeKey(closeSheet), [lifecycle, closeSheet]));

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      {/* The library's own background and handle have the role "adjustable", which hides the content's controls. */}
      <BottomSheet
        snapPoints={snapPoints}
        detached={isDialog}
        topInset={insets.top}
        bottomInset={bottomInset}
        style={{ marginHorizontal: sideMargin }}
        enableDynamicSizing={false}
        enablePanDownToClose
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
          style={[styles.sheet, isDialog ? styles.dialog : { paddingBottom: insets.bottom }]}
        >
          {!isDialog && <View style={styles.handle} />}
          <Row style={styles.header}>
            <Text variant="title" role="heading" numberOfLines={2} style={styles.flexible}>
              {title}
            </Text>
            {headerActions}
            <IconButton icon="close" label="Close" color="secondary" onPress={closeSheet} />
          </Row>
          {isScrollable ? (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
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
  },
  dialog: {
    padding: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.edge,
    overflow: "hidden",
  },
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
