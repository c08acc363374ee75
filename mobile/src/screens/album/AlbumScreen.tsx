import { formatCount, photoCollection } from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { FloatingButton } from "../../controls/FloatingButton";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useAddPhotos, useAlbumUploads } from "../../hooks/useAlbumUploads";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { AlbumUploads } from "./AlbumUploads";
import { PhotoGrid } from "./PhotoGrid";

function NoPhotosView({ onAdd }: { onAdd: () => Promise<void> }) {
  const isLoaded = useIsLoaded(photoCollection);
  const hasUploads = useAlbumUploads().length > 0;
  if (hasUploads) return null;
  if (!isLoaded) return <LoadingView />;
  return (
    <EmptyView
      icon="images"
      title="No photos yet"
      message="Add your favorites. Only your family can see them, and their location is removed."
    >
      <Button label="Choose photos" onPress={onAdd} />
    </EmptyView>
  );
}

export function AlbumScreen() {
  const photos = useRecords(photoCollection);
  const { addPhotos, skippedCount } = useAddPhotos();
  return (
    <Screen
      title="Album"
      isScrollable={false}
      isFullWidth
      floatingButtons={<FloatingButton icon="add" label="Add photos" onPress={addPhotos} />}
    >
      {skippedCount > 0 && (
        <Notice
          tone="danger"
          message={`${formatCount(skippedCount, "photo")} couldn't be opened or saved on this device. Try choosing again.`}
        />
      )}
      <AlbumUploads />
      {photos.length === 0 ? <NoPhotosView onAdd={addPhotos} /> : <PhotoGrid photos={photos} />}
    </Screen>
  );
}
