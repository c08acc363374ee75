import { DRAFT_LIFETIME_DAYS } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { EmptyView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { usePendingApprovals } from "../../hooks/useApprovals";
import { useDraftsToDecide } from "../../hooks/useDrafts";
import { useUnreadEmailCount } from "../../hooks/useInbox";
import { UnreadEmailNotice } from "../inbox/UnreadEmailNotice";
import { ApprovalQueue } from "../tasks/ApprovalQueue";
import { DraftBatch, groupIntoBatches } from "./DraftBatch";

export function NeedsYouScreen() {
  const drafts = useDraftsToDecide();
  const approvalCount = usePendingApprovals().count;
  const unreadEmailCount = useUnreadEmailCount();
  return (
    <Screen title="Needs you">
      {unreadEmailCount > 0 && <UnreadEmailNotice emailCount={unreadEmailCount} />}
      {approvalCount > 0 && (
        <Section title="To approve">
          <ApprovalQueue />
        </Section>
      )}
      {drafts.length + approvalCount + unreadEmailCount === 0 && (
        <EmptyView
          icon="checkmark-done"
          title="You're all caught up"
          message="Drafts and approvals will wait for you here."
        />
      )}
      {groupIntoBatches(drafts)
        .reverse()
        .map((batch) => (
          <DraftBatch key={batch.sourceId ?? batch.origin} {...batch} />
        ))}
      {drafts.length > 0 && (
        <Text variant="caption" color="secondary">
          Nothing is added until you confirm it. Drafts wait for {DRAFT_LIFETIME_DAYS} days.
        </Text>
      )}
    </Screen>
  );
}
