import { ARTWORK_STYLES, getStylePreviewPath, type ArtworkStyle, type Photo } from "@wrenhouse/domain";
import { createThemedStyles, Icon, RADIUS, SPACING, Text, useIsWideWindow } from "@wrenhouse/ui";
import { View } from "react-native";
import { Row } from "../../components/layout";
import { Touchable } from "../../controls/Touchable";
import { FramedImage } from "./albumImages";
import { STYLE_LABELS } from "./photoLabels";

interface Props {
  photo: Photo;
  value: ArtworkStyle;
  onChange: (style: ArtworkStyle) => void;
}

export function StylePicker({ photo, value, onChange }: Props) {
  const styles = useStyles();
  const isWideWindow = useIsWideWindow();
  return (
    <View role="radiogroup" aria-label="Style" style={styles.grid}>
      {ARTWORK_STYLES.map((style) => (
        <Touchable
          key={style}
          role="radio"
          aria-label={STYLE_LABELS[style]}
          aria-checked={style === value}
          onPress={() => onChange(style)}
          style={[styles.option, isWideWindow && styles.inOneRow, style === value && styles.selected]}
        >
          <FramedImage
            path={getStylePreviewPath({ photoId: photo.id, style })}
            label={`${STYLE_LABELS[style]} preview`}
            size={photo}
          />
          <Row style={styles.caption}>
            <Text variant="label" style={styles.label}>
              {STYLE_LABELS[style]}
            </Text>
            {style === value && <Icon name="checkmark-circle" size={18} />}
          </Row>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: {
    flexBasis: "40%",
    flexGrow: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.edge,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  inOneRow: { flexBasis: 0 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  caption: { padding: SPACING.sm },
  label: { flex: 1 },
}));
