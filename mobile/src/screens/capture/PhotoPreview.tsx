import { createThemedStyles, RADIUS } from "@wrenhouse/ui";
import { Image } from "expo-image";

/** A photo that is still on the device. It takes the height that the screen has left. */
export function PhotoPreview({ uri }: { uri: string }) {
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel="Your photo"
      contentFit="contain"
      style={useStyles().photo}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { flexGrow: 1, minHeight: 200, borderRadius: RADIUS.card, backgroundColor: colors.fill },
}));
