import { MAX_WIDTH, SPACING, Text, useTheme, type IconName } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { IconTile } from "./IconTile";
import { Row } from "./layout";

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyView({ icon, title, message, children }: Props) {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} size={64} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      <Row isWrapping style={styles.actions}>
        {children}
      </Row>
    </View>
  );
}

export function LoadingView() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useTheme().colors.accent}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  message: { width: "100%", maxWidth: MAX_WIDTH.message },
  actions: { justifyContent: "center" },
});
