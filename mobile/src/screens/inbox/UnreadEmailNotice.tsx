import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@wrenhouse/domain";
import { Notice } from "../../components/Notice";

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
