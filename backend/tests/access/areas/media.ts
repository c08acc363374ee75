import path from "node:path";
import { createCapture } from "../../support/captures";

export const access = {
  "POST /ai/photo": "member",
  "POST /drafts/assign": "adult",
  "GET /captures": "member",
  "GET /media/:id": "member",
  "GET /media/:id/thumbnail": "member",
};

export const records = {
  captures: async (parent, server) => (await createCapture(server, parent)).id,
  media: async (parent, server) => path.basename((await createCapture(server, parent)).imagePath),
};
