// The operator's command line: `npm run admin -- <command>`. It reads the same settings as the server.
import path from "node:path";
import { emailSchema, formatCount, planSchema } from "@wrenhouse/domain";
import { loadSettings, type Settings } from "./config/settings";
import { parseOrThrow } from "./errors";
import { findMemberByUserId } from "./models/members";
import { findUserByEmail } from "./models/users";
import { createProductionDependencies, exitWithError } from "./production";
import { createContext } from "./server";
import { createBackup } from "./services/operations/backup";
import { assertHasDatabase, type CopyResult } from "./services/operations/dataDirectory";
import { restoreBackup } from "./services/operations/restore";
import { setBasePlan } from "./services/plans/subscriptions";

const USAGE = `Usage: npm run admin -- <command>

  set-plan EMAIL free|premium   Set the plan of the family that EMAIL belongs to
  backup DIRECTORY              Copy the database and media, also while the server runs
  restore DIRECTORY             Fill an empty DATA_DIR from a backup, with the server stopped
  restore DIRECTORY --replace   The same over existing data, which is kept in a subdirectory`;

function setPlan(settings: Settings, email: string, plan: string): string {
  assertHasDatabase(settings.DATA_DIR);
  const context = createContext(createProductionDependencies(settings));
  const user = findUserByEmail(context.database, parseOrThrow(emailSchema, email));
  const member = user && findMemberByUserId(context.database, user.id);
  if (!member) throw new Error(`No family has a member with the address ${email}`);
  const resultingPlan = setBasePlan(context, member.familyId, parseOrThrow(planSchema, plan.toLowerCase()));
  context.database.close();
  return `The family of ${email} is on the ${resultingPlan} plan.`;
}

function describeMissingImages(sourceDirectory: string, { missingImageCount }: CopyResult): string[] {
  if (missingImageCount === 0) return [];
  return [
    `Warning: ${sourceDirectory} lacks ${formatCount(missingImageCount, "image")} that its database lists.`,
  ];
}

async function runBackup({ DATA_DIR }: Settings, backupDirectory: string): Promise<string> {
  const result = await createBackup(DATA_DIR, backupDirectory);
  return [`Backed up to ${backupDirectory}.`, ...describeMissingImages(DATA_DIR, result)].join("\n");
}

async function runRestore(settings: Settings, backupDirectory: string, canReplace: boolean): Promise<string> {
  const result = await restoreBackup(backupDirectory, settings.DATA_DIR, { canReplace });
  const { replacedDirectory, areErasuresKnown } = result;
  const lines = [
    `Restored ${backupDirectory}.`,
    ...describeMissingImages(backupDirectory, result),
    areErasuresKnown
      ? "Accounts and families that were deleted from the replaced database stay deleted."
      : "DATA_DIR had no readable list of deletions, so accounts and families deleted since the backup are back.",
  ];
  if (replacedDirectory)
    lines.push(`The replaced data is in ${replacedDirectory}. Delete it once all is well.`);
  return lines.join("\n");
}

async function runCommand([command, argument, secondArgument]: string[]): Promise<string> {
  const getSettings = () => loadSettings(process.env);
  if (command === "set-plan" && argument && secondArgument)
    return setPlan(getSettings(), argument, secondArgument);
  if (command === "backup" && argument) return runBackup(getSettings(), path.resolve(argument));
  if (command === "restore" && argument)
    return runRestore(getSettings(), path.resolve(argument), secondArgument === "--replace");
  throw new Error(USAGE);
}

runCommand(process.argv.slice(2)).then(console.log, exitWithError);
