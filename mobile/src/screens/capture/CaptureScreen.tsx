import { NEEDS_CONNECTION } from "@wrenhouse/client";
import { Card } from "@wrenhouse/ui";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../controls/Button";
import { EmptyView } from "../../components/EmptyView";
import { Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { showErrorToast } from "../../toasts";
import { useCapturePhoto } from "../../hooks/useCaptures";
import { useDevice } from "../../hooks/useDevice";
import { useIsOnline } from "../../hooks/useSyncEngine";
import type { ScreenProps } from "../../routeParams";
import { AiAllowancePill } from "../plans/AiAllowancePill";
import { IntentPicker } from "./IntentPicker";
import { PhotoPreview } from "./PhotoPreview";

export function CaptureScreen({ route, navigation }: ScreenProps<"Capture">) {
  const { photos } = useDevice();
  const isOnline = useIsOnline();
  const capturePhoto = useCapturePhoto();
  const [intent, setIntent] = useState(route.params?.intent ?? "auto");
  const [photoUri, setPhotoUri] = useState<string>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => {
    photos.recoverPhoto().then((uri) => uri && setPhotoUri(uri), showErrorToast);
  }, [photos]);

  async function pickPhoto() {
    const [uri] = await photos.pickPhotos(1);
    setPhotoUri(uri);
  }

  async function takePhoto() {
    const isGranted = await photos.requestCameraAccess();
    setIsCameraDenied(!isGranted);
    if (isGranted) setPhotoUri(await photos.takePhoto());
    else await pickPhoto();
  }

  async function readPhoto(uri: string) {
    const captureId = await capturePhoto(uri, intent);
    // If the user has left meanwhile, `replace` would remove the screen that they are on.
    if (navigation.isFocused()) navigation.replace("PhotoReview", { captureId });
  }

  const footer = photoUri ? (
    <Row>
      <Button label="Change photo" variant="secondary" isFlexible onPress={() => setPhotoUri(undefined)} />
      <Button
        label={isOnline ? "Read photo" : "Read it later"}
        isFlexible
        onPress={() => readPhoto(photoUri)}
      />
    </Row>
  ) : (
    <>
      <Button label="Take a photo" icon="camera" onPress={takePhoto} />
      <Button label="Choose from library" icon="images-outline" variant="secondary" onPress={pickPhoto} />
    </>
  );

  return (
    <Screen title="Add from a photo" headerActions={<AiAllowancePill />} isFullWidth footer={footer}>
      {photoUri ? (
        <PhotoPreview uri={photoUri} />
      ) : (
        <Card style={styles.placeholder}>
          <EmptyView
            icon="scan"
            title="Fit the whole page in"
            message="Print and neat hand-printing read best. Nothing is added until you confirm it."
          />
        </Card>
      )}
      {isCameraDenied && !photoUri && (
        <Notice message="The camera is off for Wrenhouse. Choose from your library, or allow it in your phone's settings." />
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          message={`${NEEDS_CONNECTION}. You can take the photo now, and it is read when you're back online.`}
        />
      )}
      <IntentPicker value={intent} onChange={setIntent} />
    </Screen>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, paddingVertical: 0 } });
