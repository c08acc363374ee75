import { captureRequestSchema, draftMembersSchema } from "@wrenhouse/domain";
import { getUploadedImage, parseImageUpload } from "../middleware/imageUpload";
import { assignDrafts } from "../services/capture/assignDrafts";
import { capturePhoto } from "../services/capture/capturePhoto";
import { captureRules } from "../services/capture/captureRules";
import { definePullRoute } from "./collectionRoutes";
import { createDisconnectSignal } from "./disconnectSignal";
import { defineRoute } from "./route";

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
  }),
  defineRoute({
    method: "post",
    path: "/drafts/assign",
    access: "adult",
    bodySchema: draftMembersSchema,
    handle: (caller, { body }) => assignDrafts(caller, body),
  }),
];
