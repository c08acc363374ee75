import type { SourceBox } from "@wrenhouse/domain";
import { getMedian } from "../../reading/page/layout/bounds";
import type { Bounds, PositionedLine } from "../../reading/page/positionedLine";
import { hasCheckedBox, listCheckboxes } from "./checkboxes";
import { detectText } from "./detectText";
import { getBoundingBox, getCorners, rotatePoint, type RotatedRect } from "./geometry";
import { createLineRecognizer, type RecognizedLine } from "./lineRecognizer";
import { loadOcrNetworks } from "./networks";
import { findPageRotation } from "./orientation";
import { rotateRaster, type Raster } from "./raster";
import { recognizeWithRetry } from "./recognizeWithRetry";

const MAX_LINE_COUNT = 200;
const MIN_LINE_CONFIDENCE = 0.5;
/** Leaves time to respond before the app's 30 second timeout. */
const TIME_BUDGET_MS = 22_000;
/** Shorter lines are too square for their angle to be reliable. */
const MIN_TILT_ASPECT_RATIO = 3;

export interface RecognizedPage {
  lines: PositionedLine[];
  /** The clockwise turn, in degrees, that made the text upright. Source boxes refer to the turned image. */
  rotation: number;
  /** Whether the line or time limit left some text unread. */
  isTruncated: boolean;
}

interface LocatedLine extends RecognizedLine {
  rect: RotatedRect;
}

export type PageRecognizer = (image: Raster, knownNames: string[]) => Promise<RecognizedPage>;

function findMedianTilt(rects: RotatedRect[]): number {
  return getMedian(
    rects.filter((rect) => rect.width > MIN_TILT_ASPECT_RATIO * rect.height).map((rect) => rect.angle),
  );
}

function toLevelBounds({ center, width, height }: RotatedRect, tilt: number): Bounds {
  const { x, y } = rotatePoint(center, -tilt);
  return { x: x - width / 2, y: y - height / 2, width, height };
}

function toSourceBox(rect: RotatedRect, page: Raster): SourceBox {
  const toFraction = (position: number, size: number) => Math.max(0, Math.min(1, position / size));
  return getBoundingBox(
    getCorners(rect).map(({ x, y }) => ({ x: toFraction(x, page.width), y: toFraction(y, page.height) })),
  );
}

function positionLines(lines: LocatedLine[], page: Raster, tilt: number): PositionedLine[] {
  const boxesByLine = lines.map(({ rect, textStartFraction }) =>
    listCheckboxes(page, rect, textStartFraction, tilt),
  );
  const pageBoxes = boxesByLine.flat();
  return lines.map(({ rect, text, confidence, isCrossedOut, firstCharacterFraction }, index) => {
    const bounds = toLevelBounds(rect, tilt);
    const boxes = boxesByLine[index] ?? [];
    // The edge of a checkbox is sometimes read as a character, such as "1".
    const startsInBox = boxes.some(
      ({ left, size }) => bounds.x + firstCharacterFraction * bounds.width <= left + size,
    );
    return {
      ...bounds,
      text: startsInBox ? text.replace(/^[1lI] /, "") : text,
      confidence,
      isCrossedOut,
      isChecked: hasCheckedBox(boxes, pageBoxes),
      sourceBox: toSourceBox(rect, page),
    };
  });
}

export async function loadPageRecognizer(): Promise<PageRecognizer> {
  const networks = await loadOcrNetworks();
  const recognizeLine = createLineRecognizer(networks);

  return async (image, knownNames) => {
    const deadline = performance.now() + TIME_BUDGET_MS;
    // On an upright page, the lines that showed it to be upright are not recognized again.
    const readings = new Map<RotatedRect, RecognizedLine>();
    async function recognizeRect(raster: Raster, rect: RotatedRect): Promise<RecognizedLine> {
      const reading = readings.get(rect) ?? (await recognizeLine(raster, rect, knownNames));
      readings.set(rect, reading);
      return reading;
    }

    const imageRects = await detectText(networks.detector, image);
    const rotation = await findPageRotation(imageRects, (rect) => recognizeRect(image, rect));
    const page = rotation === 0 ? image : await rotateRaster(image, rotation);
    const rects = rotation === 0 ? imageRects : await detectText(networks.detector, page);
    const tilt = findMedianTilt(rects);

    const lines: LocatedLine[] = [];
    for (const rect of rects.slice(0, MAX_LINE_COUNT).sort((left, right) => left.center.y - right.center.y)) {
      if (performance.now() > deadline) break;
      lines.push({ rect, ...(await recognizeWithRetry(rect, (cropRect) => recognizeRect(page, cropRect))) });
    }
    const legibleLines = lines.filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE);
    return {
      lines: positionLines(legibleLines, page, tilt),
      rotation,
      isTruncated: lines.length < rects.length,
    };
  };
}
