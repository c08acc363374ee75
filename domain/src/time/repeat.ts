import { z } from "zod";

export const repeatSchema = z.enum(["none", "daily", "weekly", "monthly", "yearly"]);
export type Repeat = z.infer<typeof repeatSchema>;

/** ISO weekdays, where 1 is Monday. Empty means the weekday of the first occurrence. */
export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .overwrite((weekdays) => [...new Set(weekdays)].sort())
  .default([]);
