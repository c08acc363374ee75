import { canManageRole, roleSchema, type Member, type Role } from "@wrenhouse/domain";
import type { Option } from "../../controls/SegmentedControl";

export const ROLE_LABELS: Record<Role, string> = { parent: "Parent", adult: "Adult", child: "Child" };

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  parent: "Runs everything, including the subscription and other parents.",
  adult: "Plans and approves like a parent, but can't manage the subscription or delete the family.",
  child: "Sees the calendar, meals and album, and their own jobs, points and notes.",
};

export function listAssignableRoles(actor: Member): Option<Role>[] {
  return roleSchema.options
    .filter((role) => canManageRole(actor, role))
    .map((role) => ({ value: role, label: ROLE_LABELS[role] }));
}
