import { Card, Text, useTheme } from "@wrenhouse/ui";
import { ActivityIndicator } from "react-native";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDevice } from "../../hooks/useDevice";
import { useIsOnline } from "../../hooks/useSyncEngine";
import { useUploadQueue } from "../../hooks/useUploads";
import type { Upload } from "../../uploads/upload";
import { PhotoPreview } from "./PhotoPreview";
import { useUploadStatus } from "./useUploadStatus";

function UploadActions({ upload, isUnderWay }: { upload: Upload; isUnderWay: boolean }) {
  const closeScreen = useCloseScreen();
  const { dialogs } = useDevice();
  const queue = useUploadQueue();

  async function discardPhoto() {
    const question = {
      title: "Discard this photo?",
      message: "It hasn't been read yet.",
      confirmLabel: "Discard",
    };
    if (!(await dialogs.confirm(question))) return;
    closeScreen();
    await queue.removeUpload(upload.id);
  }

  return (
    <Row>
      <Button label="Discard photo" variant="secondary" isFlexible onPress={discardPhoto} />
      {!isUnderWay && <Button label="Try again" isFlexible onPress={() => queue.retryUpload(upload.id)} />}
    </Row>
  );
}

/** Stands in for the review until the server has read the photo. */
export function QueuedPhotoScreen({ upload }: { upload: Upload }) {
  const { colors } = useTheme();
  const status = useUploadStatus(upload);
  const isUnderWay = useIsOnline() && upload.failureMessage === null;
  const reassurance = isUnderWay
    ? "You can leave this screen. The drafts will wait for you on Today."
    : "The photo is saved on this device, and will be read as soon as you're back online.";

  return (
    <Screen isFullWidth title="Your photo" footer={<UploadActions upload={upload} isUnderWay={isUnderWay} />}>
      <PhotoPreview uri={upload.previewUri} />
      <Card>
        <Row>
          {isUnderWay && <ActivityIndicator aria-hidden color={colors.accent} />}
          <Text variant="label" aria-live="polite">
            {status}
          </Text>
        </Row>
        {isUnderWay && <ProgressBar label="Upload" fraction={upload.progress ?? 0} />}
        <Text variant="caption" color="secondary">
          {upload.failureMessage ?? reassurance}
        </Text>
      </Card>
    </Screen>
  );
}
