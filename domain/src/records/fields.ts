import { z } from "zod";

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_FAMILY_SIZE = 50;

export const idSchema = z.guid("Expected a UUID").toLowerCase();

// Days and instants compare as strings, which holds only while date arithmetic stays within four-digit years.
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `Choose a year from ${MIN_YEAR} to ${MAX_YEAR}`;

function isWithinYearRange(dayOrInstant: string): boolean {
  const year = new Date(dayOrInstant).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export const daySchema = z
  .string("Choose a date")
  .trim()
  .pipe(z.iso.date("Use a date such as 2027-03-12"))
  .refine(isWithinYearRange, YEAR_RANGE_MESSAGE);

/** ISO 8601 with a zone, with or without seconds. */
export const isoDateTimeSchema = z.union(
  [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
  "Use a time such as 2027-03-12T15:00:00Z",
);

/** Normalized to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = z
  .string("Choose a date and time")
  .trim()
  .pipe(isoDateTimeSchema)
  .transform((text) => new Date(text).toISOString())
  .refine(isWithinYearRange, YEAR_RANGE_MESSAGE);

/** The text's shape selects the schema, because a union would report a malformed time as a malformed date. */
export const dayOrInstantSchema = z.string("Choose a date").transform((text, context) => {
  const { data, error } = (text.includes(":") ? instantSchema : daySchema).safeParse(text);
  for (const { message } of error?.issues ?? []) context.addIssue(message);
  return data ?? z.NEVER;
});

function describeMaxLength(maxLength: number): string {
  return `Use ${maxLength} characters or fewer`;
}

function createLineSchema(maxLength: number, typeMessage?: string) {
  return z
    .string(typeMessage)
    .overwrite((text) => text.replace(/\s+/g, " ").trim())
    .max(maxLength, describeMaxLength(maxLength));
}

/** One line of text, with runs of whitespace collapsed. */
export function createRequiredLineSchema(emptyMessage: string, maxLength = MAX_TITLE_LENGTH) {
  return createLineSchema(maxLength, emptyMessage).min(1, emptyMessage);
}

/** One line of text; blank and missing values become null. */
export function createOptionalLineSchema(maxLength = MAX_TITLE_LENGTH) {
  return createLineSchema(maxLength)
    .transform((text) => text || null)
    .nullable()
    .default(null);
}

export const titleSchema = createRequiredLineSchema("Enter a title");

export const longTextSchema = z.string().trim().max(MAX_NOTES_LENGTH, describeMaxLength(MAX_NOTES_LENGTH));

export const memberIdsSchema = z
  .array(idSchema)
  .max(MAX_FAMILY_SIZE)
  .overwrite((ids) => [...new Set(ids)])
  .default([]);
