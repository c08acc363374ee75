import { z } from "zod";
import { oauthGrantSchema } from "../identity";
import { createRequiredLineSchema } from "../records";

const MAX_URL_LENGTH = 2000;
const MAX_SECRET_LENGTH = 4000;

export const oauthProviderSchema = z.enum(["oauth_a", "oauth_b"]);
export type OAuthProvider = z.infer<typeof oauthProviderSchema>;
export type CalendarProvider = OAuthProvider | "caldav" | "ics_feed";

export function isOAuthProvider(provider: CalendarProvider): provider is OAuthProvider {
  return oauthProviderSchema.safeParse(provider).success;
}

export const PROVIDER_NAMES: Record<CalendarProvider, string> = {
  oauth_a: "Google Calendar",
  oauth_b: "Outlook",
  caldav: "Calendar account",
  ics_feed: "Calendar link",
};

/** Removes the line breaks and enclosing brackets of a pasted address, and supplies a missing scheme. */
function normalizePastedUrl(text: string): string {
  const url = text.replace(/\s*\n\s*/g, "").replace(/^[<"']|[>"']$/g, "");
  return /^[a-z]+:\/\//i.test(url) || !url.includes(".") ? url : `https://${url}`;
}

function createUrlSchema(protocol: RegExp, message: string) {
  return z
    .string(message)
    .trim()
    .max(MAX_URL_LENGTH, "That address is too long")
    .transform(normalizePastedUrl)
    .pipe(z.url({ protocol, error: message }));
}

export const feedSignInSchema = z.object({
  provider: z.literal("ics_feed"),
  url: createUrlSchema(/^(http|webcal)s?$/, "Paste a link that starts with https:// or webcal://"),
});

export const caldavSignInSchema = z.object({
  provider: z.literal("caldav"),
  url: createUrlSchema(/^https?$/, "Enter the server's address, such as cloud.example.com"),
  username: createRequiredLineSchema("Enter your email or user name"),
  password: z.string().trim().min(1, "Enter the app password").max(MAX_SECRET_LENGTH),
});

const oauthSignInSchema = oauthGrantSchema.extend({ provider: oauthProviderSchema });

/** What proves access to an outside calendar, when connecting it and when reconnecting. */
export const calendarSignInSchema = z.discriminatedUnion("provider", [
  feedSignInSchema,
  caldavSignInSchema,
  oauthSignInSchema,
]);
export type CalendarSignIn = z.infer<typeof calendarSignInSchema>;
export type FeedSignIn = z.infer<typeof feedSignInSchema>;
export type CaldavSignIn = z.infer<typeof caldavSignInSchema>;
export type OAuthSignIn = z.infer<typeof oauthSignInSchema>;
