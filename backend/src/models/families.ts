import type { Family } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const familyTable = new RecordTable<Family>("families", {
  name: "scalar",
  timeZone: "scalar",
  locale: "scalar",
  groceryUrl: "scalar",
  plan: "scalar",
  inboxAddress: "scalar",
  aiConsent: "json",
});

export function findFamily(database: Database, id: string): Family | undefined {
  return familyTable.find(database, id, id);
}
