import { useNavigation } from "@react-navigation/native";
import { canDeletePhoto, getDayOf, photoCollection, type Photo } from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { IconButton } from "../../controls/IconButton";
import { OnlineButton } from "../../components/OnlineButton";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useDownload } from "../../hooks/useDownload";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";

export function PhotoActions({ photo, onBeforeDelete }: { photo: Photo; onBeforeDelete: () => void }) {
  const { currentMember, family } = useHousehold();
  const { downloadFile } = useDownload();
  const deleteWithUndo = useDeleteWithUndo();
  const fileName = `wrenhouse-${photo.kind}-${getDayOf(photo.createdAt, family.timeZone)}.jpg`;

  function deletePhoto() {
    onBeforeDelete();
    return deleteWithUndo(photoCollection, photo.id, "Deleted for everyone");
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Save or share"
        onPress={() => downloadFile({ path: photo.storagePath, fileName, mimeType: "image/jpeg" })}
      />
      {canDeletePhoto(currentMember, photo) && (
        <IconButton icon="trash-outline" label="Delete" onPress={deletePhoto} />
      )}
    </>
  );
}

/** Leads from a photo to a new artwork, and from an artwork back to its photo. */
export function ArtworkButton({ photo }: { photo: Photo }) {
  const navigation = useNavigation();
  const original = useRecord(photoCollection, photo.parentPhotoId);
  if (photo.kind === "photo") {
    return (
      <OnlineButton
        label="Create artwork"
        icon="color-palette"
        onPress={() => navigation.navigate("Artwork", { photoId: photo.id })}
      />
    );
  }
  if (!original) return null;
  return (
    <Button
      label="See the original"
      icon="image"
      variant="secondary"
      onPress={() => navigation.navigate("PhotoViewer", { photoId: original.id })}
    />
  );
}
