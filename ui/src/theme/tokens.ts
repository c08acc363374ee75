export const LIGHT_PALETTE = {
  page: "#F6F6FA",
  card: "#FFFFFF",
  edge: "#E6E7EF",
  /** A control that lies above a card or a track. The dark theme shows that with a lighter surface. */
  raised: "#FFFFFF",
  /** The background of secondary buttons, tracks and neutral pills. */
  fill: "#ECEDF4",
  /** The border of checkboxes and other controls, with 3:1 contrast against a card. */
  outline: "#868A9C",
  text: "#171826",
  secondary: "#5F6375",
  accent: "#4642D0",
  accentTint: "#ECEBFD",
  /** Text on the accent, on a status color and on a member's color. */
  onAccent: "#FFFFFF",
  success: "#14743A",
  successTint: "#E2F5E9",
  warning: "#8F4A00",
  warningTint: "#FDF0DA",
  danger: "#BF2222",
  dangerTint: "#FDE9E9",
  scrim: "rgba(16, 17, 24, 0.5)",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  page: "#101118",
  card: "#1B1D27",
  edge: "#2C2F3C",
  raised: "#41455A",
  fill: "#292C3A",
  outline: "#7A7E92",
  text: "#F2F3F8",
  secondary: "#A9ACBD",
  accent: "#A5A3FF",
  accentTint: "#29284D",
  onAccent: "#101118",
  success: "#5FD98B",
  successTint: "#163323",
  warning: "#FFC670",
  warningTint: "#3A2B12",
  danger: "#FF9494",
  dangerTint: "#3F1C1F",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** A window of this width or more gets the tablet layout. */
export const WIDE_WINDOW_MIN_WIDTH = 720;
/** Keeps lines readable and controls in proportion in a wide window. */
export const MAX_WIDTH = { message: 420, dialog: 560, column: 680, page: 1280 } as const;

/** Caps the system's text size for text that shares its row with other controls, where a word would break. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  label: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  smallLabel: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  grid: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
} as const;
