import { v5 as createNameBasedUuid } from "uuid";

// Stored ids depend on this value, so it can never change.
const ID_NAMESPACE = "7c1d5f0e-52b3-4a86-9b47-3e6f1a2c8d90";

/** Returns the same UUID for the same `parts` on every device. Include the id of a family or of its record. */
export function deriveUuid(...parts: string[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
