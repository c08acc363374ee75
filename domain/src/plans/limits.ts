import { z } from "zod";

export const planSchema = z.enum(["free", "premium"]);
export type Plan = z.infer<typeof planSchema>;

/** Limits that are counted per calendar month in the family's zone. */
export type MonthlyLimit = "aiActions" | "artworks";
export type PlanLimit = MonthlyLimit | "connections" | "dashboards" | "albumBytes";

export const PLAN_LIMITS: Record<Plan, Record<PlanLimit, number>> = {
  free: { aiActions: 20, artworks: 0, connections: 1, dashboards: 1, albumBytes: 2 * 1024 ** 3 },
  premium: {
    aiActions: Infinity,
    artworks: 50,
    connections: Infinity,
    dashboards: Infinity,
    albumBytes: Infinity,
  },
};

export function describeReachedLimit(limit: PlanLimit, plan: Plan): string {
  const maximum = PLAN_LIMITS[plan][limit];
  switch (limit) {
    case "aiActions":
      return `You've used this month's ${maximum} assistant actions. You can still add everything by hand.`;
    case "artworks":
      return maximum === 0 ? "Artwork is part of Premium." : `You've made this month's ${maximum} artworks.`;
    case "connections":
      return "The free plan includes one connected calendar.";
    case "dashboards":
      return "The free plan includes one wall screen.";
    case "albumBytes":
      return "Your album is full. The free plan holds 2 GB of photos.";
  }
}
