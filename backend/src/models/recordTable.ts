import type { FieldClocks, RecordBase } from "@wrenhouse/domain";
import type { Database } from "./database";

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type ColumnEncoding = "scalar" | "boolean" | "json";

interface Column {
  field: string;
  /** Quoted, because a field such as `from` is an SQL keyword. */
  name: string;
  encoding: ColumnEncoding;
}

const BASE_ENCODINGS: Record<keyof RecordBase, ColumnEncoding> = {
  id: "scalar",
  familyId: "scalar",
  createdAt: "scalar",
  editedAt: "scalar",
};

export function toSnakeCase(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function encodeValue(value: unknown, encoding: ColumnEncoding): unknown {
  if (value === null || encoding === "scalar") return value;
  return encoding === "boolean" ? Number(value) : JSON.stringify(value);
}

function decodeValue(value: unknown, encoding: ColumnEncoding): unknown {
  if (value === null || encoding === "scalar") return value;
  return encoding === "boolean" ? value === 1 : JSON.parse(value as string);
}

/** The SQL that every collection's table shares. Each field is stored in the column of its snake_case name. */
export class RecordTable<R extends RecordBase> {
  private readonly columns: Column[];
  private readonly selectSql: string;
  private readonly insertSql: string;
  private readonly updateSql: string;
  private readonly mutableColumns: Column[];
  /** Copied for each row. V8 makes a slow dictionary of an object that gains many computed keys one by one. */
  private readonly emptyRecord: Record<string, unknown>;

  constructor(
    readonly name: string,
    encodings: Record<Exclude<keyof R, keyof RecordBase>, ColumnEncoding>,
  ) {
    this.columns = Object.entries<ColumnEncoding>({ ...BASE_ENCODINGS, ...encodings }).map(
      ([field, encoding]) => ({ field, name: `"${toSnakeCase(field)}"`, encoding }),
    );
    this.emptyRecord = Object.fromEntries(this.columns.map(({ field }) => [field, null]));
    this.mutableColumns = this.columns.filter(
      ({ field }) => !["id", "familyId", "createdAt"].includes(field),
    );

    const columnList = this.columns.map((column) => column.name).join(", ");
    const placeholders = this.columns.map(() => "?").join(", ");
    const assignments = this.mutableColumns.map((column) => `${column.name} = ?`).join(", ");
    this.selectSql = `SELECT ${columnList} FROM ${name}`;
    this.insertSql = `INSERT INTO ${name} (${columnList}, change_number) VALUES (${placeholders}, ?)`;
    this.updateSql = `UPDATE ${name} SET ${assignments}, change_number = ? WHERE id = ?`;
  }

  /** `clauses` is the constant SQL after the table name. Only models call this, so that all SQL stays here. */
  select(database: Database, clauses: string, ...parameters: unknown[]): R[] {
    const rows = database
      .prepare<unknown[]>(`${this.selectSql} ${clauses}`)
      .raw()
      .all(...parameters);
    return rows.map((row) => this.decodeRow(row));
  }

  find(database: Database, familyId: string, id: string): R | undefined {
    return this.select(database, "WHERE id = ? AND family_id = ?", id, familyId)[0];
  }

  list(database: Database, familyId: string): R[] {
    return this.select(database, "WHERE family_id = ? ORDER BY rowid", familyId);
  }

  listChangedSince(database: Database, familyId: string, changeNumber: number, limit: number): R[] {
    // SQLite plans a statement again each time its LIMIT is bound, which costs more than an empty pull.
    const clauses = `WHERE family_id = ? AND change_number > ? ORDER BY change_number LIMIT ${limit}`;
    return this.select(database, clauses, familyId, changeNumber);
  }

  /** Lists the records whose `field` is `targetId`, or is a list that contains it. */
  listReferencing(database: Database, familyId: string, field: string, targetId: string): R[] {
    return this.select(database, this.buildReferenceClauses(field), familyId, targetId);
  }

  listReferencingIds(database: Database, familyId: string, field: string, targetId: string): string[] {
    const sql = `SELECT id FROM ${this.name} ${this.buildReferenceClauses(field)}`;
    return database.prepare<string>(sql).pluck().all(familyId, targetId);
  }

  /** Looks in every family. */
  findFamilyId(database: Database, id: string): string | undefined {
    return database.prepare<string>(`SELECT family_id FROM ${this.name} WHERE id = ?`).pluck().get(id);
  }

  getChangeNumber(database: Database, id: string): number {
    return (
      database.prepare<number>(`SELECT change_number FROM ${this.name} WHERE id = ?`).pluck().get(id) ?? 0
    );
  }

  getClocks(database: Database, id: string): FieldClocks {
    const json = database
      .prepare<string>(`SELECT field_clocks FROM ${this.name} WHERE id = ?`)
      .pluck()
      .get(id);
    return JSON.parse(json ?? "{}") as FieldClocks;
  }

  setClocks(database: Database, id: string, clocks: FieldClocks): void {
    database.prepare(`UPDATE ${this.name} SET field_clocks = ? WHERE id = ?`).run(JSON.stringify(clocks), id);
  }

  insert(database: Database, record: R, changeNumber: number): void {
    database.prepare(this.insertSql).run(...this.encodeRecord(record, this.columns), changeNumber);
  }

  update(database: Database, record: R, changeNumber: number): void {
    database
      .prepare(this.updateSql)
      .run(...this.encodeRecord(record, this.mutableColumns), changeNumber, record.id);
  }

  /** Removes `targetId` from `field` of the records in `ids`, which get consecutive change numbers. */
  clearReference(
    database: Database,
    ids: string[],
    { field, targetId }: { field: string; targetId: string },
    firstChangeNumber: number,
  ): void {
    const columnName = toSnakeCase(field);
    const clearedValue = this.isListField(field)
      ? `(SELECT json_group_array(value) FROM json_each(${columnName}) WHERE value != :targetId)`
      : "NULL";
    const sql = `UPDATE ${this.name} SET ${columnName} = ${clearedValue}, change_number = :firstChangeNumber + ids.key
      FROM json_each(:ids) AS ids WHERE ${this.name}.id = ids.value`;
    database.prepare(sql).run({ ids: JSON.stringify(ids), targetId, firstChangeNumber });
  }

  /** Returns those of `ids` that existed. */
  delete(database: Database, ids: string[]): string[] {
    const sql = `DELETE FROM ${this.name} WHERE id IN (SELECT value FROM json_each(?)) RETURNING id`;
    return database.prepare<string>(sql).pluck().all(JSON.stringify(ids));
  }

  private isListField(field: string): boolean {
    return this.columns.some((column) => column.field === field && column.encoding === "json");
  }

  private buildReferenceClauses(field: string): string {
    const columnName = toSnakeCase(field);
    // Searching a list's JSON text for the quoted id is several times faster than parsing it.
    const condition = this.isListField(field) ? `instr(${columnName}, json_quote(?))` : `${columnName} = ?`;
    return `WHERE family_id = ? AND ${condition}`;
  }

  private encodeRecord(record: R, columns: Column[]): unknown[] {
    return columns.map(({ field, encoding }) => encodeValue(record[field as keyof R], encoding));
  }

  private decodeRow(row: unknown[]): R {
    const record: Record<string, unknown> = { ...this.emptyRecord };
    this.columns.forEach(({ field, encoding }, index) => {
      record[field] = decodeValue(row[index], encoding);
    });
    return record as R;
  }
}
