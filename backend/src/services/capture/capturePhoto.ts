import { randomUUID } from "node:crypto";
import {
  compareByCreation,
  type CaptureIntent,
  type CaptureRequest,
  type Draft,
  type DraftKind,
} from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { HttpError } from "../../errors";
import { captureTable } from "../../models/captures";
import { draftTable } from "../../models/drafts";
import { createReadingContext } from "../assistant/readingContext";
import { prepareImage } from "../media/prepareImage";
import { startModelSession } from "../model/modelSession";
import { readPhotoWithModel } from "../model/readPhotoWithModel";
import { runMeteredAction } from "../plans/planLimits";
import { getRecord } from "../records/recordQueries";
import { captureRules } from "./captureRules";
import { readPhoto } from "./readPhoto";
import { saveCapture } from "./saveCapture";

/** The form that opens for a photo that could not be read. */
const MANUAL_KINDS: Record<CaptureIntent, DraftKind> = {
  auto: "event",
  event: "event",
  tasks: "task",
  recipe: "recipe",
  memory: "memory",
};

/** By member and capture id. A phone that timed out and sent its photo again waits for the first reading. */
const activeCaptures = new Map<string, Promise<Draft[]>>();

/** The two steps run side by side, in different worker processes. */
function prepareAndReadPhoto(caller: Caller, imageBytes: Uint8Array, intent: CaptureIntent) {
  const preparation = prepareImage(caller, imageBytes);
  const reading = readPhoto(caller, imageBytes, intent).catch(async (error: unknown) => {
    // A file that is no usable image fails both steps, and only the refusal of `prepareImage` names the cause.
    await preparation;
    caller.logger.error({ err: error }, "OCR worker failed");
    throw new HttpError(503, "ocr_failed", "The server couldn't read this photo. Try again, or type it in.");
  });
  return Promise.all([preparation, reading]);
}

async function createCapture(
  caller: Caller,
  id: string,
  intent: CaptureIntent,
  imageBytes: Uint8Array,
  cancelSignal?: AbortSignal,
): Promise<Draft[]> {
  const model = startModelSession(caller, cancelSignal);
  const [preparedImage, reading] = await prepareAndReadPhoto(caller, imageBytes, intent);
  const { text, lines, rotation } = reading;
  const image = rotation === 0 ? preparedImage : await prepareImage(caller, imageBytes, rotation);
  const photo = { intent, jpegImage: image.full, text, lines };
  const modelProposals = model && (await readPhotoWithModel(model, photo, createReadingContext(caller)));
  const proposals = modelProposals?.length ? modelProposals : reading.proposals;
  // An empty payload fails its schema, and so becomes a "Couldn't read this" draft.
  const unreadable = { kind: MANUAL_KINDS[intent], payload: {}, rawText: text };
  return saveCapture(caller, {
    id,
    intent,
    isTruncated: reading.isTruncated,
    image,
    proposals: proposals.length > 0 ? proposals : [unreadable],
  });
}

/** Reads a photo into drafts. It costs one AI action, unless no draft is valid or the request is a repeat. */
export async function capturePhoto(
  caller: Caller,
  request: CaptureRequest,
  imageBytes: Uint8Array,
  cancelSignal?: AbortSignal,
): Promise<Draft[]> {
  const { database, family, member } = caller;
  const { id = randomUUID(), intent } = request;
  if (captureTable.findFamilyId(database, id) !== undefined) {
    const capture = getRecord(caller, captureRules, id);
    return draftTable.listReferencing(database, family.id, "batchId", capture.id).sort(compareByCreation);
  }

  const key = `${member.id} ${id}`;
  const drafts =
    activeCaptures.get(key) ??
    runMeteredAction(
      caller,
      "aiActions",
      () => createCapture(caller, id, intent, imageBytes, cancelSignal),
      (results) => results.some(({ valid }) => valid),
    ).finally(() => activeCaptures.delete(key));
  activeCaptures.set(key, drafts);
  return drafts;
}
