import { captureRequestSchema, draftMembersSchema } from "@wrenhouse/domain";
import { getUploadedImage, parseImageUpload } from "../middleware/imageUpload";
import { assignDrafts } from "../services/capture/assignDrafts";
import { capturePhoto } from "../services/capture/capturePhoto";
import { captureRules } from "../services/capture/captureRules";
import { warmUpCapture } from "../services/capture/warmUpCapture";
import { draftRules } from "../services/drafts/draftRules";
import { definePullRoute } from "./collectionRoutes";
import { createDisconnectSignal } from "./disconnectSignal";
import { replayDrafts } from "./drafts";
import { defineCommand, defineRoute } from "./route";

export const captureEndpoints = [
  definePullRoute(captureRules),
  defineRoute({
    method: "post",
    path: "/ai/photo",
    access: "member",
    bodyParser: parseImageUpload,
    bodySchema: captureRequestSchema,
    handle: async (caller, { body, request, response }) => ({
      drafts: await capturePhoto(caller, body, getUploadedImage(request), createDisconnectSignal(response)),
    }),
    replay: replayDrafts,
  }),
  // Called as the camera opens, so that the reader loads before the photo arrives.
  defineRoute({ method: "post", path: "/ai/photo/warm-up", access: "member", handle: warmUpCapture }),
  defineCommand({
    method: "post",
    path: "/drafts/assign",
    access: "adult",
    bodySchema: draftMembersSchema,
    rules: draftRules,
    execute: (caller, { body }) => assignDrafts(caller, body),
  }),
];
