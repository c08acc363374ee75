import { useNavigation } from "@react-navigation/native";
import type { Photo } from "@wrenhouse/domain";
import { createThemedStyles, Icon, RADIUS, SPACING } from "@wrenhouse/ui";
import { View } from "react-native";
import { StoredImage } from "../../components/StoredImage";
import { Touchable } from "../../controls/Touchable";
import { usePhotoLabels } from "./photoLabels";

export function PhotoTile({ photo }: { photo: Photo }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { credit, addedTime } = usePhotoLabels(photo);
  return (
    <Touchable
      aria-label={`${credit}, ${addedTime}`}
      onPress={() => navigation.navigate("PhotoViewer", { photoId: photo.id })}
    >
      <StoredImage path={photo.thumbPath} label={credit} style={styles.image} />
      {photo.kind === "artwork" && (
        <View style={styles.badge}>
          <Icon name="color-palette" size={14} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { aspectRatio: 1, borderRadius: RADIUS.small },
  badge: {
    position: "absolute",
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
}));
