// The server's dev entry: the real server on a SQLite file, with stand-ins handed in.
import { mkdirSync } from "node:fs";
import path from "node:path";
import { createAdapters, type Adapters } from "@wrenhouse/backend/src/adapters";
import { loadSettings } from "@wrenhouse/backend/src/config/settings";
import { getDatabasePath, openDatabase } from "@wrenhouse/backend/src/models/database";
import { startServer } from "@wrenhouse/backend/src/server";
import cors from "cors";
import express from "express";
import pino from "pino";
import { seedDemoFamilies } from "./demo";
import { createMailboxRouter } from "./mailbox/mailboxRouter";
import { startSmtpSink } from "./mailbox/smtpSink";
import { DEV_PORTS } from "./ports";
import { SOURCE_WORKERS } from "./sourceWorkers";
import { startCalendarStandIn } from "./standIns/calendars";
import { startIdentityStandIn } from "./standIns/identity";
import { createInboxStandIn } from "./standIns/inbox";
import { createPurchaseStandIn } from "./standIns/purchases";
import type { StandIn } from "./standIns/standIn";
import { createTestLoginRouter } from "./testLoginRouter";

async function main(): Promise<void> {
  const host = process.argv.includes("--lan") ? "0.0.0.0" : "127.0.0.1";
  const appOrigins = [DEV_PORTS.phone, DEV_PORTS.wall].flatMap((port) => [
    `http://localhost:${port}`,
    `http://127.0.0.1:${port}`,
  ]);
  const smtpSink = await startSmtpSink(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const standIns: StandIn[] = [
    await startCalendarStandIn(),
    await startIdentityStandIn(),
    createInboxStandIn(),
    createPurchaseStandIn(Date),
  ];

  const settings = loadSettings({
    ...process.env,
    HOST: host,
    PORT: String(DEV_PORTS.server),
    DATA_DIR: path.join(__dirname, "data"),
    APP_SECRET: "a secret for local development only",
    SMTP_URL: smtpSink.url,
    MAIL_FROM: "Wrenhouse <hello@wrenhouse.test>",
    CORS_ORIGINS: appOrigins.join(","),
    ...Object.fromEntries(standIns.flatMap((standIn) => Object.entries(standIn.settings ?? {}))),
  });
  mkdirSync(settings.DATA_DIR, { recursive: true });

  const { context } = await startServer({
    settings,
    clock: Date,
    logger: pino({ level: "warn" }),
    database: openDatabase(getDatabasePath(settings.DATA_DIR)),
    adapters: standIns.reduce<Adapters>(
      (adapters, standIn) => ({ ...adapters, ...standIn.createAdapters?.(settings) }),
      createAdapters(settings, SOURCE_WORKERS),
    ),
  });
  express()
    .use(cors({ origin: appOrigins }), createMailboxRouter(smtpSink, context), createTestLoginRouter(context))
    .listen(DEV_PORTS.tools, host);
  await seedDemoFamilies(context, `http://127.0.0.1:${DEV_PORTS.server}`);

  console.log(`
  Wrenhouse is running. The first page takes a moment to build.

    Phone app   http://localhost:${DEV_PORTS.phone}
    Wall        http://localhost:${DEV_PORTS.wall}
    Mailbox     http://localhost:${DEV_PORTS.tools}
`);
}

void main();
