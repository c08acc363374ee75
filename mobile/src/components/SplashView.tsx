import { Logo, SPACING, Text, useTheme } from "@wrenhouse/ui";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "../controls/Button";

/** Fills the window before any screen can be shown: while loading, or with the reason and a way on. */
export function SplashView({ message, action }: { message?: string; action?: ButtonProps }) {
  const { colors } = useTheme();
  return (
    <View role="main" style={styles.view}>
      <Logo size={96} />
      {message ? (
        <Text role="heading" align="center">
          {message}
        </Text>
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      )}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl, padding: SPACING.xxl },
});
