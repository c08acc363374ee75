import type { AppContext } from "../../context";
import { IMAGE_WORKER } from "../media/prepareImage";
import { OCR_WORKER } from "./recognizeText";

export function warmUpCapture({ adapters }: AppContext): void {
  adapters.workerPool.warmUp(OCR_WORKER);
  adapters.workerPool.warmUp(IMAGE_WORKER);
}
