import { Card, createThemedStyles, Icon, SPACING, Text } from "@wrenhouse/ui";
import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import type { PressHandler } from "../controls/useAsyncPress";
import { Column } from "./layout";
import { Touchable } from "../controls/Touchable";

/** A card of rows with a line between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.separated}>
            {child}
          </View>
        ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. It must not be a control if the row is one. */
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow({ title, detail, leading, trailing, onPress }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  separated: { borderTopColor: colors.edge, borderTopWidth: 1 },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
