import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@wrenhouse/domain";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { usePendingDrafts } from "../../hooks/useDrafts";

export function NeedsYouCard() {
  const navigation = useNavigation();
  const drafts = usePendingDrafts();
  if (drafts.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        title={`${formatCount(drafts.length, "thing needs", "things need")} you`}
        detail={`${formatCount(drafts.length, "draft")} to confirm`}
        leading={<IconTile icon="sparkles" />}
        onPress={() => navigation.navigate("NeedsYou")}
      />
    </ListCard>
  );
}
