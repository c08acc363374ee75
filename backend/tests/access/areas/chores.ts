export const access = {
  "GET /tasks": "member",
  "POST /tasks": "adult",
  "PATCH /tasks/:id": "adult",
  "DELETE /tasks/:id": "adult",
  "POST /tasks/:id/complete": "member",
  "POST /tasks/:id/reopen": "member",
  "POST /tasks/:id/skip": "adult",
  "POST /tasks/:id/approve": "adult",
  "POST /tasks/:id/reject": "adult",
  "GET /rewards": "member",
  "POST /rewards": "adult",
  "PATCH /rewards/:id": "adult",
  "DELETE /rewards/:id": "adult",
  "GET /point-entries": "member",
  "POST /point-entries": "adult",
  "GET /redemptions": "member",
  "POST /redemptions": "member",
  "POST /redemptions/:id/approve": "adult",
  "POST /redemptions/:id/decline": "adult",
  "PUT /members/:id/pin": "adult",
  "DELETE /members/:id/pin": "adult",
  "POST /child-mode/enter": "adult",
  "POST /child-mode/leave": "session",
};

export const bodies = {
  "POST /tasks": { title: "Dishes" },
  "POST /rewards": { name: "Ice cream", cost: 20 },
  "PUT /members/:id/pin": { pin: "4417" },
};

export const records = {
  tasks: async (parent) => (await parent.post("/tasks", bodies["POST /tasks"])).id,
  rewards: async (parent) => (await parent.post("/rewards", bodies["POST /rewards"])).id,
  redemptions: async (parent) =>
    (await parent.post("/redemptions", { rewardId: await records.rewards(parent) })).id,
  "point-entries": async (parent) =>
    (await parent.post("/point-entries", { memberId: parent.member.id, delta: 5 })).id,
};
