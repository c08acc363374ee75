// Sizes are in canvas units, which ScaledCanvas maps to the screen. Colours come from the shared dark palette.

/** The smallest canvas in each orientation. A screen of another shape gets more of one side. */
export const MIN_CANVAS_SIZES = {
  landscape: { width: 1760, height: 1080 },
  portrait: { width: 1200, height: 1600 },
};

export const WALL_SPACING = { xs: 8, sm: 14, md: 18, lg: 24, card: 28, page: 48 };
export const WALL_CARD_RADIUS = 24;
export const AVATAR_SIZES = { regular: 36, large: 46 };

export const WALL_TYPOGRAPHY = {
  clock: { fontSize: 132, lineHeight: 132, fontWeight: "700", letterSpacing: -3 },
  display: { fontSize: 44, lineHeight: 54, fontWeight: "700", letterSpacing: 0 },
  date: { fontSize: 38, lineHeight: 46, fontWeight: "400" },
  largeTitle: { fontSize: 36, lineHeight: 46, fontWeight: "600" },
  heading: { fontSize: 30, lineHeight: 40, fontWeight: "700" },
  title: { fontSize: 28, lineHeight: 36, fontWeight: "600" },
  body: { fontSize: 28, lineHeight: 36, fontWeight: "400" },
  label: { fontSize: 24, lineHeight: 32, fontWeight: "600" },
  caption: { fontSize: 24, lineHeight: 32, fontWeight: "400" },
} as const;
