import { captureRequestSchema, draftMembersSchema } from "@wrenhouse/domain";
import { getUploadedImage, parseImageUpload } from "../middleware/imageUpload";
import { assignDrafts } from "../services/capture/assignDrafts";
import { capturePhoto } from "../services/capture/capturePhoto";
import { captureRules } from "../services/capture/captureRules";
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
  defineCommand({
    method: "post",
    path: "/drafts/assign",
    access: "adult",
    bodySchema: draftMembersSchema,
    rules: draftRules,
    execute: (caller, { body }) => assignDrafts(caller, body),
  }),
];
