type FailureReason =
  /** No complete response: the connection failed, or the request was aborted. */
  | "no_response"
  | "image_rejected"
  | "request_rejected"
  /** The reply reached the token limit, so its JSON is cut off. */
  | "truncated"
  | "invalid_reply";

/** A call that gave no usable reply. Its message holds nothing of the prompt or the reply, so it can be logged. */
export class ModelServerError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
  ) {
    super(message);
  }
}
