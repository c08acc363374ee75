import { compareByCreation, formatRelativeDay, getDayOf, isAdult, memberCollection } from "@wrenhouse/domain";
import type { PointEntry } from "@wrenhouse/domain";
import { Text, type IconName, type Tone } from "@wrenhouse/ui";
import { useMemo } from "react";
import { Button } from "../../controls/Button";
import { CardSegment } from "../../components/CardSegment";
import { EmptyView } from "../../components/EmptyView";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListCard";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { usePointEntries } from "../../hooks/usePointEntries";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { PointsBanner } from "./PointsBanner";

function describeReason({ reason, delta }: PointEntry): { label: string; icon: IconName; tone: Tone } {
  if (reason === "redemption") return { label: "Reward", icon: "gift", tone: "warning" };
  if (reason === "adjustment")
    return { label: delta > 0 ? "Bonus" : "Taken away", icon: "star", tone: "accent" };
  if (delta > 0) return { label: "Done", icon: "checkmark", tone: "success" };
  return { label: "Undone", icon: "arrow-undo", tone: "neutral" };
}

function PointEntryRow({ entry }: { entry: PointEntry }) {
  const { timeZone, locale } = useHousehold().family;
  const dayText = formatRelativeDay(getDayOf(entry.createdAt, timeZone), useToday(), locale);
  const { label, icon, tone } = describeReason(entry);
  return (
    <ListRow
      title={entry.note ?? label}
      detail={entry.note === null ? dayText : `${label} · ${dayText}`}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Text variant="heading" color={entry.delta > 0 ? "success" : "secondary"}>
          {entry.delta > 0 ? `+${entry.delta}` : `−${-entry.delta}`}
        </Text>
      }
    />
  );
}

export function PointHistoryScreen({ route, navigation }: ScreenProps<"PointHistory">) {
  const { memberId } = route.params;
  const { currentMember } = useHousehold();
  const member = useRecord(memberCollection, memberId);
  const unsortedEntries = usePointEntries(memberId);
  const entries = useMemo(() => [...unsortedEntries].sort(compareByCreation).reverse(), [unsortedEntries]);
  if (!member) return <MissingRecordScreen noun="member" />;

  const list = (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <PointEntryRow entry={item} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyView icon="star" title="No points yet" message="Finish a task that has points to earn some." />
      }
    />
  );

  return (
    <Screen
      title={memberId === currentMember.id ? "My points" : `${member.displayName}'s points`}
      list={list}
      footer={
        isAdult(currentMember) && (
          <Button
            label="Adjust points"
            onPress={() => navigation.navigate("PointAdjustment", { memberId })}
          />
        )
      }
    >
      <PointsBanner member={member} />
    </Screen>
  );
}
