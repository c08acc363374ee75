import { mkdirSync, rmSync, truncateSync } from "node:fs";
import path from "node:path";
import { getDatabasePath } from "../../src/models/database";
import { createProductionDependencies } from "../../src/production";
import { setUpInstallation } from "./support";

const installation = setUpInstallation();

test.each([
  ["missing", rmSync],
  ["empty", truncateSync],
])("a DATA_DIR with images is refused if its database file is %s", async (_description, loseFile) => {
  const { settings, adapters } = installation.server.context;
  const { family } = await installation.server.createFamily();
  const image = { full: Buffer.from("pixels"), thumbnail: Buffer.from("pixels") };
  await adapters.mediaFiles.writeImage(family.id, "photo", image);
  await installation.stopServer();
  loseFile(getDatabasePath(settings.DATA_DIR));
  expect(() => createProductionDependencies(settings)).toThrow("has media but no wrenhouse.sqlite");
});

test("a DATA_DIR whose media directory is a new volume gets a new database", async () => {
  const { settings } = installation.server.context;
  await installation.stopServer();
  rmSync(getDatabasePath(settings.DATA_DIR));
  mkdirSync(path.join(settings.DATA_DIR, "media/lost+found"));
  expect(() => createProductionDependencies(settings).database.close()).not.toThrow();
});
