import { createThemedStyles, MAX_FONT_SCALE, RADIUS, SPACING, useTheme } from "@wrenhouse/ui";
import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useDevice } from "../hooks/useDevice";

export interface TextBoxProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  isInSheet?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input whose label is spoken but not drawn. In a form, use TextField. */
export function TextBox({ label, isInvalid, isInSheet, style, ...inputProps }: TextBoxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { SheetTextInput } = useDevice();
  const Input = isInSheet ? SheetTextInput : TextInput;
  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, isInvalid && styles.invalid, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Below 16 points, Safari on iPhone zooms the page when an input takes focus.
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.accent,
    fontSize: 16,
  },
  multiline: { minHeight: 114, lineHeight: 22, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
