import { IANAZone } from "luxon";
import { z } from "zod";
import type { Plan } from "../plans";
import {
  createOptionalLineSchema,
  createRequiredLineSchema,
  defineCollection,
  type RecordOf,
} from "../records";
import type { AiConsent } from "./aiConsent";
import { displayNameSchema } from "./member";

const MAX_URL_LENGTH = 2000;

const timeZoneSchema = z
  .string("Choose a time zone")
  .trim()
  .refine((name) => IANAZone.isValidZone(name), "Choose a known time zone, such as America/Chicago")
  .transform((name) => {
    // Only the letter case is corrected: Intl also maps some current names to older aliases.
    const resolvedName = new Intl.DateTimeFormat("en-US", { timeZone: name }).resolvedOptions().timeZone;
    return resolvedName.toLowerCase() === name.toLowerCase() ? resolvedName : name;
  });

const localeSchema = z
  .string()
  .trim()
  .max(35)
  .transform((tag, context) => {
    try {
      return Intl.getCanonicalLocales(tag.replaceAll("_", "-")).join("");
    } catch {
      context.addIssue("Choose a known region format, such as en-US");
      return z.NEVER;
    }
  });

const familyFieldsSchema = z.object({
  name: createRequiredLineSchema("Enter a family name", 60),
  timeZone: timeZoneSchema,
  locale: localeSchema.default("en-US"),
  groceryUrl: createOptionalLineSchema(MAX_URL_LENGTH).pipe(
    z.url({ protocol: /^https?$/, error: "Enter a web address that starts with https://" }).nullable(),
  ),
});

interface FamilyState {
  plan: Plan;
  /** Null for children, and on a server that takes no mail. */
  inboxAddress: string | null;
  /** Null until a parent has decided. */
  aiConsent: AiConsent | null;
}

export const familyCollection = defineCollection({
  name: "families",
  entity: "family",
  fieldsSchema: familyFieldsSchema,
  getInitialState: (): FamilyState => ({ plan: "free", inboxAddress: null, aiConsent: null }),
});
export type Family = RecordOf<typeof familyCollection>;

export const newFamilySchema = familyFieldsSchema.extend({ displayName: displayNameSchema.optional() });
export type NewFamily = z.infer<typeof newFamilySchema>;

/** Ignores letter case, extra spaces and the curly apostrophe that phones type. */
export function isFamilyName(family: Family, typedName: string): boolean {
  const normalizeName = (name: string) => name.trim().replace(/\s+/g, " ").replaceAll("’", "'").toLowerCase();
  return normalizeName(typedName) === normalizeName(family.name);
}
