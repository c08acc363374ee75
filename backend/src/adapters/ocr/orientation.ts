import type { RotatedRect } from "./geometry";
import { scoreReading, type RecognizedLine } from "./lineRecognizer";

const SAMPLE_LINE_COUNT = 3;
const MIN_SAMPLE_ASPECT_RATIO = 2;
const DECISIVE_CONFIDENCE = 0.93;
const DECISIVE_LENGTH = 8;

/** Describes `rect` as it is read on a page that needs a clockwise turn of `degrees`. */
function orientRect(rect: RotatedRect, degrees: number): RotatedRect {
  if (degrees === 0) return rect;
  const angle = rect.angle - (degrees * Math.PI) / 180;
  return degrees % 180 === 0
    ? { ...rect, angle }
    : { ...rect, angle, width: rect.height, height: rect.width };
}

/**
 * Returns the clockwise turn, in degrees, that makes the page upright. The shapes of `rects` tell sideways from
 * level, and reading the first few both ways round tells which side is the top.
 */
export async function findPageRotation(
  rects: RotatedRect[],
  recognizeRect: (rect: RotatedRect) => Promise<RecognizedLine>,
): Promise<number> {
  const isSideways = rects.reduce((sum, rect) => sum + rect.height - rect.width, 0) > 0;
  const rotation = isSideways ? 90 : 0;
  const samples = rects
    .map((rect) => orientRect(rect, rotation))
    .filter((rect) => rect.width > MIN_SAMPLE_ASPECT_RATIO * rect.height)
    .slice(0, SAMPLE_LINE_COUNT);

  let uprightAdvantage = 0;
  for (const rect of samples) {
    const reading = await recognizeRect(rect);
    if (reading.confidence > DECISIVE_CONFIDENCE && reading.text.length >= DECISIVE_LENGTH) return rotation;
    uprightAdvantage += scoreReading(reading) - scoreReading(await recognizeRect(orientRect(rect, 180)));
  }
  return uprightAdvantage < 0 ? rotation + 180 : rotation;
}
