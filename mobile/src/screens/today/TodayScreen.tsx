import { useNavigation } from "@react-navigation/native";
import { formatDay, isAdult } from "@wrenhouse/domain";
import { HomeTimeNotice } from "../../components/HomeTimeNotice";
import { IconButton } from "../../controls/IconButton";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { QueuedPhotosCard } from "../capture/QueuedPhotosCard";
import { ReconnectNotices } from "../connections/ReconnectNotices";
import { AiConsentNotice } from "../model/AiConsentNotice";
import { CaptureButtons } from "./CaptureButtons";
import { ChildTodayScreen } from "./ChildTodayScreen";
import { NeedsYouCard } from "./NeedsYouCard";
import { ProfileButton } from "./ProfileButton";
import { TodayAgenda } from "./TodayAgenda";

export function TodayScreen() {
  const navigation = useNavigation();
  const { family, currentMember } = useHousehold();
  const today = useToday();

  if (!isAdult(currentMember)) return <ChildTodayScreen />;
  const headerActions = (
    <>
      <IconButton
        icon="search-outline"
        label="Search"
        color="secondary"
        onPress={() => navigation.navigate("Find")}
      />
      <ProfileButton />
    </>
  );
  return (
    <Screen
      title="Today"
      overline={formatDay(today, family.locale, "long")}
      isTab
      headerActions={headerActions}
      floatingButtons={<CaptureButtons />}
    >
      <HomeTimeNotice />
      <ReconnectNotices />
      <AiConsentNotice />
      <NeedsYouCard />
      <QueuedPhotosCard />
      <TodayAgenda />
    </Screen>
  );
}
