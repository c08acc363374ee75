export const access = {
  "GET /notes": "member",
  "POST /notes": "member",
  "PATCH /notes/:id": "member",
  "DELETE /notes/:id": "member",
};

export const bodies = { "POST /notes": { text: "locker code 4417" } };

export const records = { notes: async (parent) => (await parent.post("/notes", bodies["POST /notes"])).id };
