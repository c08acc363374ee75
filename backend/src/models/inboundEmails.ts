import type { InboundEmail } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const inboundEmailTable = new RecordTable<InboundEmail>("inbound_emails", {
  from: "scalar",
  subject: "scalar",
  receivedAt: "scalar",
  status: "scalar",
  reason: "scalar",
  notices: "json",
  isRetryable: "boolean",
  draftIds: "json",
  memberId: "scalar",
});

/** In order of arrival. */
export function listEmailsByStatus(
  database: Database,
  familyId: string,
  status: InboundEmail["status"],
): InboundEmail[] {
  return inboundEmailTable.select(
    database,
    "WHERE status = ? AND family_id = ? ORDER BY rowid",
    status,
    familyId,
  );
}

export function listFamilyIdsByEmailStatus(database: Database, status: InboundEmail["status"]): string[] {
  const sql = "SELECT DISTINCT family_id FROM inbound_emails WHERE status = ?";
  return database.prepare<string>(sql).pluck().all(status);
}

/** Looks in every family. */
export function listExpiredEmails(
  database: Database,
  cutoff: string,
  rejectedCutoff: string,
): InboundEmail[] {
  const clauses = "WHERE received_at < ? OR (status = 'rejected' AND received_at < ?)";
  return inboundEmailTable.select(database, clauses, cutoff, rejectedCutoff);
}

export function insertRawEmail(database: Database, emailId: string, content: Buffer): void {
  database.prepare("INSERT INTO raw_emails (email_id, content) VALUES (?, ?)").run(emailId, content);
}

export function getRawEmail(database: Database, emailId: string): Buffer {
  const sql = "SELECT content FROM raw_emails WHERE email_id = ?";
  const content = database.prepare<Buffer>(sql).pluck().get(emailId);
  if (!content) throw new Error(`raw_emails has no row for emailId ${emailId}`);
  return content;
}
