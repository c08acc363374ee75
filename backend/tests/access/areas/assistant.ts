export const access = {
  "POST /ai/voice": "member",
  "POST /ai/voice/warm-up": "member",
  "POST /ai/photo/warm-up": "member",
};

export const bodies = { "POST /ai/voice": { transcript: "hello" } };
