import type { Family, Member } from "@wrenhouse/domain";
import { createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

export interface Household {
  family: Family;
  currentMember: Member;
  /** In the order in which they were added. */
  members: readonly Member[];
}

export const HouseholdContext = createContext<Household | null>(null);

export function useHousehold(): Household {
  return useRequiredContext(HouseholdContext, "HouseholdContext");
}
