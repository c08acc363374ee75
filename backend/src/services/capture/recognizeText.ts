import type { RecognizedPage } from "../../adapters/ocr/pageRecognizer";
import type { FamilyScope } from "../../context";
import { memberTable } from "../../models/members";
import type { RecognizeImage } from "../../workers/ocrWorker";

const OCR_TASK = { script: "ocrWorker", method: "recognizeImage", timeoutMs: 60_000 };

/** Reads the text of an image in the worker pool. Rejects if the image cannot be decoded or the worker crashes. */
export function recognizeText(scope: FamilyScope, imageBytes: Uint8Array): Promise<RecognizedPage> {
  const { adapters, database, family } = scope;
  const knownNames = memberTable
    .list(database, family.id)
    .flatMap((member) => member.displayName.toLowerCase().split(" "));
  return adapters.workerPool.run<RecognizeImage>(OCR_TASK, family.id, { imageBytes, knownNames });
}
