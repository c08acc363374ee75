import { z } from "zod";
import type { Family } from "./family";
import type { Member } from "./member";

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string("Enter your email address")
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long")
  .pipe(z.email("Enter an email address like name@example.com"));

/** A code as people type or paste it: letter case, spaces and hyphens do not matter. */
export const typedCodeSchema = z
  .string("Enter the code")
  .overwrite((text) => text.replace(/[\s-]/g, "").toUpperCase())
  .min(1, "Enter the code")
  .max(32, "Code not valid");

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({ email: emailSchema, code: typedCodeSchema });

/** The response of GET /me. `family` and `member` are null until the user creates or joins a family. */
export interface Account {
  user: { id: string; email: string };
  family: Family | null;
  member: Member | null;
  /** True while an adult's session acts as the child in `member`. */
  isChildMode: boolean;
}
