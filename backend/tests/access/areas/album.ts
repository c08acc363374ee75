import { addPhoto } from "../../support/album";

export const access = {
  "GET /photos": "member",
  "POST /photos": "member",
  "DELETE /photos/:id": "member",
  "GET /ai/artwork/preview": "member",
  "POST /ai/artwork": "member",
};

export const records = { photos: async (parent) => (await addPhoto(parent)).id };
