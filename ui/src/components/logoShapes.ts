import { LIGHT_PALETTE } from "../theme/tokens";

export const LOGO_SIZE = 100;
export const LOGO_BACKGROUND = LIGHT_PALETTE.accent;

const WREN_COLOR = "#FFC670";

/** A birdhouse with a wren in its doorway, back to front. The app icons are drawn from the same shapes. */
export const LOGO_SHAPES = [
  {
    part: "house",
    fill: "#FFFFFF",
    path: "M47 16.5a4.5 4.5 0 0 1 6 0l30 27a2.6 2.6 0 0 1-1.8 4.5H76v29a6 6 0 0 1-6 6H30a6 6 0 0 1-6-6V48h-5.2a2.6 2.6 0 0 1-1.8-4.5z",
  },
  { part: "doorway", fill: LOGO_BACKGROUND, path: "M50 36a20 20 0 1 0 0 40 20 20 0 0 0 0-40z" },
  {
    part: "wren",
    fill: WREN_COLOR,
    path: "M35.5 46.5l4.5-2 4.5 9.5c2.5-.2 4.2-1 5.3-2.8a6.3 6.3 0 0 1 11.7-.2l4.5 1.8-4.2 1.7c.5 7.5-4.3 12.5-11.3 12.5-6.5 0-10.3-3.8-11.5-9z",
  },
  { part: "eye", fill: LIGHT_PALETTE.text, path: "M57 50.7a1.2 1.2 0 1 0 0 2.4 1.2 1.2 0 0 0 0-2.4z" },
];
