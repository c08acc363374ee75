import { useNavigation } from "@react-navigation/native";
import { formatCount, isAdult } from "@wrenhouse/domain";
import { Avatar, SPACING } from "@wrenhouse/ui";
import { ScrollView, StyleSheet } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "../../controls/FloatingButton";
import { ListCard, ListRow } from "../../components/ListCard";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";
import { ApprovalQueue } from "./ApprovalQueue";

const COLLAPSED_APPROVAL_COUNT = 3;

/** Approvals and the children's balances, beside the task list of a wide window. */
export function TasksSidebar() {
  const navigation = useNavigation();
  const { members, currentMember } = useHousehold();
  const earners = isAdult(currentMember) ? members.filter((member) => !isAdult(member)) : [currentMember];
  return (
    <ScrollView
      style={styles.sidebar}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    >
      <ApprovalQueue collapsedCount={COLLAPSED_APPROVAL_COUNT} />
      <Section title="Points">
        <ListCard>
          {earners.map((member) => (
            <ListRow
              key={member.id}
              title={member.displayName}
              detail={formatCount(member.pointsBalance, "point")}
              leading={<Avatar member={member} size={40} />}
              onPress={() => navigation.navigate("PointHistory", { memberId: member.id })}
            />
          ))}
        </ListCard>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: "38%", flexGrow: 0 },
  content: { gap: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
