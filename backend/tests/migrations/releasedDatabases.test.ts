import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import Sqlite from "better-sqlite3";
import { FEATURES } from "../../src/features";
import { Database, openDatabase } from "../../src/models/database";
import { applyMigrations } from "../../src/models/migrations";

const FIXTURE_DIRECTORY = path.join(__dirname, "fixtures");
const fixtureNames = readdirSync(FIXTURE_DIRECTORY)
  .filter((name) => name.endsWith(".json"))
  .map((name) => path.basename(name, ".json"));
const collections = FEATURES.flatMap((feature) => feature.collections ?? []);

const readSchema = (database) => database.prepare("SELECT name, sql FROM sqlite_schema ORDER BY name").all();

describe.each(fixtureNames)("a database saved at schema %s", (fixtureName) => {
  const connection = new Sqlite(
    gunzipSync(readFileSync(path.join(FIXTURE_DIRECTORY, `${fixtureName}.sqlite.gz`))),
  );
  const savedRecords = require(path.join(FIXTURE_DIRECTORY, `${fixtureName}.json`));
  const database = new Database(connection);
  beforeAll(() => applyMigrations(connection));

  // This also fails if a released migration is edited in place.
  test("migrates to the schema of a new database", () => {
    expect(readSchema(database)).toEqual(readSchema(openDatabase(":memory:")));
  });

  test.each(Object.keys(savedRecords))("keeps its %s", (collectionName) => {
    const { table } = collections.find(({ collection }) => collection.name === collectionName);
    expect(table.list(database, savedRecords.families[0].id)).toMatchObject(savedRecords[collectionName]);
  });
});
