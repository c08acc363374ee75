import { Zoomable, type ZoomableRef } from "@likashefqet/react-native-image-zoom";
import type { Photo } from "@wrenhouse/domain";
import { SPACING } from "@wrenhouse/ui";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { FittedImage } from "./albumImages";
import { usePhotoLabels } from "./photoLabels";

const SWIPE_START_DISTANCE = 20;
/** A swipe turns the page if it covers this fraction of the width, counting a moment more at its final speed. */
const PAGE_TURN_FRACTION = 0.35;
const PROJECTION_SECONDS = 0.15;

interface PageProps {
  photo: Photo;
  index: number;
  isCurrent: boolean;
  width: number;
  /** The index of the centered page, with a fraction during a swipe. */
  position: SharedValue<number>;
  onStep: (indexOffset: number) => void;
}

function PhotoPage({ photo, index, isCurrent, width, position, onStep }: PageProps) {
  const { credit } = usePhotoLabels(photo);
  const zoomScale = useSharedValue(1);
  const zoomableRef = useRef<ZoomableRef>(null);
  useEffect(() => {
    if (!isCurrent) zoomableRef.current?.reset();
  }, [isCurrent]);

  const swipeGesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onTouchesDown((_event, stateManager) => {
      // A drag on a zoomed photo moves within it.
      if (zoomScale.get() > 1) stateManager.fail();
    })
    .onChange(({ changeX }) => position.set(position.get() - changeX / width))
    .onEnd(({ translationX, velocityX }) => {
      position.set(withTiming(index));
      const swipedFraction = (translationX + velocityX * PROJECTION_SECONDS) / width;
      if (Math.abs(swipedFraction) > PAGE_TURN_FRACTION) scheduleOnRN(onStep, -Math.sign(swipedFraction));
    })
    .enabled(isCurrent);
  const pageStride = width + SPACING.lg;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageStride }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, styles.page, offsetStyle]}>
        <Zoomable ref={zoomableRef} scale={zoomScale} isDoubleTapEnabled>
          {/* The cached thumbnail shows while the full image loads, and offline. */}
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <FittedImage path={photo.thumbPath} label="" />
          </View>
          <FittedImage path={photo.storagePath} label={credit} />
        </Zoomable>
      </Animated.View>
    </GestureDetector>
  );
}

interface Props extends Pick<PageProps, "onStep"> {
  photos: Photo[];
  currentIndex: number;
}

/** Mounts only the current photo and its two neighbors. */
export function PhotoPager({ photos, currentIndex, onStep }: Props) {
  const [width, setWidth] = useState(0);
  const position = useSharedValue(currentIndex);
  useEffect(() => position.set(withTiming(currentIndex)), [position, currentIndex]);

  const firstIndex = Math.max(0, currentIndex - 1);
  const mountedPhotos = width > 0 ? photos.slice(firstIndex, currentIndex + 2) : [];
  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {mountedPhotos.map((photo, offset) => (
        <PhotoPage
          key={photo.id}
          photo={photo}
          index={firstIndex + offset}
          isCurrent={firstIndex + offset === currentIndex}
          width={width}
          position={position}
          onStep={onStep}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden", marginHorizontal: -SPACING.lg },
  page: { overflow: "hidden" },
});
