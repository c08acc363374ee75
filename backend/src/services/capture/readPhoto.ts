import type { CaptureIntent, Proposal } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { recipeTable } from "../../models/meals";
import type { PositionedLine } from "../../reading/page/positionedLine";
import type { ReadPhoto } from "../../workers/ocrWorker";
import { createReadingContext } from "../assistant/readingContext";
import { OCR_WORKER } from "./recognizeText";

interface PhotoReading {
  /** Empty if nothing of the intended kind could be read. */
  proposals: Proposal[];
  text: string;
  lines: PositionedLine[];
  /** The clockwise turn, in degrees, that makes the text upright. */
  rotation: number;
  isTruncated: boolean;
}

/** The built-in reader: OCR and page understanding, in the worker pool. Rejects if the worker fails. */
export function readPhoto(
  caller: Caller,
  imageBytes: Uint8Array,
  intent: CaptureIntent,
): Promise<PhotoReading> {
  const { adapters, database, family } = caller;
  const context = { ...createReadingContext(caller), recipes: recipeTable.list(database, family.id) };
  const task = { ...OCR_WORKER, method: "readPhoto" };
  return adapters.workerPool.run<ReadPhoto>(task, family.id, { imageBytes, intent, context });
}
