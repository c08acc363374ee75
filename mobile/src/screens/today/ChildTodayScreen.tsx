import { useNavigation } from "@react-navigation/native";
import { createDayRange, filterOccurrencesByMembers, formatDay } from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { Pane, Panes } from "../../components/Panes";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { useRewards } from "../../hooks/useRewards";
import { OccurrenceList } from "../calendar/occurrences/OccurrenceList";
import { useOccurrences } from "../calendar/occurrences/useOccurrences";
import { QueuedPhotosCard } from "../capture/QueuedPhotosCard";
import { ChildTasksSection } from "../child/ChildTasksSection";
import { DinnerSection } from "../meals/DinnerSection";
import { PointsBanner } from "../rewards/PointsBanner";
import { RewardList } from "../rewards/RewardList";
import { CaptureButtons } from "./CaptureButtons";
import { ChildReminders } from "./ChildReminders";
import { NeedsYouCard } from "./NeedsYouCard";
import { ProfileButton } from "./ProfileButton";

const PREVIEWED_REWARD_COUNT = 3;

function RewardsPreview() {
  const navigation = useNavigation();
  const { currentMember } = useHousehold();
  const rewards = useRewards().filter((reward) => reward.stock !== 0);
  if (rewards.length === 0) return null;
  return (
    <Section
      title="Rewards"
      trailing={
        rewards.length > PREVIEWED_REWARD_COUNT && (
          <Button label="See all" variant="link" isCompact onPress={() => navigation.navigate("Rewards")} />
        )
      }
    >
      <RewardList rewards={rewards.slice(0, PREVIEWED_REWARD_COUNT)} member={currentMember} />
    </Section>
  );
}

function OwnSchedule() {
  const { currentMember } = useHousehold();
  const today = useToday();
  const occurrences = filterOccurrencesByMembers(useOccurrences(createDayRange(today)), [currentMember.id]);
  if (occurrences.length === 0) return null;
  return (
    <Section title="My day">
      <OccurrenceList occurrences={occurrences} day={today} />
    </Section>
  );
}

export function ChildTodayScreen() {
  const navigation = useNavigation();
  const { family, currentMember } = useHousehold();
  return (
    <Screen
      title={`Hi, ${currentMember.displayName}`}
      overline={formatDay(useToday(), family.locale, "long")}
      isTab
      headerActions={<ProfileButton />}
      floatingButtons={<CaptureButtons />}
    >
      <Panes>
        <Pane>
          <PointsBanner
            member={currentMember}
            onPress={() => navigation.navigate("PointHistory", { memberId: currentMember.id })}
          />
          <NeedsYouCard />
          <ChildTasksSection />
        </Pane>
        <Pane>
          <RewardsPreview />
          <OwnSchedule />
          <QueuedPhotosCard />
          <ChildReminders />
          <DinnerSection />
        </Pane>
      </Panes>
    </Screen>
  );
}
