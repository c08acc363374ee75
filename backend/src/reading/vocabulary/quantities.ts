import { toAlternation } from "../text";

/** Before one of these, a number is a quantity and not a time or a date: "10 points", "1/2 cup". */
export const COUNTED_NOUN = toAlternation(`
  points?, pts, stars?, dollars?, bucks, euros?, percent, price, years?, months?, weeks?, days?, hours?, minutes?,
  people, kids, guests, times, things, packs?, miles?, inch, pounds?, lbs?, ounces?, oz, cups?, teaspoons?, tsp,
  tablespoons?, tbsp`);
