import { Icon, MIN_TOUCH_SIZE, SPACING, Text, type ColorName, type IconName } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "./layout";
import { Touchable } from "../controls/Touchable";

/** Takes the checkbox's place in a row that the member cannot check. */
export function ChecklistIcon({ name, color }: { name: IconName; color: ColorName }) {
  return (
    <View style={styles.icon}>
      <Icon name={name} size={26} color={color} />
    </View>
  );
}

interface Props {
  /** A Checkbox or a ChecklistIcon. */
  leading: ReactNode;
  title: string;
  detail: string;
  isDone: boolean;
  needsAttention: boolean;
  onPress: () => void;
  /** Pills and avatars at the end of the row. */
  children: ReactNode;
}

export function ChecklistRow({ leading, title, detail, isDone, needsAttention, onPress, children }: Props) {
  return (
    <Row gap="xs" style={styles.row}>
      {leading}
      <Touchable onPress={onPress} style={styles.content}>
        <Column isFlexible>
          <Text
            variant="label"
            color={isDone ? "secondary" : "text"}
            numberOfLines={2}
            style={isDone && styles.done}
          >
            {title}
          </Text>
          {detail !== "" && (
            <Text variant="caption" color={needsAttention ? "danger" : "secondary"} numberOfLines={2}>
              {detail}
            </Text>
          )}
        </Column>
        {children}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.xs },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  icon: { width: MIN_TOUCH_SIZE, alignItems: "center" },
  done: { textDecorationLine: "line-through" },
});
