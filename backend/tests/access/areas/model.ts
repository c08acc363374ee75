export const access = {
  "GET /ai/servers": "member",
  "POST /ai/consent": "parent",
};
