import {
  describeRecurrence,
  formatCount,
  parseRrule,
  selectMembers,
  type Occurrence,
  type RecordSource,
} from "@wrenhouse/domain";
import { Avatar, Icon, SPACING, Text, type IconName } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../components/layout";
import { ListCard } from "../../components/ListCard";
import { useHousehold } from "../../hooks/useHousehold";
import { describeReminderOffset } from "./form/reminderOptions";

const SOURCE_TEXTS: Record<RecordSource, string> = {
  app: "in Wrenhouse",
  voice: "with the assistant",
  photo: "from a photo",
  email: "from an email",
  external: "from a connected calendar",
};

function FactRow({ icon, label, children }: { icon: IconName; label: string; children: ReactNode }) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color="secondary" />
      <Column isFlexible gap="xs">
        <Text variant="smallLabel" color="secondary">
          {label}
        </Text>
        {typeof children === "string" ? <Text selectable>{children}</Text> : children}
      </Column>
    </Row>
  );
}

/** The count of an occurrence's rule includes that occurrence. */
function describeRepeat(rrule: string | null, locale: string): string | null {
  const rule = parseRrule(rrule);
  if (!rule) return null;
  const pattern = describeRecurrence({ ...rule, count: null }, locale);
  if (rule.count === null) return pattern;
  return `${pattern}, ${rule.count === 1 ? "for the last time" : formatCount(rule.count - 1, "more time")}`;
}

export function EventFacts({ occurrence }: { occurrence: Occurrence }) {
  const { family, members } = useHousehold();
  const { location, reminderMinutes, allDay, notes, source, sourceName, memberIds, createdBy } = occurrence;
  const attendees = selectMembers(members, memberIds);
  const author = members.find((member) => member.id === createdBy);
  const repeatText = describeRepeat(occurrence.rrule, family.locale);

  return (
    <ListCard>
      {attendees.length > 0 && (
        <FactRow icon="people-outline" label="Who">
          <Row isWrapping gap="md">
            {attendees.map((member) => (
              <Row key={member.id} style={styles.shrinkable}>
                <Avatar member={member} />
                <Text style={styles.shrinkable}>{member.displayName}</Text>
              </Row>
            ))}
          </Row>
        </FactRow>
      )}
      {location !== null && (
        <FactRow icon="location-outline" label="Location">
          {location}
        </FactRow>
      )}
      {repeatText !== null && (
        <FactRow icon="repeat" label="Repeats">
          {repeatText}
        </FactRow>
      )}
      {reminderMinutes !== null && (
        <FactRow icon="notifications-outline" label="Reminder">
          {describeReminderOffset(reminderMinutes, allDay)}
        </FactRow>
      )}
      {notes !== "" && (
        <FactRow icon="document-text-outline" label="Notes">
          {notes}
        </FactRow>
      )}
      {sourceName === null ? (
        <FactRow
          icon="create-outline"
          label="Added"
        >{`By ${author?.displayName ?? "a former member"}, ${SOURCE_TEXTS[source]}`}</FactRow>
      ) : (
        <FactRow
          icon="link"
          label="Connected calendar"
        >{`This comes from ${sourceName}, and can only be changed there.`}</FactRow>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  shrinkable: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
});
