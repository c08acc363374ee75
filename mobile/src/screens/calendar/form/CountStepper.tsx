import { Text } from "@wrenhouse/ui";
import { IconButton } from "../../../components/IconButton";
import { Column, Row } from "../../../components/layout";

interface Props {
  /** The value in words, such as "Every 2 weeks". */
  text: string;
  /** The plural of what is counted, for the buttons' labels. */
  unit: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function CountStepper({ text, unit, value, max, onChange }: Props) {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <Text variant="label" aria-live="polite">
          {text}
        </Text>
      </Column>
      <IconButton
        icon="remove-circle-outline"
        label={`Fewer ${unit}`}
        isDisabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        icon="add-circle-outline"
        label={`More ${unit}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
