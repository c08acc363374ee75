import { useNavigation } from "@react-navigation/native";
import { formatCount, inboundEmailCollection } from "@wrenhouse/domain";
import { Notice } from "../../components/Notice";
import { useRecords } from "../../hooks/useRecords";

/** The sender of a forward gets no reply, and would otherwise assume that its dates are taken care of. */
export function useUnreadEmailCount(): number {
  return useRecords(inboundEmailCollection).filter(
    ({ status, reason }) => status === "failed" || reason === "plan_limit",
  ).length;
}

export function UnreadEmailNotice({ emailCount }: { emailCount: number }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon="mail-unread"
      message={`Wrenhouse hasn't read ${formatCount(emailCount, "forwarded email")}. See why in the Inbox.`}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
