import { Card, SPACING } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { toast, Toaster } from "sonner-native";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { Column } from "./layout";
import { ListRow } from "./ListCard";
import { TOAST_CONTAINER_STYLE } from "./toasts";

const BANNER_TOASTER_ID = "banners";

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
      toastOptions={{ toastContainerStyle: TOAST_CONTAINER_STYLE }}
    />
  );
}

/** Stands in for a system notification, so it stays until it is opened or dismissed. */
export function showBanner(title: string, body: string, onOpen: () => void): void {
  function handleOpen() {
    toast.dismiss(toastId);
    onOpen();
  }
  const toastId: string | number = toast.custom(
    <Banner title={title} body={body} onOpen={handleOpen} onDismiss={() => toast.dismiss(toastId)} />,
    { toasterId: BANNER_TOASTER_ID, duration: Infinity },
  );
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
