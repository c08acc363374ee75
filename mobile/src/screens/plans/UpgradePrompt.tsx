import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSyncEngine } from "../../hooks/useSyncEngine";

/** Opens the upgrade sheet whenever a request meets a plan limit. */
export function UpgradePrompt() {
  const navigation = useNavigation();
  const { connection } = useSyncEngine();
  useEffect(
    () => connection.onPlanLimit((limit) => navigation.navigate("Upgrade", { limit })),
    [connection, navigation],
  );
  return null;
}
