import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { idSchema } from "@wrenhouse/domain";

export const MEDIA_DIRECTORY_NAME = "media";

const IMAGE_VARIANTS = ["full", "thumbnail"] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

function buildFilePath(
  rootDirectory: string,
  familyId: string,
  imageId: string,
  variant: ImageVariant,
): string {
  return path.join(rootDirectory, familyId, `${imageId}.${variant}.jpg`);
}

export function isFamilyDirectoryName(name: string): boolean {
  return idSchema.safeParse(name).success;
}

export function listImageFilePaths(rootDirectory: string, familyId: string, imageId: string): string[] {
  return IMAGE_VARIANTS.map((variant) => buildFilePath(rootDirectory, familyId, imageId, variant));
}

/** The image files under `rootDirectory`, in one subdirectory for each family. */
export function createMediaFiles(rootDirectory: string) {
  const createDirectory = (directory: string) => mkdir(directory, { recursive: true, mode: 0o700 });

  function getFilePath(familyId: string, imageId: string, variant: ImageVariant): string {
    return buildFilePath(rootDirectory, familyId, imageId, variant);
  }

  return {
    getFilePath,

    async writeImage(familyId: string, imageId: string, image: Record<ImageVariant, Uint8Array>) {
      await createDirectory(path.join(rootDirectory, familyId));
      // Flushed, because the phone deletes its copy once the upload is acknowledged.
      for (const variant of IMAGE_VARIANTS) {
        await writeFile(getFilePath(familyId, imageId, variant), image[variant], { flush: true });
      }
    },

    async deleteImage(familyId: string, imageId: string) {
      for (const variant of IMAGE_VARIANTS)
        await rm(getFilePath(familyId, imageId, variant), { force: true });
    },

    async listFamilyIds(): Promise<string[]> {
      await createDirectory(rootDirectory);
      return (await readdir(rootDirectory)).filter(isFamilyDirectoryName);
    },

    async deleteFamilyImages(familyId: string) {
      await rm(path.join(rootDirectory, familyId), { recursive: true, force: true });
    },
  };
}
