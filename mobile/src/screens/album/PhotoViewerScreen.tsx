import { useIsFocused } from "@react-navigation/native";
import { photoCollection, sortNewestFirst, type Photo } from "@wrenhouse/domain";
import { Text, ThemeProvider } from "@wrenhouse/ui";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";
import { IconButton } from "../../controls/IconButton";
import { Column, Row } from "../../components/layout";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Screen } from "../../components/Screen";
import { useRecords } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { ArtworkButton, PhotoActions } from "./PhotoActions";
import { usePhotoLabels } from "./photoLabels";
import { PhotoPager } from "./PhotoPager";

/** Leaves out photos that arrive while the viewer is open, which would shift its pages. */
function useViewerPhotos(): Photo[] {
  const photos = useRecords(photoCollection);
  const [initialIds] = useState(() => new Set(photos.map(({ id }) => id)));
  return useMemo(() => sortNewestFirst(photos.filter(({ id }) => initialIds.has(id))), [photos, initialIds]);
}

function PhotoCaption({ photo }: { photo: Photo }) {
  const { credit, addedTime } = usePhotoLabels(photo);
  return (
    <Column isFlexible aria-live="polite">
      <Text variant="label" align="center" numberOfLines={1}>
        {credit}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {addedTime}
      </Text>
    </Column>
  );
}

export function PhotoViewerScreen({ navigation, route }: ScreenProps<"PhotoViewer">) {
  const photos = useViewerPhotos();
  const isFocused = useIsFocused();
  // From iOS 26 a swipe anywhere goes back by default, but here it shows the previous photo.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const index = photos.findIndex(({ id }) => id === route.params.photoId);
  const photo = photos[index];
  if (!photo) return <MissingRecordScreen noun="photo" />;
  const isLast = index === photos.length - 1;

  function showNeighbor(indexOffset: number) {
    const neighbor = photos[index + indexOffset];
    if (neighbor) navigation.setParams({ photoId: neighbor.id });
  }

  function leavePhoto() {
    if (photos.length === 1) navigation.goBack();
    else showNeighbor(isLast ? -1 : 1);
  }

  const footer = (
    <>
      <Row>
        <IconButton
          icon="arrow-back"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => showNeighbor(-1)}
        />
        <PhotoCaption photo={photo} />
        <IconButton
          icon="arrow-forward"
          label="Next photo"
          isDisabled={isLast}
          onPress={() => showNeighbor(1)}
        />
      </Row>
      <ArtworkButton photo={photo} />
    </>
  );
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        title={`${index + 1} of ${photos.length}`}
        isScrollable={false}
        isFullWidth
        headerActions={<PhotoActions photo={photo} onBeforeDelete={leavePhoto} />}
        footer={footer}
      >
        <PhotoPager photos={photos} currentIndex={index} onStep={showNeighbor} />
      </Screen>
    </ThemeProvider>
  );
}
