import { readFile } from "node:fs/promises";
import { getThumbnailPath, IMAGE_PATH_PREFIX } from "@wrenhouse/domain";
import type { ImageVariant } from "../adapters/media/mediaFiles";
import { getReadableImageFile } from "../services/media/imageStore";
import { defineRoute, type Route } from "./route";

const IMAGE_ROUTE_PATH = `${IMAGE_PATH_PREFIX}:id`;

function defineImageRoute(path: string, variant: ImageVariant): Route {
  return defineRoute({
    method: "get",
    path,
    access: "member",
    async handle(caller, { id, response }) {
      const imageBytes = await readFile(getReadableImageFile(caller, IMAGE_PATH_PREFIX + id, variant));
      response.type("jpeg").send(imageBytes);
    },
  });
}

export const mediaEndpoints = [
  defineImageRoute(IMAGE_ROUTE_PATH, "full"),
  defineImageRoute(getThumbnailPath(IMAGE_ROUTE_PATH), "thumbnail"),
];
