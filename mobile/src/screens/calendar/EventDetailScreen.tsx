import { useIsFocused } from "@react-navigation/native";
import {
  eventCollection,
  formatTimeSpan,
  isAdult,
  isSeriesOccurrence,
  type Occurrence,
} from "@wrenhouse/domain";
import { RADIUS, Text } from "@wrenhouse/ui";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../controls/Button";
import { Column, Row } from "../../components/layout";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Screen } from "../../components/Screen";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import type { ScreenProps } from "../../routeParams";
import { ClashNotices } from "./occurrences/ClashNotices";
import { EventFacts } from "./EventFacts";
import { useOccurrenceColor } from "./occurrences/useOccurrenceColor";
import { getOccurrenceParams, useOccurrence } from "./occurrences/useOccurrences";

function EventHeading({ occurrence }: { occurrence: Occurrence }) {
  return (
    <Row gap="md">
      <View style={[styles.colorBar, { backgroundColor: useOccurrenceColor(occurrence) }]} />
      <Column isFlexible gap="xs">
        <Text variant="title" role="heading" aria-level={2} selectable>
          {occurrence.title}
        </Text>
        <Text color="secondary">{formatTimeSpan(occurrence, useToday(), useHousehold().family)}</Text>
      </Column>
    </Row>
  );
}

export function EventDetailScreen({ route, navigation }: ScreenProps<"EventDetail">) {
  const occurrence = useOccurrence(route.params);
  const { currentMember } = useHousehold();
  const deleteWithUndo = useDeleteWithUndo();
  const isFocused = useIsFocused();
  const [hasStartedEdit, setHasStartedEdit] = useState(false);

  // Deleting the occurrence, or moving its series to other days, leaves nothing for this screen to show.
  const isRemovedByUser = hasStartedEdit && !occurrence;
  useEffect(() => {
    if (isRemovedByUser && isFocused) navigation.goBack();
  }, [isRemovedByUser, isFocused, navigation]);

  if (!occurrence) return isRemovedByUser ? null : <MissingRecordScreen noun="event" />;
  const params = getOccurrenceParams(occurrence);

  const editEvent = () => {
    setHasStartedEdit(true);
    navigation.navigate("EventEditor", params);
  };

  const deleteEvent = async () => {
    setHasStartedEdit(true);
    if (isSeriesOccurrence(occurrence)) navigation.navigate("DeleteSeries", params);
    else await deleteWithUndo(eventCollection, occurrence.id, "Deleted the event");
  };

  const footer = isAdult(currentMember) && occurrence.source !== "external" && (
    <Row>
      <Button label="Delete" variant="danger" isFlexible onPress={deleteEvent} />
      <Button label="Edit" isFlexible onPress={editEvent} />
    </Row>
  );
  return (
    <Screen title="Event" footer={footer}>
      <EventHeading occurrence={occurrence} />
      <ClashNotices subject={occurrence} ignoredId={params.eventId} />
      <EventFacts occurrence={occurrence} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: 5, alignSelf: "stretch", borderRadius: RADIUS.round },
});
