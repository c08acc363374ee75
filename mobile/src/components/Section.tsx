import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { Column, Row } from "./layout";

interface Props {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, leading, trailing, children }: Props) {
  return (
    <Column gap="sm">
      <Row>
        {leading}
        <Column isFlexible>
          <Text
            variant="heading"
            role="heading"
            aria-level={2}
            numberOfLines={2}
            maxFontSizeMultiplier={trailing ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          >
            {title}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
