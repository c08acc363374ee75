import { formatCount } from "@wrenhouse/domain";
import { createThemedStyles, RADIUS, Text } from "@wrenhouse/ui";
import { View } from "react-native";
import { IconButton } from "./IconButton";

interface Props {
  /** What is counted, in the singular. */
  noun: string;
  /** The value in words. Defaults to the count and its noun, such as "2 weeks". */
  text?: string;
  value: number;
  max: number;
  onChange: (value: number) => unknown;
}

export function CountStepper({ noun, value, text = formatCount(value, noun), max, onChange }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Fewer ${noun}s`}
        isDisabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="smallLabel" align="center" aria-live="polite" style={styles.value}>
        {text}
      </Text>
      <IconButton
        icon="add"
        label={`More ${noun}s`}
        isDisabled={value >= max}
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
