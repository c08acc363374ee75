import { formatElapsed, type InboundEmail } from "@wrenhouse/domain";
import { Pill, Text } from "@wrenhouse/ui";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/layout";
import { useDraftBatch } from "../../hooks/useDraftBatch";
import { useNow } from "../../hooks/useNow";
import { describeEmailStatus, formatSubject } from "./emailStatus";

/** The content of a Row: an icon, then the subject, sender and status. */
export function EmailSummary({ email }: { email: InboundEmail }) {
  const { label, tone, icon } = describeEmailStatus(email, useDraftBatch(email.id));
  return (
    <>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible gap="xs">
        <Column>
          <Text variant="label" numberOfLines={2}>
            {formatSubject(email)}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {formatElapsed(email.receivedAt, useNow())} · {email.from || "no sender"}
          </Text>
        </Column>
        <Row>
          <Pill label={label} tone={tone} />
        </Row>
      </Column>
    </>
  );
}
