import type { Response } from "express";
import { HttpError } from "../errors";

/** Returns a signal that aborts if the client goes away before it has its response. */
export function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once("close", () => {
    // A 5xx, so that a repeat of the request that was waiting for the same work tries again.
    if (!response.writableFinished)
      controller.abort(new HttpError(503, "request_cancelled", "That was interrupted. Please try again."));
  });
  return controller.signal;
}
