import { DRAFT_LIFETIME_DAYS } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { EmptyView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { usePendingApprovals } from "../../hooks/useApprovals";
import { usePendingDrafts } from "../../hooks/useDrafts";
import { DraftCard } from "../drafts/DraftCard";
import { ApprovalQueue } from "../tasks/ApprovalQueue";

export function NeedsYouScreen() {
  const drafts = usePendingDrafts();
  const approvalCount = usePendingApprovals().count;
  return (
    <Screen title="Needs you">
      {approvalCount > 0 && (
        <Section title="To approve">
          <ApprovalQueue />
        </Section>
      )}
      {drafts.length + approvalCount === 0 && (
        <EmptyView
          icon="checkmark-done"
          title="You're all caught up"
          message="Drafts and approvals will wait for you here."
        />
      )}
      {drafts.length > 0 && (
        <Section title="Drafts">
          {drafts.map((draft) => (
            <DraftCard key={draft.id} draft={draft} />
          ))}
          <Text variant="caption" color="secondary">
            Nothing is added until you confirm it. Drafts wait for {DRAFT_LIFETIME_DAYS} days.
          </Text>
        </Section>
      )}
    </Screen>
  );
}
