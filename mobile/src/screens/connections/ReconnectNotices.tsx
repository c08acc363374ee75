import { useNavigation } from "@react-navigation/native";
import { DAY_MS, isConnectionOwner, type CalendarConnection } from "@wrenhouse/domain";
import { Notice } from "../../components/Notice";
import { useCalendarConnections } from "../../hooks/useCalendarConnections";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow } from "../../hooks/useNow";

/** An error is mentioned only after a day, because most end by themselves. */
function describeProblem({ state, displayName, lastSyncAt, createdAt }: CalendarConnection, nowMs: number) {
  if (state === "revoked") return `Reconnect ${displayName} to keep its events up to date.`;
  const isStale = state === "error" && nowMs - Date.parse(lastSyncAt ?? createdAt) > DAY_MS;
  return isStale ? `${displayName} isn't syncing, so its events may be out of date.` : undefined;
}

/** Shows a notice for each of the current member's connections that needs their attention. */
export function ReconnectNotices() {
  const navigation = useNavigation();
  const { currentMember } = useHousehold();
  const nowMs = useNow();
  const ownConnections = useCalendarConnections().filter((connection) =>
    isConnectionOwner(currentMember, connection),
  );

  return ownConnections.map((connection) => {
    const message = describeProblem(connection, nowMs);
    const openConnection = () => navigation.navigate("ConnectionDetail", { connectionId: connection.id });
    return message !== undefined && <Notice key={connection.id} message={message} onPress={openConnection} />;
  });
}
