import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useDevice } from "./useDevice";

const DISCARD_CONFIRMATION = {
  title: "Discard your changes?",
  message: "What you entered hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/** While `hasUnsavedInput`, asks before the screen closes, and before its browser tab is closed, reloaded or replaced. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { dialogs, instanceLock } = useDevice();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void dialogs
      .confirm(DISCARD_CONFIRMATION)
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (hasUnsavedInput) return instanceLock.protectUnsavedInput();
  }, [instanceLock, hasUnsavedInput]);
}
