import { z } from "zod";
import { idSchema } from "../records";
import { typedCodeSchema } from "./account";
import { displayNameSchema, roleSchema } from "./member";

export const INVITE_LIFETIME_DAYS = 7;

/** With `memberId` the invite is for that profile, and carries the profile's role. */
export const inviteRequestSchema = z.object({
  role: roleSchema.default("child"),
  memberId: idSchema.nullable().default(null),
});
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export interface Invite {
  code: string;
  expiresAt: string;
}

export const joinRequestSchema = z.object({
  code: typedCodeSchema,
  displayName: displayNameSchema.optional(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;
