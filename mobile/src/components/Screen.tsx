import { createThemedStyles, MAX_CONTENT_WIDTH, SPACING } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { SyncStatusStrip } from "./SyncStatusStrip";

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** Set to false when the content scrolls itself, as a FlashList does. */
  isScrollable?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  floatingButtons?: ReactNode;
}

/** The frame of every signed-in screen: safe areas, header, sync status, scrolling and the keyboard. */
export function Screen({ children, isScrollable = true, footer, floatingButtons, ...headerProps }: Props) {
  const styles = useStyles();
  // SafeAreaView finds no provider in an iOS modal, which is how a screen opens above a sheet.
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar has its own bottom inset.
    paddingBottom: headerProps.isTab ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, safeAreaPadding]}>
        <View role="main" style={styles.column}>
          <ScreenHeader {...headerProps} />
          <SyncStatusStrip />
          <View style={styles.page}>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: floatingButtons ? FLOATING_BUTTON_CLEARANCE : SPACING.xl },
                ]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.page, styles.content]}>{children}</View>
            )}
            {floatingButtons && <View style={styles.floatingButtons}>{floatingButtons}</View>}
          </View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, gap: SPACING.lg },
  floatingButtons: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopColor: colors.edge,
    borderTopWidth: 1,
  },
}));
