import type { ErrorResponse } from "@wrenhouse/domain";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { HttpError } from "../errors";
import { classifyStorageFault } from "../models/storageFaults";
import { getRoutePattern } from "./requestLog";

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, "unknown_route", `No route matches ${request.method} ${request.path}`);
};

/** Maps the errors of Express, its body parser and the file system that a client can act on. */
function toHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { type, status, message } = Object(error) as { type?: string; status?: number; message?: string };
  if (type === "entity.too.large")
    return new HttpError(413, "body_too_large", "The request body is larger than 1 MB.");
  if (type === "entity.parse.failed")
    return new HttpError(400, "invalid_json", "The request body is not valid JSON.");
  const storageFault = classifyStorageFault(error);
  if (storageFault === "full")
    return new HttpError(507, "storage_full", "The server is out of storage space, so this wasn't saved.");
  // Not a 500: phones set an edit aside after five of those, and this failure is not the edit's.
  if (storageFault === "unavailable")
    return new HttpError(503, "storage_unavailable", "The server can't reach its storage. Try again later.");
  const isMalformedRequest = status === 400 || status === 415 || status === 416;
  return isMalformedRequest
    ? new HttpError(status, "bad_request", message ?? "The request is malformed.")
    : undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const knownError = toHttpError(error);
    const isServerFault = !(error instanceof HttpError) && (knownError?.status ?? 500) >= 500;
    if (isServerFault) {
      logger.error({ method: request.method, route: getRoutePattern(request), err: error }, "Request failed");
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, details } =
      knownError ?? new HttpError(500, "internal_error", "Something went wrong on our side.");
    const body: ErrorResponse = { error: { code, message, fields: details.fields }, limit: details.limit };
    response.status(status).json(body);
  };
}
