import type { PlanLimit } from "./plans";
import type { FieldErrors } from "./records";

export interface ErrorResponse {
  error: { code: string; message: string; fields?: FieldErrors };
  limit?: PlanLimit;
}

/** The error code for a write to a record that has a tombstone. */
export const RECORD_DELETED_CODE = "record_deleted";
