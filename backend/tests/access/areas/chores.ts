export const access = {
  "GET /tasks": "member",
  "POST /tasks": "adult",
  "PATCH /tasks/:id": "adult",
  "DELETE /tasks/:id": "adult",
};

export const bodies = { "POST /tasks": { title: "Dishes" } };

export const records = { tasks: async (parent) => (await parent.post("/tasks", bodies["POST /tasks"])).id };
