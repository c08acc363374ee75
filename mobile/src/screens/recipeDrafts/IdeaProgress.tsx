import { Text } from "@wrenhouse/ui";
import { Button } from "../../controls/Button";
import { Column, Row } from "../../components/layout";

export function IdeaProgress({ onCancel }: { onCancel: () => void }) {
  return (
    <Row>
      <Column isFlexible>
        <Text color="secondary" aria-live="polite">
          Finding ideas…
        </Text>
      </Column>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Row>
  );
}
