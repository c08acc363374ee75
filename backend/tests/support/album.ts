import { readdirSync } from "node:fs";
import path from "node:path";
import { PLAN_LIMITS } from "@wrenhouse/domain";
import sharp from "sharp";
import { buildImageForm } from "../../../dev/pageImages";

/** A narrow strip has few pixels, so it is quick to paint. */
export function drawStrip(width = 600, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
}

export async function addPhoto(client, imageBytes = undefined) {
  return client.post("/photos", buildImageForm(imageBytes ?? (await drawStrip())));
}

/** Makes `photo` count as the whole of the free plan's album. */
export function fillAlbum(server, photo) {
  const sql = "UPDATE photos SET byte_size = ? WHERE id = ?";
  server.context.database.prepare(sql).run(PLAN_LIMITS.free.albumBytes, photo.id);
}

/** Makes each image write stop partway with ENOSPC. Returns a function that undoes this. */
export function fillDisk(server) {
  const { mediaFiles } = server.context.adapters;
  const { writeImage } = mediaFiles;
  mediaFiles.writeImage = async (familyId, imageId, image) => {
    await writeImage(familyId, imageId, { ...image, thumbnail: image.thumbnail.subarray(0, 10) });
    throw Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
  };
  return () => (mediaFiles.writeImage = writeImage);
}

export function listMediaFiles(server) {
  const mediaDirectory = path.join(server.context.settings.DATA_DIR, "media");
  return readdirSync(mediaDirectory, { recursive: true }).filter((name) => name.endsWith(".jpg"));
}
