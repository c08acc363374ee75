import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { RADIUS, SPACING } from "../theme/tokens";

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
}));
