import { captureIntentSchema, type CaptureIntent } from "@wrenhouse/domain";
import { Icon, Text, useIsWideWindow, type IconName } from "@wrenhouse/ui";
import { Chip } from "../../controls/Chip";
import { Column, Row } from "../../components/layout";

const QUESTION = "What's in the photo?";

const INTENTS: Record<CaptureIntent, { label: string; icon: IconName; hint: string }> = {
  auto: { label: "Auto", icon: "sparkles", hint: "Wrenhouse figures out what kind of page it is." },
  event: {
    label: "Event",
    icon: "calendar",
    hint: "A flyer, an invitation, a school letter or a whole schedule.",
  },
  tasks: { label: "Tasks", icon: "checkbox", hint: "A to-do list, a chore chart or a shopping list." },
  recipe: { label: "Recipe", icon: "restaurant", hint: "A cookbook page, a recipe card or a menu." },
  memory: { label: "Memory", icon: "bookmark", hint: "A label, a code or a card. The note keeps its photo." },
};

export function IntentPicker({
  value,
  onChange,
}: {
  value: CaptureIntent;
  onChange: (intent: CaptureIntent) => void;
}) {
  const isWideWindow = useIsWideWindow();
  return (
    <Column gap="sm" style={isWideWindow && { alignItems: "center" }}>
      <Text variant="label">{QUESTION}</Text>
      <Row isWrapping role="radiogroup" aria-label={QUESTION}>
        {captureIntentSchema.options.map((intent) => (
          <Chip
            key={intent}
            role="radio"
            label={INTENTS[intent].label}
            leading={
              <Icon name={INTENTS[intent].icon} size={18} color={intent === value ? "accent" : "secondary"} />
            }
            isSelected={intent === value}
            onPress={() => onChange(intent)}
          />
        ))}
      </Row>
      <Text variant="caption" color="secondary">
        {INTENTS[value].hint}
      </Text>
    </Column>
  );
}
