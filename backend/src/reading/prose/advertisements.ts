import { pattern, toAlternation, toGlobal } from "../text";
const SALES_PHRASES = `
  \\d+% off, \\d+ off, shop \\w+, buy now, free shipping, promo code, (?:use|with) code, coupon, sale ends, flash sale,
  offer (?:valid|ends|expires), limited time, while supplies last, clearance, deals?, save up to, new arrivals,
  watch now, upgrade (?:now|today|by), months? free, free trial, special offer, exclusive,
  (?:bonus|double|reward) points, buy one, chance to win,
  (?:terms|exclusions|restrictions) apply, participating stores`;
/** Sales language that a real announcement can have too. */
const WEAK_SALES_PHRASES = `
  (?:order|book) now, buy tickets, save [$£€]?\\d+, (?:get|for) a free, unsubscribe, (?:just|only|from) [$£€]\\d+, hurry, offer, promotions?, discounts?,
  savings, rewards?, last chance`;

/** Marks one sentence as promotional, in any text. */
export const SALES_PHRASE = pattern`(?<!\bthe )\b${toAlternation(SALES_PHRASES)}(?!\w)`;
const SALES_CUE = pattern`${SALES_PHRASE}|\b${toAlternation(WEAK_SALES_PHRASES)}\b`;
/** Signs that a text concerns this family, whatever else it is selling. */
const PERSONAL_CUE = pattern`\b${toAlternation(`
  (?:dear|hi|hello) (?:\\w+ )?(?:families|parents), pt[ao], students, elementary, rsvp, registered, enrolled,
  signed up, confirmed, your (?:appointment|reservation|bill), (?:amount|minimum|payment) due, due date`)}\b`;
const MAX_LENGTH_PER_CUE = 300;

/** Goes by the density of sales language, since a long newsletter can also mention a discount. */
export function isAdvertisement(text: string): boolean {
  const cueCount = new Set(text.toLowerCase().match(toGlobal(SALES_CUE))).size;
  return cueCount > 1 && text.length < cueCount * MAX_LENGTH_PER_CUE && !PERSONAL_CUE.test(text);
}
