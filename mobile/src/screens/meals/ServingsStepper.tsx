import { formatCount, MAX_SERVINGS } from "@wrenhouse/domain";
import { createThemedStyles, RADIUS, Text } from "@wrenhouse/ui";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton";

export function ServingsStepper({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => unknown;
}) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Fewer servings"
        isDisabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="smallLabel" align="center" aria-live="polite" style={styles.value}>
        {formatCount(value, "serving")}
      </Text>
      <IconButton
        icon="add"
        label="More servings"
        isDisabled={value >= MAX_SERVINGS}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  value: { minWidth: 76 },
}));
