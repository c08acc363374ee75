import { createThemedStyles, RADIUS } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of what looks like a ListCard, for a virtualized list, in which rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  return <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  segment: { backgroundColor: colors.card, borderColor: colors.edge, borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, borderBottomWidth: 1 },
}));
