import type { Family } from "@wrenhouse/domain";
import type { Database } from "./database";
import { familyTable } from "./families";

export function findFamilyByInboxAddress(database: Database, address: string): Family | undefined {
  return familyTable.select(database, "WHERE inbox_address = lower(?)", address)[0];
}

/** With a null `domain`, lists the families that have any address. */
export function listFamiliesOutsideDomain(database: Database, domain: string | null): Family[] {
  const clauses = "WHERE substr(inbox_address, instr(inbox_address, '@') + 1) IS NOT ?";
  return familyTable.select(database, clauses, domain);
}

export function saveSuspendedAddress(database: Database, familyId: string, address: string): void {
  const sql = "INSERT OR REPLACE INTO suspended_inbox_addresses (family_id, address) VALUES (?, ?)";
  database.prepare(sql).run(familyId, address);
}

/** Returns the deleted address. */
export function deleteSuspendedAddress(database: Database, familyId: string): string | undefined {
  const sql = "DELETE FROM suspended_inbox_addresses WHERE family_id = ? RETURNING address";
  return database.prepare<string>(sql).pluck().get(familyId);
}
