import { useNavigation } from "@react-navigation/native";
import {
  connectionCollection,
  isConnectionOwner,
  listMemberNames,
  type CalendarConnection,
} from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Screen } from "../../components/Screen";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { CalendarPicker } from "./CalendarPicker";
import { ConnectionStatusCard } from "./ConnectionStatusCard";
import { DETAIL_LABELS } from "./SharingFields";

export function ConnectionDetail({ connection }: { connection: CalendarConnection }) {
  const navigation = useNavigation();
  const { currentMember, members } = useHousehold();
  const deleteWithUndo = useDeleteWithUndo();
  const { id, displayName, provider, memberIds, detail } = connection;
  const memberNames = listMemberNames(members, memberIds);

  async function removeConnection() {
    navigation.goBack();
    await deleteWithUndo(connectionCollection, id, "Removed the calendar and its events");
  }

  return (
    <Screen title={displayName}>
      <ConnectionStatusCard connection={connection} />
      <ListCard>
        <ListRow
          title={`For ${memberNames.join(", ") || "the whole family"}`}
          detail={DETAIL_LABELS[detail]}
          leading={<IconTile icon={detail === "busy" ? "eye-off" : "eye"} tone="neutral" />}
          onPress={() => navigation.navigate("ConnectionEditor", { connectionId: id })}
        />
      </ListCard>
      {provider !== "ics_feed" && isConnectionOwner(currentMember, connection) && (
        <CalendarPicker connection={connection} />
      )}
      <Button label="Remove" icon="trash-outline" variant="danger" onPress={removeConnection} />
    </Screen>
  );
}

export function ConnectionDetailScreen({ route }: ScreenProps<"ConnectionDetail">) {
  const connection = useRecord(connectionCollection, route.params.connectionId);
  return connection ? <ConnectionDetail connection={connection} /> : <MissingRecordScreen noun="calendar" />;
}
