import { z } from "zod";
import { createRequiredLineSchema, daySchema, defineCollection, type RecordOf } from "../records";

export const roleSchema = z.enum(["parent", "adult", "child"], "Choose parent, adult or child");
export type Role = z.infer<typeof roleSchema>;

/** A member stores the `light` value; the dark theme draws its `dark` counterpart. */
export const MEMBER_COLORS = [
  { name: "Teal", light: "#0F766E", dark: "#4FD1C0" },
  { name: "Blue", light: "#1D63C9", dark: "#7DB2FF" },
  { name: "Orange", light: "#C2410C", dark: "#FF9F6B" },
  { name: "Pink", light: "#BE2A76", dark: "#FF8FC4" },
  { name: "Purple", light: "#7E3AC8", dark: "#CDA4FF" },
  { name: "Green", light: "#3F7D14", dark: "#9BD96A" },
  { name: "Gold", light: "#8F6400", dark: "#F2C94C" },
  { name: "Slate", light: "#4B5B73", dark: "#AFC0D8" },
] as const;

export const displayNameSchema = createRequiredLineSchema("Enter a name", 40);

interface MemberState {
  /** Null for a profile with no account. */
  userId: string | null;
  pointsBalance: number;
  hasPin: boolean;
  /** Counts role changes. A change invalidates the member's cursors, since other records become visible. */
  roleVersion: number;
}

export const memberCollection = defineCollection({
  name: "members",
  entity: "member",
  fieldsSchema: z.object({
    displayName: displayNameSchema,
    role: roleSchema.default("child"),
    color: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^#[0-9A-F]{6}$/, "Choose a color such as #0F766E")
      .default(MEMBER_COLORS[0].light),
    birthday: daySchema.nullable().default(null),
  }),
  getInitialState: (): MemberState => ({ userId: null, pointsBalance: 0, hasPin: false, roleVersion: 0 }),
});
export type Member = RecordOf<typeof memberCollection>;

/** Returns the first palette color that the fewest `members` have. */
export function pickNextColor(members: readonly Member[]): string {
  const countUses = (color: string) => members.filter((member) => member.color === color).length;
  return MEMBER_COLORS.map((entry): string => entry.light).reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
