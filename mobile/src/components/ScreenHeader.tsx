import { useNavigation } from "@react-navigation/native";
import { SPACING, Text } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../controls/IconButton";
import { Column, Row } from "./layout";
import { ScreenTitle } from "./ScreenTitle";

export interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** A tab's root has a large title and no Back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
}

export function ScreenHeader({ title, overline, isTab, headerActions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={[styles.header, !isTab && styles.withBackButton]}>
      {!isTab && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
      <Column isFlexible>
        {overline !== undefined && (
          <Text variant="caption" color="secondary">
            {overline}
          </Text>
        )}
        <ScreenTitle title={title} isLarge={isTab} />
      </Column>
      <Row>{headerActions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  withBackButton: { paddingLeft: SPACING.xs },
});
