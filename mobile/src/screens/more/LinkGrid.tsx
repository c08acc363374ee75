import { CommonActions, useNavigation } from "@react-navigation/native";
import { Card, SPACING, Text } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { IconTile } from "../../components/IconTile";
import { Column } from "../../components/layout";
import type { MenuLink } from "../../components/LinkRow";
import { Touchable } from "../../controls/Touchable";

/** A menu for a wide window, as three tiles to a row. */
export function LinkGrid({ links }: { links: MenuLink[] }) {
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {links.map(({ route, icon, title, detail }) => (
        <Touchable
          key={route}
          style={styles.cell}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
        >
          <Card style={styles.tile}>
            <IconTile icon={icon} size={64} />
            <Column gap="xs">
              <Text variant="heading">{title}</Text>
              <Text color="secondary">{detail}</Text>
            </Column>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.lg },
  cell: { flexBasis: "30%", flexGrow: 1 },
  tile: { flexGrow: 1, padding: SPACING.xl, gap: SPACING.xl },
});
