export const access = {
  "GET /events": "member",
  "GET /events/occurrences": "member",
  "POST /events": "adult",
  "PATCH /events/:id": "adult",
  "DELETE /events/:id": "adult",
  "POST /events/:id/change": "adult",
  "POST /events/:id/cancel": "adult",
  "GET /family-feed": "adult",
  "POST /family-feed": "adult",
  "DELETE /family-feed": "adult",
  "GET /family-feed/:id/:signature.ics": "public",
};

export const bodies = {
  "POST /events": { title: "Swim", start: "2027-03-12", rrule: "FREQ=WEEKLY" },
  "POST /events/:id/change": { originalDay: "2027-03-19", title: "Swim gala" },
  "POST /events/:id/cancel": { originalDay: "2027-03-26" },
};

export const records = {
  events: async (parent) => (await parent.post("/events", bodies["POST /events"])).id,
};
