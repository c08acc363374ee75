// Saves a database with one record of every kind, at the current schema version, for later releases to open:
//   npx jest --selectProjects backend --testMatch '**/saveFixture.ts'
import { writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { createEveryRecord, FULL_SERVER_OPTIONS } from "../support/fullFamily";
import { startTestServer } from "../support/testServer";

test("the saved database holds a record of every collection", async () => {
  const server = await startTestServer(FULL_SERVER_OPTIONS);
  const parent = await server.createFamily();
  await createEveryRecord(server, parent);
  await server.runJobs();

  const { database, collections } = server.context;
  const records = Object.fromEntries(
    collections.map(({ collection, table }) => [collection.name, table.list(database, parent.family.id)]),
  );
  const basePath = path.join(
    __dirname,
    `fixtures/version${database.connection.pragma("user_version", { simple: true })}`,
  );
  writeFileSync(`${basePath}.sqlite.gz`, gzipSync(database.connection.serialize()));
  writeFileSync(`${basePath}.json`, JSON.stringify(records, null, 2));
  await server.stop();
  expect(Object.keys(records).filter((name) => records[name].length === 0)).toEqual([]);
});
