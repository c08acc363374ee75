import { randomUUID } from "node:crypto";
import { saveCapture } from "../../src/services/capture/saveCapture";
import { prepareImage } from "../../src/services/media/prepareImage";
import { createCaller } from "../../src/services/scopes";
import { drawPage } from "../../../dev/pageImages";

const NOTE_PROPOSAL = { kind: "memory", payload: { text: "Bike lock 2580" }, rawText: "Bike lock 2580" };

/** Stores a photo with one note draft, without OCR. Returns the capture, with that draft's id. */
export async function createCapture(server, client, imageBytes = undefined) {
  const caller = createCaller(server.context, client.member);
  const id = randomUUID();
  const image = await prepareImage(caller, imageBytes ?? (await drawPage([])));
  const [draft] = await saveCapture(caller, {
    id,
    intent: "memory",
    isTruncated: false,
    image,
    proposals: [NOTE_PROPOSAL],
  });
  return { ...(await client.list("/captures")).find((capture) => capture.id === id), draftId: draft.id };
}
