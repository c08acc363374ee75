import { createThemedStyles, RADIUS, Text } from "@wrenhouse/ui";
import { View } from "react-native";
import { Column, Row } from "../../components/layout";

export function RecipeSteps({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <Column gap="lg">
      {steps.map((step, index) => (
        <Row key={index} gap="md" style={styles.step}>
          <View style={styles.number}>
            <Text variant="smallLabel" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text selectable style={styles.text}>
            {step}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { alignItems: "flex-start" },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, paddingTop: 2 },
}));
