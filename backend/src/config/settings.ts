import path from "node:path";
import { collectFieldErrors, emailSchema, planSchema } from "@wrenhouse/domain";
import { z } from "zod";

const MIN_SECRET_LENGTH = 32;
const PORT_MESSAGE = "must be a port number from 0 to 65535";

const requiredSchema = z.string("is required");
const optionalSchema = z.string().optional();
const portSchema = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(0, PORT_MESSAGE)
  .max(65535, PORT_MESSAGE);
const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
  .transform((url) => url.replace(/\/+$/, ""));
const listSchema = z
  .string()
  .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
  .default([]);

function isSecureOrLoopback(url: string): boolean {
  return /^(https:|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$))/i.test(url);
}

const secureUrlSchema = httpUrlSchema.refine(isSecureOrLoopback, "must use https://, except on loopback");

const settingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: portSchema.default(4000),
    PUBLIC_URL: secureUrlSchema.optional(),
    DATA_DIR: z
      .string()
      .default("data")
      .transform((directory) => path.resolve(directory)),
    APP_SECRET: requiredSchema.min(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`),
    SMTP_URL: requiredSchema.pipe(
      z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
    ),
    MAIL_FROM: requiredSchema.regex(/\S@\S/, "must contain an email address"),
    DEFAULT_PLAN: z.string().toLowerCase().pipe(planSchema).default("free"),
    FAMILY_CREATORS: listSchema.pipe(z.array(emailSchema)),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    CORS_ORIGINS: listSchema,
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(["debug", "info", "warn", "error", "silent"]))
      .default("info"),

    APPLE_CLIENT_IDS: listSchema,
    APPLE_TEAM_ID: optionalSchema,
    APPLE_KEY_ID: optionalSchema,
    APPLE_KEY_FILE: optionalSchema,
    OPENID_ISSUER: secureUrlSchema.optional(),
    OPENID_CLIENT_ID: optionalSchema,
    OPENID_CLIENT_SECRET: optionalSchema,
    OPENID_NAME: optionalSchema,

    FETCH_ALLOW_HOSTS: listSchema,
    GOOGLE_CLIENT_ID: optionalSchema,
    GOOGLE_CLIENT_SECRET: optionalSchema,
    MICROSOFT_CLIENT_ID: optionalSchema,
    MICROSOFT_CLIENT_SECRET: optionalSchema,

    INBOX_DOMAIN: z.string().toLowerCase().pipe(z.hostname("must be a domain name")).optional(),
    INBOX_SMTP_HOST: optionalSchema,
    INBOX_SMTP_PORT: portSchema.optional(),
    INBOX_TLS_KEY_FILE: optionalSchema,
    INBOX_TLS_CERT_FILE: optionalSchema,

    MODEL_SERVER_URL: httpUrlSchema.optional(),
    MODEL_SERVER_MODEL: optionalSchema,
    MODEL_SERVER_KEY: optionalSchema,
    IMAGE_SERVER_URL: httpUrlSchema.optional(),
    IMAGE_SERVER_MODEL: optionalSchema,
    IMAGE_SERVER_KEY: optionalSchema,
  })
  .superRefine((settings, context) => {
    const groups = [
      ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_KEY_FILE"],
      ["OPENID_ISSUER", "OPENID_CLIENT_ID", "OPENID_CLIENT_SECRET"],
      ["GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"],
      ["MICROSOFT_CLIENT_ID", "MICROSOFT_CLIENT_SECRET"],
      ["MODEL_SERVER_URL", "MODEL_SERVER_MODEL"],
      ["INBOX_DOMAIN", "INBOX_SMTP_PORT"],
      ["INBOX_TLS_KEY_FILE", "INBOX_TLS_CERT_FILE"],
    ] as const;
    for (const group of groups) {
      const presentName = group.find((name) => settings[name] !== undefined);
      const missingName = group.find((name) => settings[name] === undefined);
      if (presentName && missingName) {
        context.addIssue({ code: "custom", path: [missingName], message: `is required with ${presentName}` });
      }
    }
  })
  .transform((settings) => ({
    ...settings,
    PUBLIC_URL: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error with one line for each missing or invalid setting. A blank value counts as missing. */
export function loadSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = Object.entries(collectFieldErrors(result.error));
  throw new Error(problems.map(([name, problem]) => `${name}: ${problem}`).join("\n"));
}
