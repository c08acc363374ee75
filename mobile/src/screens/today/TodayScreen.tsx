import { formatDay } from "@wrenhouse/domain";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { NeedsYouCard } from "./NeedsYouCard";
import { ProfileButton } from "./ProfileButton";

export function TodayScreen() {
  const { family } = useHousehold();
  return (
    <Screen
      title="Today"
      overline={formatDay(useToday(), family.locale, "long")}
      isTab
      headerActions={<ProfileButton />}
    >
      <NeedsYouCard />
    </Screen>
  );
}
