export const access = {
  "GET /events": "member",
  "GET /events/occurrences": "member",
  "POST /events": "adult",
  "PATCH /events/:id": "adult",
  "DELETE /events/:id": "adult",
};

export const bodies = { "POST /events": { title: "Dentist", start: "2027-03-12" } };

export const records = {
  events: async (parent) => (await parent.post("/events", bodies["POST /events"])).id,
};
