import type { Capture, SourceBox } from "@wrenhouse/domain";
import { createThemedStyles, LIGHT_PALETTE, RADIUS } from "@wrenhouse/ui";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { StoredImage } from "../../components/StoredImage";
import { fitPhotoToMarks, type Size } from "./photoPlacement";

const MARK_PADDING = 2;

interface Props {
  capture: Capture;
  /** The view zooms in on these. */
  marks: SourceBox[];
  style: StyleProp<ViewStyle>;
}

export function MarkedPhoto({ capture, marks, style }: Props) {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const placement = fitPhotoToMarks(capture, frame, marks);

  return (
    <View style={[styles.frame, style]} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View style={[styles.photo, placement]}>
        <StoredImage path={capture.imagePath} label="Your photo" style={StyleSheet.absoluteFill} />
        {marks.map(({ x, y, width, height }, index) => (
          <View
            key={index}
            testID="source-mark"
            style={[
              styles.mark,
              {
                left: x * placement.width - MARK_PADDING,
                top: y * placement.height - MARK_PADDING,
                width: width * placement.width + 2 * MARK_PADDING,
                height: height * placement.height + 2 * MARK_PADDING,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", borderRadius: RADIUS.card, backgroundColor: colors.fill },
  photo: { position: "absolute" },
  // Paper is light in both themes, so the marks keep the light theme's accent.
  mark: {
    position: "absolute",
    borderWidth: 2,
    borderRadius: RADIUS.small / 2,
    borderColor: LIGHT_PALETTE.accent,
    backgroundColor: `${LIGHT_PALETTE.accent}1F`,
  },
}));
