export const access = {
  "GET /reminders": "member",
  "POST /reminders": "adult",
  "PATCH /reminders/:id": "adult",
  "DELETE /reminders/:id": "adult",
};

export const bodies = { "POST /reminders": { title: "Call the school" } };

export const records = {
  reminders: async (parent) => (await parent.post("/reminders", bodies["POST /reminders"])).id,
};
