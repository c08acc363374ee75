import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import { PagerContext } from "./SwipePager";

function Page({ index, children }: { index: number; children: ReactNode }) {
  const { pageIndex, position, pageWidth } = useRequiredContext(PagerContext, "PagerContext");
  const isAdjacent = index !== pageIndex;
  // An adjacent page renders in the background, so that paging only has to move it into view.
  const deferredChildren = useDeferredValue(children, null);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth.get() }],
  }));
  // React Native's types lack `inert`, which keeps a browser's keyboard focus out of the page.
  const hidingProps = { "aria-hidden": isAdjacent, inert: isAdjacent };
  return (
    <Animated.View {...hidingProps} style={[isAdjacent && styles.adjacentPage, slideStyle]}>
      {isAdjacent ? deferredChildren : children}
    </Animated.View>
  );
}

interface Props {
  /** `offset` counts from the current page. Return a memoized component, or paging renders it again. */
  renderPage: (offset: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The current page of the enclosing SwipePager, between the adjacent ones. It has the current page's height. */
export function PageTrack({ renderPage, style }: Props) {
  const { pageIndex, pageWidth } = useRequiredContext(PagerContext, "PagerContext");
  // Pages are also added and removed in the background.
  const centerIndex = useDeferredValue(pageIndex);
  const indexes = new Set([centerIndex - 1, centerIndex, centerIndex + 1, pageIndex]);

  function storePageWidth({ nativeEvent }: LayoutChangeEvent) {
    pageWidth.set(nativeEvent.layout.width);
  }

  return (
    <View onLayout={storePageWidth} style={[styles.track, style]}>
      {[...indexes].map((index) => (
        <Page key={index} index={index}>
          {renderPage(index - pageIndex)}
        </Page>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden" },
  adjacentPage: { position: "absolute", top: 0, width: "100%" },
});
