import type { PlannedNotification } from "@wrenhouse/domain";
import { Card, SPACING } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { toast, Toaster } from "sonner-native";
import { IconButton } from "../controls/IconButton";
import { IconTile } from "./IconTile";
import { Column } from "./layout";
import { ListRow } from "./ListCard";
import { TOAST_CONTAINER_STYLE } from "./ToastHost";
import { ToastOverlay } from "./ToastOverlay";

const BANNER_TOASTER_ID = "banners";
/** A banner covers the header, and Today keeps listing the approval. */
const APPROVAL_DURATION_MS = 10_000;

interface Props {
  title: string;
  body: string;
  onOpen: () => void;
  onDismiss: () => void;
}

function Banner({ title, body, onOpen, onDismiss }: Props) {
  return (
    <Card role="alert" style={styles.banner}>
      <Column isFlexible>
        <ListRow
          title={title}
          detail={body}
          leading={<IconTile icon="notifications" />}
          trailing={false}
          onPress={onOpen}
        />
      </Column>
      <IconButton icon="close" label="Dismiss" color="secondary" onPress={onDismiss} />
    </Card>
  );
}

export function BannerHost() {
  return (
    <Toaster
      id={BANNER_TOASTER_ID}
      position="top-center"
      visibleToasts={2}
      ToasterOverlayWrapper={ToastOverlay}
      toastOptions={{ toastContainerStyle: TOAST_CONTAINER_STYLE }}
    />
  );
}

export function dismissBanner(id: string): void {
  toast.dismiss(id);
}

/** Stands in for a system notification, so a timed one stays until it is opened or dismissed. */
export function showBanner({ id, kind, title, body }: PlannedNotification, onOpen: () => void): void {
  function handleOpen() {
    dismissBanner(id);
    onOpen();
  }
  toast.custom(<Banner title={title} body={body} onOpen={handleOpen} onDismiss={() => dismissBanner(id)} />, {
    id,
    toasterId: BANNER_TOASTER_ID,
    duration: kind === "approvals" ? APPROVAL_DURATION_MS : Infinity,
  });
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    marginHorizontal: SPACING.lg,
    padding: 0,
    boxShadow: "0 6px 20px rgba(23, 24, 38, 0.25)",
  },
});
