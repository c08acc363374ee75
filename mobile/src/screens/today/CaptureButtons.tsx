import { useNavigation } from "@react-navigation/native";
import { FloatingButton } from "../../controls/FloatingButton";
import { useMonthlyAllowance } from "../../hooks/usePlan";

export function CaptureButtons() {
  const navigation = useNavigation();
  const { remainingCount } = useMonthlyAllowance("aiActions");

  // At the limit the upgrade sheet opens at once, before the user has said or photographed anything.
  function openCapture(routeName: "Assistant" | "Capture") {
    if (remainingCount === 0) navigation.navigate("Upgrade", { limit: "aiActions" });
    else navigation.navigate(routeName);
  }

  return (
    <>
      <FloatingButton
        icon="camera"
        label="Capture a photo"
        isSecondary
        onPress={() => openCapture("Capture")}
      />
      <FloatingButton icon="mic" label="Open the assistant" onPress={() => openCapture("Assistant")} />
    </>
  );
}
