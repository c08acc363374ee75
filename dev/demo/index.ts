import type { AppContext } from "@wrenhouse/backend/src/context";
import { findUserByEmail } from "@wrenhouse/backend/src/models/users";
import { TEST_LOGINS } from "../testLogins";
import { createDemoFamily } from "./demoFamily";
import { seedAlbum } from "./album";
import { seedCalendar } from "./calendar";
import { seedCaptures } from "./captures";
import { seedChores } from "./chores";
import { seedConnections } from "./connections";
import { seedInbox } from "./inbox";
import { seedMeals } from "./meals";
import { seedNotes } from "./notes";
import { seedReminders } from "./reminders";

const SEEDERS = [
  seedCalendar,
  seedConnections,
  seedChores,
  seedReminders,
  seedMeals,
  seedNotes,
  seedAlbum,
  seedCaptures,
  seedInbox,
];

/** Fills a new database through the server's own API, with dates counted from today. */
export async function seedDemoFamilies(
  context: AppContext,
  serverUrl: string,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  if (Object.values(TEST_LOGINS).some(({ email }) => findUserByEmail(context.database, email))) return;
  console.log("Creating the demo family. This takes a moment, and only on the first run.");
  const demo = await createDemoFamily(context, serverUrl, timeZone);
  for (const seedArea of SEEDERS) await seedArea(demo);
}
