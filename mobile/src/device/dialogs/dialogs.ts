import type { ComponentType } from "react";
import { Alert } from "react-native";

/** A question asked before something is destroyed. */
export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Dialogs {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  /** Rendered once at the app's root, for platforms on which the app draws the dialog. */
  Host: ComponentType;
}

export const nativeDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = "Cancel" }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  Host: () => null,
};
