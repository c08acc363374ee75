import { open } from "node:fs/promises";
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { IMAGE_PATH_PREFIX, type PullPage, type RecordBase } from "@wrenhouse/domain";
import { ZipFile } from "yazl";
import type { Caller } from "../../context";
import { buildExportDocument } from "../calendar/feedDocument";
import type { CollectionRules } from "../records/collectionRules";
import { pullChanges } from "../records/pullChanges";

const SERIALIZATION_BATCH_SIZE = 1000;

/** Reads a page at a time, so that other requests can run, and through the same role filter as a phone. */
async function readCollection(caller: Caller, rules: CollectionRules): Promise<RecordBase[]> {
  const recordsById = new Map<string, RecordBase>();
  let page: PullPage | undefined;
  do {
    page = pullChanges(caller, rules, page?.cursor);
    for (const record of page.items) recordsById.set(record.id, record);
    await setImmediate();
  } while (page.more);
  return [...recordsById.values()];
}

/** Returns an indented JSON array. It is built in batches, so that other requests can run. */
async function serializeRecords(records: RecordBase[]): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for (let index = 0; index < records.length; index += SERIALIZATION_BATCH_SIZE) {
    const elements = records
      .slice(index, index + SERIALIZATION_BATCH_SIZE)
      .map((record) => JSON.stringify(record, null, 2));
    chunks.push(Buffer.from((index === 0 ? "" : ",\n") + elements.join(",\n")));
    await setImmediate();
  }
  return Buffer.concat([Buffer.from("["), ...chunks, Buffer.from("]")]);
}

/** A photo that is deleted while the export runs becomes an empty file, so that the rest still arrives. */
async function openImageStream(filePath: string): Promise<Readable> {
  try {
    return (await open(filePath)).createReadStream();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return Readable.from([]);
    throw error;
  }
}

/** Returns a zip of the family's records, calendar and images. Each image is opened only when its turn comes. */
export async function createExportArchive(caller: Caller): Promise<Readable> {
  const { adapters, collections, family, clock } = caller;
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const mtime = new Date(clock.now());
  const imagePaths = new Set<string>();
  let currentImageStream: Readable | undefined;
  archive.on("error", (error: Error) => output.destroy(error));
  output.once("close", () => currentImageStream?.destroy());

  archive.addBuffer(await buildExportDocument(caller), "calendar.ics", { mtime });
  for (const rules of collections) {
    const records = await readCollection(caller, rules);
    archive.addBuffer(await serializeRecords(records), `${rules.collection.name}.json`, { mtime });
    for (const record of records) {
      const imagePath: unknown = rules.imageField && Reflect.get(record, rules.imageField);
      if (typeof imagePath === "string") imagePaths.add(imagePath);
    }
  }

  for (const imagePath of imagePaths) {
    const imageId = imagePath.slice(IMAGE_PATH_PREFIX.length);
    archive.addReadStreamLazy(`media/${imageId}.jpg`, { mtime, compress: false }, (provideStream) => {
      openImageStream(adapters.mediaFiles.getFilePath(family.id, imageId, "full")).then(
        (stream) => {
          currentImageStream = stream;
          provideStream(null, stream);
        },
        (error: Error) => output.destroy(error),
      );
    });
  }
  archive.end();
  return output;
}
