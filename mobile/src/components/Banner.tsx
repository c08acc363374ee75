import { Card, SPACING } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { Column } from "./layout";
import { ListRow } from "./ListCard";

interface Props {
  title: string;
  body: string;
  onOpen: () => void;
  onDismiss: () => void;
}

export function Banner({ title, body, onOpen, onDismiss }: Props) {
  return (
    <Card role="alert" style={styles.banner}>
      <Column isFlexible>
        <ListRow
          title={title}
          detail={body}
          leading={<IconTile icon="notifications" />}
          trailing={false}
          onPress={onOpen}
        />
      </Column>
      <IconButton icon="close" label="Dismiss" color="secondary" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    marginHorizontal: SPACING.lg,
    padding: 0,
    boxShadow: "0 6px 20px rgba(23, 24, 38, 0.25)",
  },
});
