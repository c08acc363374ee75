import { readdirSync } from "node:fs";
import path from "node:path";

const AREA_DIRECTORY = path.join(__dirname, "../access/areas");
const areas = readdirSync(AREA_DIRECTORY).map((fileName) => require(path.join(AREA_DIRECTORY, fileName)));

export const mergeAreas = (select) => Object.assign({}, ...areas.map(select));

/** What startTestServer needs so that every kind of record can be created. */
export const FULL_SERVER_OPTIONS = {
  settings: { DEFAULT_PLAN: "premium", ...mergeAreas((area) => area.serverOptions?.settings) },
  adapters: mergeAreas((area) => area.serverOptions?.adapters),
};

/** Creates one record in every collection, and returns their ids by collection name. */
export async function createEveryRecord(server, parent) {
  const recordIds = {};
  for (const [collectionName, createRecord] of Object.entries(mergeAreas((area) => area.records))) {
    recordIds[collectionName] = await createRecord(parent, server);
  }
  return recordIds;
}
