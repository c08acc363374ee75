import type { RotatedRect } from "./geometry";
import { scoreReading, type RecognizedLine } from "./lineRecognizer";

const MIN_FINAL_CONFIDENCE = 0.92;
const MIN_RETRY_LENGTH = 4;
const RUN_TOGETHER_WORDS = /[A-Za-z]{13}|[A-Z]{10}|[a-z]{2}[A-Z][a-z]/;
/** Letters that fill the crop's height hide the spaces between words. */
const LOOSE_HEIGHT_SCALE = 1.3;
/** A tighter crop leaves out ruled lines, dot leaders and the neighboring rows. */
const TIGHT_HEIGHT_SCALE = 0.85;

function scaleHeight(rect: RotatedRect, scale: number): RotatedRect {
  return { ...rect, width: rect.width + rect.height / 2, height: rect.height * scale };
}

/** Reads `rect`. A doubtful reading is repeated with another margin, and the better text is kept. */
export async function recognizeWithRetry(
  rect: RotatedRect,
  recognizeRect: (rect: RotatedRect) => Promise<RecognizedLine>,
): Promise<RecognizedLine> {
  const first = await recognizeRect(rect);
  const hasLostSpaces = RUN_TOGETHER_WORDS.test(first.text);
  const isDoubtful = first.confidence < MIN_FINAL_CONFIDENCE && first.text.length >= MIN_RETRY_LENGTH;
  if (!hasLostSpaces && !isDoubtful) return first;

  const second = await recognizeRect(
    scaleHeight(rect, hasLostSpaces ? LOOSE_HEIGHT_SCALE : TIGHT_HEIGHT_SCALE),
  );
  return scoreReading(second) > scoreReading(first)
    ? { ...first, text: second.text, confidence: second.confidence }
    : first;
}
