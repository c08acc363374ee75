import { proposeDrafts } from "../../../src/services/drafts/proposeDrafts";
import { createCaller } from "../../../src/services/scopes";

export const access = {
  "GET /health": "public",
  "POST /auth/code/request": "public",
  "POST /auth/code/verify": "public",
  "POST /auth/sign-out": "session",
  "GET /me": "session",
  "GET /families": "member",
  "POST /families": "account",
  "PATCH /families/:id": "adult",
  "POST /families/invite": "adult",
  "POST /families/join": "account",
  "GET /members": "member",
  "POST /members": "adult",
  "PATCH /members/:id": "adult",
  "DELETE /members/:id": "adult",
  "GET /drafts": "member",
  "POST /drafts/:id/confirm": "member",
  "POST /drafts/:id/discard": "member",
};

export const records = {
  families: (parent) => parent.family.id,
  members: async (parent) => (await parent.post("/members", { displayName: "Mia" })).id,
  drafts(parent, server) {
    const proposal = { kind: "reminder", payload: { title: "Call the school" }, rawText: "call the school" };
    return proposeDrafts(createCaller(server.context, parent.member), { origin: "voice", batchId: null }, [
      proposal,
    ])[0].id;
  },
};
