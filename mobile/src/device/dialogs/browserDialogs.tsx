import { Card, createThemedStyles, SPACING, Text } from "@wrenhouse/ui";
import { Modal, View } from "react-native";
import { createStore, useStore } from "zustand";
import { Button } from "../../controls/Button";
import type { Confirmation, Dialogs } from "./dialogs";

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** react-native-web's Alert shows nothing, so the browser build draws its own dialog. */
export function createBrowserDialogs(): Dialogs {
  const store = createStore<{ dialog?: OpenDialog }>(() => ({}));

  function closeDialog(isConfirmed: boolean) {
    store.getState().dialog?.resolve(isConfirmed);
    store.setState({ dialog: undefined });
  }

  // Modal resubscribes to Escape when `onRequestClose` changes, and would miss a key that a sheet handles first.
  const cancelDialog = () => closeDialog(false);

  function Host() {
    const styles = useStyles();
    const { dialog } = useStore(store);
    if (!dialog) return null;
    return (
      <Modal transparent aria-label={dialog.title} onRequestClose={cancelDialog}>
        <View style={styles.scrim}>
          <Card style={styles.dialog}>
            <Text variant="heading" role="heading">
              {dialog.title}
            </Text>
            <Text color="secondary">{dialog.message}</Text>
            <View style={styles.actions}>
              <Button label={dialog.cancelLabel ?? "Cancel"} variant="secondary" onPress={cancelDialog} />
              <Button label={dialog.confirmLabel} variant="danger" onPress={() => closeDialog(true)} />
            </View>
          </Card>
        </View>
      </Modal>
    );
  }

  return {
    confirm(confirmation) {
      closeDialog(false);
      return new Promise((resolve) => store.setState({ dialog: { ...confirmation, resolve } }));
    },
    cancel: cancelDialog,
    Host,
  };
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: "100%", maxWidth: 400, padding: SPACING.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
}));
