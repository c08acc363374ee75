import { useNavigation } from "@react-navigation/native";
import { isConsentPending } from "@wrenhouse/domain";
import { Notice } from "../../components/Notice";
import { useAiServers } from "../../hooks/useAiServers";
import { useHousehold } from "../../hooks/useHousehold";

/** Asks a parent to decide, for as long as an AI server is configured that no parent has decided on. */
export function AiConsentNotice() {
  const navigation = useNavigation();
  const { family, currentMember } = useHousehold();
  const { hosts = {} } = useAiServers();
  if (currentMember.role !== "parent" || !isConsentPending(family.aiConsent, hosts)) return null;
  return (
    <Notice
      tone="accent"
      icon="sparkles"
      message="An AI server is available. Choose whether your family uses it."
      onPress={() => navigation.navigate("AiServers")}
    />
  );
}
