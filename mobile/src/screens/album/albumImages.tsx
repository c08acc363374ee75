import { RADIUS } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { StoredImage } from "../../components/StoredImage";

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface Props {
  path: string;
  label: string;
}

/** Shows a whole picture at full width. A very tall or wide one is letterboxed. */
export function FramedImage({ size, ...imageProps }: Props & { size: { width: number; height: number } }) {
  const aspectRatio = Math.max(MIN_ASPECT_RATIO, Math.min(MAX_ASPECT_RATIO, size.width / size.height));
  return (
    <StoredImage
      {...imageProps}
      showsProgress
      contentFit="contain"
      style={[styles.framed, { aspectRatio }]}
    />
  );
}

/** Shows a whole picture in the height that the screen has left. */
export function FittedImage(props: Props) {
  return <StoredImage {...props} contentFit="contain" style={styles.fitted} />;
}

const styles = StyleSheet.create({
  framed: { borderRadius: RADIUS.control },
  // Without pointer events, a browser starts no image drag in place of a swipe.
  fitted: { flexGrow: 1, minHeight: 120, backgroundColor: "transparent", pointerEvents: "none" },
});
