import type { SourceBox } from "@wrenhouse/domain";

/** A rectangle on a level page. `x` and `y` are its top left corner, and all four values share one unit. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One run of text from OCR or a PDF. The cells of a table row are separate lines. */
export interface PositionedLine extends Bounds {
  text: string;
  /** From 0 to 1. Text that needed no recognition has 1. */
  confidence: number;
  /** Where the line is in the image that the user sees, which may be tilted. */
  sourceBox?: SourceBox;
  isCrossedOut?: boolean;
  /** Whether it starts with a checked box. */
  isChecked?: boolean;
}
