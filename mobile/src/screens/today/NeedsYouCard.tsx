import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@wrenhouse/domain";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { usePendingApprovals } from "../../hooks/useApprovals";
import { useDraftsToDecide } from "../../hooks/useDrafts";
import { useUnreadEmailCount } from "../../hooks/useInbox";

export function NeedsYouCard() {
  const navigation = useNavigation();
  const drafts = useDraftsToDecide();
  const { tasks, redemptions, count: approvalCount } = usePendingApprovals();
  const unreadEmailCount = useUnreadEmailCount();
  const totalCount = drafts.length + approvalCount + unreadEmailCount;
  if (totalCount === 0) return null;

  const emailDraftCount = drafts.filter((draft) => draft.origin === "email").length;
  const parts = [
    { count: emailDraftCount, noun: "draft", suffix: "from email" },
    { count: drafts.length - emailDraftCount, noun: "draft", suffix: "to confirm" },
    { count: tasks.length, noun: "chore", suffix: "to approve" },
    { count: redemptions.length, noun: "reward", suffix: "to approve" },
    { count: unreadEmailCount, noun: "email", suffix: "not read" },
  ];
  const detail = parts
    .filter(({ count }) => count > 0)
    .map(({ count, noun, suffix }) => `${formatCount(count, noun)} ${suffix}`)
    .join(", ");
  return (
    <ListCard>
      <ListRow
        title={`${formatCount(totalCount, "thing needs", "things need")} you`}
        detail={detail}
        leading={<IconTile icon="sparkles" />}
        onPress={() => navigation.navigate("NeedsYou")}
      />
    </ListCard>
  );
}
