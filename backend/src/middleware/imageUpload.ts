import { IMAGE_FIELD_NAME, MAX_IMAGE_MEGABYTES } from "@wrenhouse/domain";
import type { Request, RequestHandler } from "express";
import multer, { MulterError } from "multer";
import { HttpError, ValidationError } from "../errors";

const MAX_TEXT_FIELD_COUNT = 10;
const MAX_TEXT_FIELD_BYTES = 4096;

const parseMultipart = multer({
  limits: {
    fileSize: MAX_IMAGE_MEGABYTES * 1024 ** 2,
    files: 1,
    fields: MAX_TEXT_FIELD_COUNT,
    fieldSize: MAX_TEXT_FIELD_BYTES,
  },
}).single(IMAGE_FIELD_NAME);

function toUploadError(error: Error): HttpError {
  return error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
    ? new HttpError(413, "image_too_large", `That picture is larger than ${MAX_IMAGE_MEGABYTES} MB.`)
    : new HttpError(400, "invalid_multipart", `The multipart body is invalid: ${error.message}.`);
}

/** The `bodyParser` of a route that takes one multipart image. The text fields become the request's body. */
export const parseImageUpload: RequestHandler = (request, response, next) =>
  parseMultipart(request, response, (error?: unknown) => next(error && toUploadError(error as Error)));

export function getUploadedImage(request: Request): Buffer {
  if (!request.file) throw new ValidationError({ [IMAGE_FIELD_NAME]: "Attach a picture" });
  return request.file.buffer;
}
