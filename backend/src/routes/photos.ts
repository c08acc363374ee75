import { artworkRequestSchema } from "@wrenhouse/domain";
import { getUploadedImage, parseImageUpload } from "../middleware/imageUpload";
import { photoRules } from "../services/album/photoRules";
import { proposeArtwork } from "../services/album/proposeArtwork";
import { renderStylePreview } from "../services/album/renderArtwork";
import { uploadPhoto } from "../services/album/uploadPhoto";
import { clientIdSchema } from "../services/records/recordCommands";
import { defineDeleteRoute, definePullRoute } from "./collectionRoutes";
import { replayDrafts } from "./drafts";
import { createRecordReplay, defineRoute } from "./route";

export const photoEndpoints = [
  definePullRoute(photoRules),
  defineDeleteRoute(photoRules),
  defineRoute({
    method: "post",
    path: "/photos",
    access: "member",
    bodyParser: parseImageUpload,
    bodySchema: clientIdSchema,
    handle: (caller, { body, request }) => uploadPhoto(caller, getUploadedImage(request), body.id),
    replay: createRecordReplay(photoRules),
  }),
  defineRoute({
    method: "get",
    path: "/ai/artwork/preview",
    access: "member",
    querySchema: artworkRequestSchema,
    async handle(caller, { query, response }) {
      response.type("jpeg").send(await renderStylePreview(caller, query));
    },
  }),
  defineRoute({
    method: "post",
    path: "/ai/artwork",
    access: "member",
    bodySchema: artworkRequestSchema,
    handle: async (caller, { body }) => ({ drafts: await proposeArtwork(caller, body) }),
    replay: replayDrafts,
  }),
];
