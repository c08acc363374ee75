import type { RecipeFields } from "@wrenhouse/domain";
import type { ReadingContext } from "../text";

export interface PageContext extends ReadingContext {
  /** The family's recipes, which the dishes of a menu are matched to. */
  recipes?: RecipeFields[];
  /** Who sent the email that the page was attached to. */
  senderName?: string;
}
