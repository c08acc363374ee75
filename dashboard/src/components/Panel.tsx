import { Card } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { WALL_CARD_RADIUS, WALL_SPACING } from "../theme";
import { WallText } from "./WallText";

interface Props {
  title: string;
  /** Its share of the row or column. */
  flex?: number;
  children: ReactNode;
}

export function Panel({ title, flex = 1, children }: Props) {
  return (
    <Card role="region" aria-label={title} style={[styles.panel, { flex }]}>
      <WallText variant="heading" role="heading" aria-level={2} numberOfLines={1}>
        {title}
      </WallText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: WALL_SPACING.card, gap: WALL_SPACING.md, borderRadius: WALL_CARD_RADIUS },
});
