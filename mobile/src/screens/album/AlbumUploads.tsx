import { NEEDS_CONNECTION } from "@wrenhouse/client";
import { formatCount } from "@wrenhouse/domain";
import { Card, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../controls/Button";
import { IconButton } from "../../controls/IconButton";
import { Column, Row } from "../../components/layout";
import { ProgressBar } from "../../components/ProgressBar";
import { useAlbumUploads } from "../../hooks/useAlbumUploads";
import { useDevice } from "../../hooks/useDevice";
import { useIsOnline } from "../../hooks/useSyncEngine";
import { useUploadQueue } from "../../hooks/useUploads";
import type { Upload } from "../../uploads/upload";

interface CardProps {
  uploads: Upload[];
  title: string;
  detail: string;
  children: ReactNode;
}

function UploadsCard({ uploads, title, detail, children }: CardProps) {
  const { dialogs } = useDevice();
  const queue = useUploadQueue();
  const discardLabel = `Discard ${formatCount(uploads.length, "upload")}`;

  async function discardUploads() {
    const question = {
      title: `${discardLabel}?`,
      message: "The originals stay on your device.",
      confirmLabel: "Discard",
    };
    if (await dialogs.confirm(question)) await Promise.all(uploads.map(({ id }) => queue.removeUpload(id)));
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="md">
        <Image source={uploads[0]?.previewUri} accessibilityLabel="" style={styles.thumbnail} />
        <Column isFlexible aria-live="polite">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        </Column>
        <IconButton icon="close" label={discardLabel} color="secondary" onPress={discardUploads} />
      </Row>
      {children}
    </Card>
  );
}

function WaitingUploads({ uploads }: { uploads: Upload[] }) {
  const isOnline = useIsOnline();
  return (
    <UploadsCard
      uploads={uploads}
      title={`${formatCount(uploads.length, "photo")} to add`}
      detail={isOnline ? "Sending…" : NEEDS_CONNECTION}
    >
      {isOnline && (
        <ProgressBar label="Upload" fraction={Math.max(...uploads.map(({ progress }) => progress ?? 0))} />
      )}
    </UploadsCard>
  );
}

function RefusedUploads({ uploads }: { uploads: Upload[] }) {
  const queue = useUploadQueue();
  const messages = new Set(uploads.map(({ failureMessage }) => failureMessage));
  return (
    <UploadsCard
      uploads={uploads}
      title={`${formatCount(uploads.length, "photo")} not added`}
      detail={[...messages].join(" ")}
    >
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => Promise.all(uploads.map(({ id }) => queue.retryUpload(id)))}
      />
    </UploadsCard>
  );
}

/** The photos that are not in the album yet. It draws nothing if there are none. */
export function AlbumUploads() {
  const uploads = useAlbumUploads();
  const waitingUploads = uploads.filter(({ failureMessage }) => failureMessage === null);
  const refusedUploads = uploads.filter(({ failureMessage }) => failureMessage !== null);
  return (
    <>
      {waitingUploads.length > 0 && <WaitingUploads uploads={waitingUploads} />}
      {refusedUploads.length > 0 && <RefusedUploads uploads={refusedUploads} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  thumbnail: { width: 44, height: 44, borderRadius: RADIUS.small },
});
