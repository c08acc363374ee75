import { toAlternation } from "../text";

const UNIT_NOUNS = `
  points?, pts, stars?, dollars?, bucks, euros?, percent, price, years?, months?, weeks?, days?(?! care| camp), hours?,
  minutes?, times, packs?, miles?, inch, pounds?, lbs?, ounces?, oz, cups?, teaspoons?, tsp, tablespoons?, tbsp`;

/** Only a unit keeps two adjacent numbers from being a time: "2 12 packs", but "10 30 kids yoga". */
export const UNIT_NOUN = toAlternation(UNIT_NOUNS);

/** Before one of these, a number is a quantity and not a time or a date: "10 points", "1/2 cup". */
export const COUNTED_NOUN = toAlternation(UNIT_NOUNS, "people, kids, guests, things");
