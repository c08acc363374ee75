import { useNavigation } from "@react-navigation/native";
import { RADIUS } from "@wrenhouse/ui";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { ListCard, ListRow } from "../../components/ListCard";
import { useQueuedCaptures } from "../../hooks/useCaptures";
import type { Upload } from "../../uploads/upload";
import { useUploadStatus } from "./useUploadStatus";

function QueuedPhotoRow({ upload }: { upload: Upload }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Photo to read"
      detail={useUploadStatus(upload)}
      leading={<Image source={upload.previewUri} accessibilityLabel="" style={styles.thumbnail} />}
      onPress={() => navigation.navigate("PhotoReview", { captureId: upload.id })}
    />
  );
}

/** Lists the photos that the server has not read yet. It draws nothing if there are none. */
export function QueuedPhotosCard() {
  const uploads = useQueuedCaptures();
  if (uploads.length === 0) return null;
  return (
    <ListCard>
      {uploads.map((upload) => (
        <QueuedPhotoRow key={upload.id} upload={upload} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40, height: 40, borderRadius: RADIUS.control } });
