import { MAX_COMPACT_FONT_SCALE, Text, useIsWideWindow } from "@wrenhouse/ui";

/** About one line on a phone. A longer title holds a name, and is set smaller so that all of it fits. */
const SHORT_TITLE_MAX_LENGTH = 26;

export function ScreenTitle({ title, isLarge }: { title: string; isLarge?: boolean }) {
  const isLong = !useIsWideWindow() && title.length > SHORT_TITLE_MAX_LENGTH;
  const shortVariant = isLarge ? "largeTitle" : "title";
  return (
    <Text
      variant={isLong ? "heading" : shortVariant}
      role="heading"
      numberOfLines={4}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {title}
    </Text>
  );
}
