import { worker } from "workerpool";
import { readRecipePage } from "../reading/recipes/readRecipePage";

function readRecipeBytes({ bytes, charset }: { bytes: Uint8Array; charset: string | undefined }) {
  return readRecipePage(new TextDecoder(charset).decode(bytes));
}

export type ReadRecipeBytes = typeof readRecipeBytes;

worker({ readRecipeBytes, warmUp: () => undefined });
