import type { RecognizedPage } from "../../adapters/ocr/pageRecognizer";
import type { FamilyScope } from "../../context";
import { memberTable } from "../../models/members";
import type { RecognizeImage } from "../../workers/ocrWorker";

export const OCR_WORKER = { script: "ocrWorker", timeoutMs: 60_000 };

/** Reads the text of an image in the worker pool. Rejects if the image cannot be decoded or the worker crashes. */
export function recognizeText(scope: FamilyScope, imageBytes: Uint8Array): Promise<RecognizedPage> {
  const { adapters, database, family } = scope;
  const input = { imageBytes, members: memberTable.list(database, family.id) };
  return adapters.workerPool.run<RecognizeImage>(
    { ...OCR_WORKER, method: "recognizeImage" },
    family.id,
    input,
  );
}
