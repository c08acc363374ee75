import { Logo, MAX_WIDTH, SPACING, Text } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Column } from "../../components/layout";

export function OnboardingLayout({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column role="main" gap="lg" style={styles.column}>
            <Column gap="md" style={styles.introduction}>
              <Logo size={80} />
              <Text variant="largeTitle" role="heading" align="center">
                {title}
              </Text>
              <Text color="secondary" align="center" style={styles.message}>
                {message}
              </Text>
            </Column>
            {children}
          </Column>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.xl },
  column: { width: "100%", maxWidth: MAX_WIDTH.message, alignSelf: "center" },
  message: { alignSelf: "stretch" },
  introduction: { alignItems: "center", marginBottom: SPACING.sm },
});
