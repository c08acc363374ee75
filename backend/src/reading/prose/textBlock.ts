import type { SourceBox } from "@wrenhouse/domain";

/** One paragraph, list line or table row. Text that was wrapped over several lines is one block. */
export interface TextBlock {
  text: string;
  isHeading?: boolean;
  /** No blank space separates this block from the one before it. */
  isAttached?: boolean;
  /** The cells of a table row; `text` then holds them joined with spaces. */
  cells?: string[];
  sourceBoxes?: SourceBox[];
}
