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
  /** Resolves the pending `confirm`, if there is one, to false. */
  cancel: () => void;
  /** Rendered once at the app's root, for platforms on which the app draws the dialog. */
  Host: ComponentType;
}

export function createNativeDialogs(): Dialogs {
  let resolvePending: ((isConfirmed: boolean) => void) | undefined;
  return {
    confirm: ({ title, message, confirmLabel, cancelLabel = "Cancel" }) =>
      new Promise((resolve) => {
        resolvePending = resolve;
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
    // Alert has no way to close, so it stays up, and either of its buttons then only dismisses it.
    cancel: () => resolvePending?.(false),
    Host: () => null,
  };
}
