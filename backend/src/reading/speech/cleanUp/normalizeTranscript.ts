import { convertNumberWords } from "../../dates";
import { cleanLine } from "../../text";
import { applyRewrites } from "./rewrites";
import { TIME_REWRITES } from "./timeRewrites";
import { WORDING_REWRITES } from "./wordingRewrites";

/** Removes fillers, expands contractions, and writes spoken numbers and times in digits. Letter case is kept. */
export function normalizeTranscript(transcript: string): string {
  const standardWording = applyRewrites(cleanLine(transcript), WORDING_REWRITES);
  return applyRewrites(convertNumberWords(standardWording), TIME_REWRITES);
}
